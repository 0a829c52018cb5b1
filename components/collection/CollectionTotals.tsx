import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { SceneryKey } from '../../assets/images/scenery';
import { calculateTotals } from '../../store/progress/progressRules';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { Scenery } from '../scenery/Scenery';
import { colors, spacing } from '../theme';
import { Text } from '../ui/Text';

export function CollectionTotals({ width }: { width: number }): ReactNode {
  const { t } = useLocale();
  const { seenCount, masteredCount, sizeLevelSum } = useStore(
    useAppStore().progress.table,
    useShallow(calculateTotals),
  );
  const columnWidth = (width - spacing.lg) / 3;
  return (
    <View style={styles.area}>
      <Scenery name="paper-edge" style={styles.edge} />
      <Counter pictogram="seen" label={t('collection.seen')} value={seenCount} width={columnWidth} />
      <Counter pictogram="mastered" label={t('collection.mastered')} value={masteredCount} width={columnWidth} />
      <Counter pictogram="size-level" label={t('collection.sizeLevels')} value={sizeLevelSum} width={columnWidth} />
    </View>
  );
}

function Counter({
  pictogram,
  label,
  value,
  width,
}: {
  pictogram: SceneryKey;
  label: string;
  value: number;
  width: number;
}): ReactNode {
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={[styles.counter, { width }]}>
      <View style={styles.value}>
        <Scenery name={pictogram} width={36} />
        <Text variant="title" size={30}>
          {String(value)}
        </Text>
      </View>
      <Text
        variant="label"
        size={16}
        isCentered
        color={colors.text.secondary}
        fit={{ width: width - spacing.xs, lineCount: 2 }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexDirection: 'row', justifyContent: 'center', paddingTop: spacing.xl, paddingBottom: spacing.lg },
  edge: { position: 'absolute', top: -31, start: 0, end: 0, height: 32 },
  counter: { alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
