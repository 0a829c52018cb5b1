import { BugBeetleIcon } from 'phosphor-react-native/src/icons/BugBeetle';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../components/hooks/useAppStore';
import { IconDisc } from '../../components/parent/IconDisc';
import { ParentScreen } from '../../components/parent/ParentScreen';
import { PurchaseActions } from '../../components/purchase/PurchaseActions';
import { PurchaseHero } from '../../components/purchase/PurchaseHero';
import { colors, spacing } from '../../components/theme';
import { Text } from '../../components/ui/Text';

export default function PurchaseScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <ParentScreen hero={<PurchaseHero />} footer={<PurchaseActions />}>
      <View>
        <Text variant="parentTitle" size={30} isHeading isCentered>
          {t('purchase.title')}
        </Text>
        <Text variant="body" isCentered color={colors.text.secondary}>
          {t('purchase.subtitle')}
        </Text>
      </View>
      <Benefit icon={BugBeetleIcon} title={t('purchase.beetlesTitle')} body={t('purchase.beetlesBody')} />
      <Benefit icon={SpeakerHighIcon} title={t('purchase.autoTitle')} body={t('purchase.autoBody')} />
      <Benefit icon={TimerIcon} title={t('timer.title')} body={t('purchase.timerBody')} />
      <Benefit icon={ChartBarIcon} title={t('report.title')} body={t('purchase.reportBody')} />
    </ParentScreen>
  );
}

function Benefit({ icon, title, body }: { icon: Icon; title: string; body: string }): ReactNode {
  return (
    <View accessible style={styles.benefit}>
      <IconDisc icon={icon} size={46} />
      <View style={styles.text}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="caption" color={colors.text.secondary}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
