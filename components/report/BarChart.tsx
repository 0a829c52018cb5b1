import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useAppStore';
import { colors, radii, spacing } from '../theme';
import { TapTarget } from '../ui/TapTarget';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 72;

interface BarChartProps {
  title: string;
  summary: string;
  color: string;
  dayLabels: readonly { date: string; weekday: string }[];
  /** One per day. `undefined` is a day without questions. */
  values: readonly (number | undefined)[];
  /** The top of the scale is a multiple of this. */
  scaleStep: number;
  formatValue(value: number): string;
}

/** Tapping a bar shows its day and value instead of the summary. */
export function BarChart({
  title,
  summary,
  color,
  dayLabels,
  values,
  scaleStep,
  formatValue,
}: BarChartProps): ReactNode {
  const { t } = useLocale();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const scaleMax = scaleStep * Math.max(1, ...values.map((value = 0) => Math.ceil(value / scaleStep)));
  const descriptions = values.map(
    (value, index) => `${dayLabels[index].date}: ${value === undefined ? t('report.noQuestions') : formatValue(value)}`,
  );

  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <Text variant="bodyBold" isHeading>
          {title}
        </Text>
        <Text variant="caption" color={colors.text.secondary}>
          {selectedIndex === undefined ? summary : descriptions[selectedIndex]}
        </Text>
      </View>
      <View aria-hidden style={styles.scale}>
        <View style={styles.gridLine} />
        <Text variant="chart" color={colors.text.secondary}>
          {formatValue(scaleMax)}
        </Text>
      </View>
      <View style={styles.bars}>
        {values.map((value, index) => (
          <TapTarget
            key={index}
            label={`${title}, ${descriptions[index]}`}
            testID="chart-bar"
            onPress={() => setSelectedIndex(index === selectedIndex ? undefined : index)}
            style={({ pressed }) => [styles.column, (pressed || index === selectedIndex) && styles.selectedColumn]}
          >
            <View style={styles.plot}>
              {value !== undefined && (
                <View
                  style={[
                    styles.bar,
                    {
                      height: Math.max(2, (PLOT_HEIGHT * value) / scaleMax),
                      backgroundColor: value > 0 ? color : colors.surface.paperShadow,
                    },
                  ]}
                />
              )}
            </View>
            <Text
              variant="chart"
              isCentered
              color={index === values.length - 1 ? colors.text.link : colors.text.secondary}
              fit={{ width: 18, lineCount: 1 }}
            >
              {dayLabels[index].weekday}
            </Text>
          </TapTarget>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  scale: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  bars: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs, borderRadius: radii.tag },
  selectedColumn: { backgroundColor: colors.surface.pressed },
  plot: { width: '66%', height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderTopLeftRadius: 5, borderTopRightRadius: 5 },
});
