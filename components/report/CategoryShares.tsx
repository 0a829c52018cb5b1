import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CategoryShare } from '../../store/activity/reportRules';
import { useLocale } from '../hooks/useAppStore';
import { Group } from '../parent/Group';
import { Scenery } from '../scenery/Scenery';
import { colors, radii, spacing } from '../theme';
import { Text } from '../ui/Text';

export function CategoryShares({ shares }: { shares: readonly CategoryShare[] }): ReactNode {
  const { t, intlTag } = useLocale();
  const percentFormat = new Intl.NumberFormat(intlTag, { style: 'percent' });
  return (
    <Group title={t('report.drawnTo')}>
      <View style={styles.list}>
        {shares.map(({ category, share }) => (
          <View
            key={category}
            accessible
            role="img"
            aria-label={`${t(`category.${category}`)}: ${percentFormat.format(share)}`}
            style={styles.row}
          >
            <Scenery name={`category-${category}`} width={36} />
            <View style={styles.details}>
              <View style={styles.labels}>
                <Text variant="captionBold" size={15} style={styles.name}>
                  {t(`category.${category}`)}
                </Text>
                <Text variant="captionBold" size={15}>
                  {percentFormat.format(share)}
                </Text>
              </View>
              <View style={[styles.bar, { width: `${(100 * share) / shares[0].share}%` }]} />
            </View>
          </View>
        ))}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  labels: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  bar: { height: 10, minWidth: 10, borderRadius: radii.round, backgroundColor: colors.chart.minutes },
});
