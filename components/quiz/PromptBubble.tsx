import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from '../ui/Text';

const PADDING = 8;

interface PromptBubbleProps {
  /** A speaker button or a picture, `accessorySize` wide. */
  accessory: ReactNode;
  accessorySize: number;
  /** Smaller words above `text`. */
  leadText?: string;
  text: string;
  width: number;
}

export function getBubbleHeight(accessorySize: number): number {
  return accessorySize + 2 * PADDING + 10;
}

export function PromptBubble({ accessory, accessorySize, leadText, text, width }: PromptBubbleProps): ReactNode {
  const textWidth = width - accessorySize - PADDING - spacing.md - spacing.lg;
  return (
    <View style={[styles.bubble, { width, minHeight: getBubbleHeight(accessorySize) }]}>
      {accessory}
      <View accessible aria-live="polite" testID="quiz-prompt" style={styles.text}>
        {leadText && (
          <Text variant="label" fit={{ width: textWidth, lineCount: 1 }}>
            {leadText}
          </Text>
        )}
        <Text variant="title" fit={{ width: textWidth, lineCount: leadText ? 2 : 3 }}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.surface.paper,
    borderBottomWidth: 4,
    borderColor: colors.surface.paperShadow,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});
