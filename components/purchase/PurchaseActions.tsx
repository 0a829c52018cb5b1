import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { TFunction } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { PurchaseStatus } from '../../store/billing/createPurchase';
import { useAppStore, useIsUnlocked, useLocale } from '../hooks/useAppStore';
import { Button } from '../parent/Button';
import { Notice, type NoticeProps } from '../parent/Notice';
import { spacing } from '../theme';

export function PurchaseActions(): ReactNode {
  const { purchase } = useAppStore();
  const { t } = useLocale();
  const isUnlocked = useIsUnlocked();
  const { status, price } = useStore(purchase.state);

  useEffect(() => {
    if (!isUnlocked) void purchase.loadPrice();
  }, [purchase, isUnlocked]);

  if (isUnlocked)
    return (
      <Notice tone="success" icon={CheckCircleIcon} title={t('purchase.ownedTitle')} body={t('purchase.ownedBody')} />
    );

  const notice = getNotice(status, t);
  const isWaiting = status === 'loading' || status === 'purchasing';
  const buyLabel = price ? t('purchase.buyFor', { price }) : t('purchase.buy');
  const actionLabel = status === 'failed' ? t('purchase.retry') : buyLabel;
  return (
    <View style={{ gap: spacing.sm }}>
      {notice && <Notice {...notice} />}
      <Button
        label={isWaiting ? t(`purchase.${status}`) : actionLabel}
        appearance={isWaiting ? 'busy' : 'filled'}
        onPress={purchase.buyUnlock}
      />
      <Button
        label={t(status === 'restoring' ? 'purchase.restoring' : 'purchase.restore')}
        appearance={status === 'restoring' ? 'busy' : 'plain'}
        onPress={purchase.restoreUnlock}
      />
    </View>
  );
}

function getNotice(status: PurchaseStatus, t: TFunction): NoticeProps | undefined {
  switch (status) {
    case 'pending':
      return {
        tone: 'warning',
        icon: HourglassMediumIcon,
        title: t('purchase.pendingTitle'),
        body: t('purchase.pendingBody'),
      };
    case 'nothingToRestore':
      return {
        tone: 'warning',
        icon: InfoIcon,
        title: t('purchase.nothingToRestoreTitle'),
        body: t('purchase.nothingToRestoreBody'),
      };
    case 'offline':
      return {
        tone: 'warning',
        icon: WifiSlashIcon,
        title: t('purchase.offlineTitle'),
        body: t('purchase.offlineBody'),
      };
    case 'failed':
    case 'restoreFailed':
      return {
        tone: 'error',
        icon: WarningCircleIcon,
        title: t(`purchase.${status}Title`),
        body: t('purchase.failedBody'),
      };
    default:
      return undefined;
  }
}
