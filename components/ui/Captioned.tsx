import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

interface CaptionedProps extends PropsWithChildren {
  caption: string;
  width: number;
  /** Puts paper behind the caption, for contrast against scenery. */
  hasBacking?: boolean;
}

/** A control with its label written under it. The control already gives that label to a screen reader. */
export function Captioned({ caption, width, hasBacking, children }: CaptionedProps): ReactNode {
  const textWidth = hasBacking ? width - 2 * spacing.sm : width;
  return (
    <View style={[styles.column, { width }]}>
      {children}
      <View aria-hidden style={hasBacking && styles.backing}>
        <Text variant="label" isCentered fit={{ width: textWidth, lineCount: hasBacking ? 1 : 2 }}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xs },
  backing: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.parentButton,
    backgroundColor: colors.surface.paper,
  },
});
