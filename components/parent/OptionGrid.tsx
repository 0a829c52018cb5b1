import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, controlTones, radii, spacing } from '../theme';
import { Icon } from '../ui/Icon';
import { TapTarget } from '../ui/TapTarget';
import { Text } from '../ui/Text';

interface OptionGridProps<Value> {
  options: readonly Value[];
  selected: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

/** Radio buttons, three to a row. */
export function OptionGrid<Value>({ options, selected, getLabel, onSelect }: OptionGridProps<Value>): ReactNode {
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map((value) => {
        const isSelected = value === selected;
        const color = isSelected ? controlTones.primary.content : colors.text.primary;
        return (
          <TapTarget
            key={String(value)}
            label={getLabel(value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [styles.option, pressed && styles.pressed, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="check" size={14} color={color} />}
            <Text variant="bodyBold" size={16} isCentered color={color} style={styles.label}>
              {getLabel(value)}
            </Text>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.parentButton,
    backgroundColor: colors.surface.group,
  },
  pressed: { backgroundColor: colors.surface.pressed },
  selected: { borderColor: controlTones.primary.background, backgroundColor: controlTones.primary.background },
  label: { flexShrink: 1 },
});
