import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, controlTones, radii, spacing } from '../theme';
import { TapTarget } from '../ui/TapTarget';
import { Text } from '../ui/Text';

const APPEARANCES = {
  filled: {
    text: controlTones.primary.content,
    background: controlTones.primary.background,
    pressed: colors.surface.canopy,
  },
  plain: { text: colors.text.link, background: 'transparent', pressed: colors.surface.pressed },
  danger: { text: colors.text.danger, background: 'transparent', pressed: colors.notice.error.background },
  busy: {
    text: controlTones.disabled.content,
    background: controlTones.disabled.background,
    pressed: controlTones.disabled.background,
  },
};

interface ButtonProps {
  label: string;
  /** A `busy` button shows a spinner and ignores taps. */
  appearance?: keyof typeof APPEARANCES;
  onPress(): void;
}

export function Button({ label, appearance = 'filled', onPress }: ButtonProps): ReactNode {
  const { text, background, pressed: pressedBackground } = APPEARANCES[appearance];
  const isBusy = appearance === 'busy';
  return (
    <TapTarget
      label={label}
      disabled={isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor: pressed ? pressedBackground : background }]}
    >
      {isBusy && <ActivityIndicator color={text} />}
      <Text variant="bodyBold" isCentered color={text} style={styles.label}>
        {label}
      </Text>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.parentButton,
  },
  label: { flexShrink: 1 },
});
