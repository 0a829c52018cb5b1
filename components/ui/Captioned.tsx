import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

/** A control with its label written under it. The control already gives that label to a screen reader. */
export function Captioned({
  caption,
  width,
  children,
}: PropsWithChildren<{ caption: string; width: number }>): ReactNode {
  return (
    <View style={[styles.column, { width }]}>
      {children}
      <View aria-hidden>
        <Text variant="label" isCentered fit={{ width, lineCount: 2 }}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xs },
});
