import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import type { ReactNode } from 'react';
import { useLocale } from '../../components/hooks/useAppStore';
import { Group } from '../../components/parent/Group';
import { ParentScreen } from '../../components/parent/ParentScreen';
import { Row } from '../../components/parent/Row';

export default function PrivacyScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <ParentScreen title={t('privacy.title')}>
      <Group>
        <Row icon={EyeSlashIcon} title={t('privacy.dataTitle')} body={t('privacy.dataBody')} />
        <Row icon={DeviceMobileIcon} title={t('privacy.deviceTitle')} body={t('privacy.deviceBody')} />
        <Row icon={StorefrontIcon} title={t('privacy.purchaseTitle')} body={t('privacy.purchaseBody')} />
        <Row icon={LockKeyIcon} title={t('privacy.linksTitle')} body={t('privacy.linksBody')} />
      </Group>
    </ParentScreen>
  );
}
