import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../hooks/useViewport';
import { colors, HEADER_HEIGHT, spacing, targets } from '../theme';
import { Text } from './Text';

/** The width that a button takes at either end of the header, with its margins. */
export const HEADER_BUTTON_SPAN = spacing.lg + targets.child + spacing.sm;

/** The row of controls at the top of a child screen. Taps between the controls pass through. */
export function Header({ children }: PropsWithChildren): ReactNode {
  const { insets } = useViewport();
  return (
    <View style={[styles.row, { marginTop: insets.top, marginHorizontal: insets.side + spacing.lg }]}>{children}</View>
  );
}

/** A title that fits between two header buttons. */
export function HeaderTitle({ children }: { children: string }): ReactNode {
  const { contentWidth } = useViewport();
  const width = contentWidth - 2 * HEADER_BUTTON_SPAN;
  return (
    <Text
      variant="title"
      isHeading
      isCentered
      color={colors.text.onDark}
      fit={{ width, lineCount: 2 }}
      style={styles.title}
    >
      {children}
    </Text>
  );
}

/** Takes the room of a header button, to keep the title centred. */
export function HeaderSpacer(): ReactNode {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  row: {
    // Android gives touches to the topmost image, even one with `pointerEvents: 'none'`.
    zIndex: 1,
    height: HEADER_HEIGHT,
    paddingTop: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { marginBottom: spacing.xs },
  spacer: { width: targets.child },
});
