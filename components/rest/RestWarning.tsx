import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Scenery } from '../scenery/Scenery';
import { colors, radii, spacing } from '../theme';
import { Keyframes } from '../ui/Keyframes';
import { Text } from '../ui/Text';

/** A passing banner at the start of the last minute. Play continues under it. */
export function RestWarning(): ReactNode {
  const { t } = useLocale();
  const { contentWidth, insets } = useViewport();
  const isWarning = useStore(useAppStore().timer.state, (state) => state.isWarning);
  if (!isWarning) return null;
  return (
    <Keyframes
      durationMs={400}
      opacity={[0, 1]}
      translateY={[-24, 0]}
      style={[styles.banner, { top: insets.top + spacing.xs, width: contentWidth - spacing.lg }]}
    >
      <Scenery name="moon" width={40} />
      <Text variant="title" size={24} color={colors.night.title} fit={{ width: 190, lineCount: 2 }}>
        {t('rest.warning')}
      </Text>
    </Keyframes>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    height: 74,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.night.dot,
    backgroundColor: colors.night.surface,
    pointerEvents: 'none',
  },
});
