import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppStore, useLocale } from '../../components/hooks/useAppStore';
import { ParentIcon } from '../../components/parent/ParentIcon';
import { ParentScreen } from '../../components/parent/ParentScreen';
import { CategoryShares } from '../../components/report/CategoryShares';
import { DailyCharts } from '../../components/report/DailyCharts';
import { EmptyReport } from '../../components/report/EmptyReport';
import { TopFavourites } from '../../components/report/TopFavourites';
import { colors, spacing } from '../../components/theme';
import { Deferred } from '../../components/ui/Deferred';
import { Text } from '../../components/ui/Text';
import { hasActivity, listReportDays, rankCategories } from '../../store/activity/reportRules';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { rankFavourites } from '../../store/progress/progressRules';

export default function ReportScreen(): ReactNode {
  const { activity, progress, services } = useAppStore();
  const { t } = useLocale();
  const days = listReportDays(useStore(activity.dailyStats), services.clock.getWallTime());
  const favourites = rankFavourites(ALL_SPECIES, useStore(progress.table));
  const shares = rankCategories(days);

  if (favourites.length === 0 && !hasActivity(days)) {
    return (
      <ParentScreen title={t('report.title')}>
        <EmptyReport />
      </ParentScreen>
    );
  }
  return (
    <ParentScreen title={t('report.title')}>
      <View style={styles.privacy}>
        <ParentIcon icon={ShieldCheckIcon} size={18} />
        <Text variant="caption" color={colors.text.secondary} style={styles.privacyText}>
          {t('report.privacy')}
        </Text>
      </View>
      {favourites.length > 0 && <TopFavourites favourites={favourites} />}
      {shares.length > 0 && <CategoryShares shares={shares} />}
      <Deferred>
        <DailyCharts days={days} />
      </Deferred>
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: -spacing.sm },
  privacyText: { flex: 1 },
});
