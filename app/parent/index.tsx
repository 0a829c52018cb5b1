import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppStore, useIsUnlocked, useLocale } from '../../components/hooks/useAppStore';
import { useNavigator } from '../../components/hooks/useNavigator';
import { Group } from '../../components/parent/Group';
import { Notice } from '../../components/parent/Notice';
import { ParentScreen } from '../../components/parent/ParentScreen';
import { ButtonRow, LinkRow, LockedRow } from '../../components/parent/Row';
import { UnlockBanner } from '../../components/purchase/UnlockBanner';
import { colors } from '../../components/theme';
import { Deferred } from '../../components/ui/Deferred';
import { Text } from '../../components/ui/Text';
import type { ExternalLink } from '../../store/services';

export default function ParentAreaScreen(): ReactNode {
  const { database, gate } = useAppStore();
  const { t } = useLocale();
  const navigator = useNavigator();
  const isUnlocked = useIsUnlocked();
  const hasStorageFailed = useStore(database.failedTables, (names) => names.length > 0);
  const [hasLinkFailed, setLinkFailed] = useState(false);
  const PaidRow = isUnlocked ? ButtonRow : LockedRow;

  function openLink(link: ExternalLink): void {
    gate.openLink(link).catch(() => setLinkFailed(true));
  }

  return (
    <ParentScreen title={t('parent.title')} backLabel={t('parent.backToPlay')}>
      {hasStorageFailed && (
        <Notice
          tone="error"
          icon={WarningCircleIcon}
          title={t('parent.saveFailedTitle')}
          body={t('parent.saveFailedBody')}
        />
      )}
      <UnlockBanner onPress={() => navigator.push('/parent/purchase')} />
      <Group title={t('parent.yourChild')}>
        <PaidRow
          icon={TimerIcon}
          title={t('timer.title')}
          onPress={() => navigator.push(isUnlocked ? '/parent/timer' : '/parent/purchase')}
        />
        <PaidRow
          icon={ChartBarIcon}
          title={t('report.title')}
          onPress={() => navigator.push(isUnlocked ? '/parent/report' : '/parent/purchase')}
        />
        <ButtonRow icon={GearSixIcon} title={t('settings.title')} onPress={() => navigator.push('/parent/settings')} />
      </Group>
      <Deferred>
        <Group title={t('parent.about')}>
          <ButtonRow
            icon={ShieldCheckIcon}
            title={t('privacy.title')}
            onPress={() => navigator.push('/parent/privacy')}
          />
          <ButtonRow
            icon={HandHeartIcon}
            title={t('credits.title')}
            onPress={() => navigator.push('/parent/credits')}
          />
          <LinkRow icon={LifebuoyIcon} title={t('parent.support')} onPress={() => openLink('support')} />
          <LinkRow icon={StarIcon} title={t('parent.review')} onPress={() => openLink('review')} />
        </Group>
        {hasLinkFailed && <Notice tone="error" icon={WarningCircleIcon} title={t('parent.linkFailed')} />}
        <Text variant="caption" isCentered color={colors.text.secondary}>
          {t('parent.promise')}
        </Text>
      </Deferred>
    </ParentScreen>
  );
}
