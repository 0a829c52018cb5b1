import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useAppStore';
import { ParentIcon } from '../parent/ParentIcon';
import { colors, controlTones, radii, spacing } from '../theme';
import { Direction } from '../ui/Direction';
import { Icon } from '../ui/Icon';
import { TapTarget } from '../ui/TapTarget';
import { Text } from '../ui/Text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  keyHeight: number;
  isDisabled: boolean;
  canConfirm: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onConfirm(): void;
}

export function Keypad({ keyHeight, isDisabled, canConfirm, onDigit, onDelete, onConfirm }: KeypadProps): ReactNode {
  const { t } = useLocale();
  const rowStyle = [styles.row, { height: keyHeight }];
  const color = isDisabled ? controlTones.disabled.content : colors.text.primary;

  function renderDigit(digit: string): ReactNode {
    return (
      <Key key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)}>
        <Text variant="title" color={color}>
          {digit}
        </Text>
      </Key>
    );
  }

  return (
    <Direction testID="keypad" style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        <Key label={t('gate.delete')} isDisabled={isDisabled} onPress={onDelete}>
          <ParentIcon icon={BackspaceIcon} size={30} color={color} />
        </Key>
        {renderDigit('0')}
        <Key label={t('gate.confirm')} isPrimary isDisabled={!canConfirm} onPress={onConfirm}>
          <Icon name="check" size={28} color={controlTones[canConfirm ? 'primary' : 'disabled'].content} />
        </Key>
      </View>
    </Direction>
  );
}

interface KeyProps extends PropsWithChildren {
  label: string;
  isDisabled: boolean;
  isPrimary?: boolean;
  onPress(): void;
}

function Key({ label, isDisabled, isPrimary, onPress, children }: KeyProps): ReactNode {
  function getBackgroundColor(isPressed: boolean): string {
    if (isDisabled) return controlTones.disabled.background;
    if (isPrimary) return isPressed ? colors.surface.canopy : controlTones.primary.background;
    return isPressed ? colors.surface.pressed : colors.surface.group;
  }

  return (
    <TapTarget
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.key, { backgroundColor: getBackgroundColor(pressed) }]}
    >
      {children}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.group,
  },
});
