import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from '../ui/Text';

interface SectionProps extends PropsWithChildren {
  title?: string;
  note?: string;
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && (
        <Text variant="captionBold" size={15} isHeading color={colors.text.secondary} style={styles.caption}>
          {title}
        </Text>
      )}
      {children}
      {note && (
        <Text variant="caption" color={colors.text.secondary} style={styles.caption}>
          {note}
        </Text>
      )}
    </View>
  );
}

/** A section whose children share a white card, with a line between them. */
export function Group({ children, ...props }: SectionProps): ReactNode {
  return (
    <Section {...props}>
      <View style={styles.card}>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && styles.separated}>{child}</View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.group,
    backgroundColor: colors.surface.group,
  },
  separated: { borderTopWidth: 1, borderColor: colors.border },
});
