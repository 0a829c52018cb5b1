import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BeetleImage } from '../beetle/BeetleImage';
import { FEATURED } from '../beetle/featuredSpecies';
import { useIsUnlocked, useLocale } from '../hooks/useAppStore';
import { ParentIcon } from '../parent/ParentIcon';
import { useColumnWidth } from '../parent/ParentScreen';
import { Scenery } from '../scenery/Scenery';
import { colors, radii, spacing } from '../theme';
import { TapTarget } from '../ui/TapTarget';
import { Text } from '../ui/Text';

const ART_WIDTH = 112;

export function UnlockBanner({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useLocale();
  const isUnlocked = useIsUnlocked();
  const textWidth = useColumnWidth() - ART_WIDTH - 2 * spacing.lg;
  const title = t(isUnlocked ? 'purchase.ownedTitle' : 'purchase.title');
  return (
    <TapTarget label={title} onPress={onPress} style={({ pressed }) => [styles.banner, pressed && styles.pressed]}>
      <View style={styles.text}>
        <Text variant="parentTitle" size={22} color={colors.text.onDark} fit={{ width: textWidth, lineCount: 4 }}>
          {title}
        </Text>
        <Text variant="caption" color={colors.text.onDark}>
          {t(isUnlocked ? 'purchase.ownedBody' : 'parent.bannerBody')}
        </Text>
        <View style={styles.action}>
          <Text variant="captionBold" size={15} color={colors.text.highlight} style={styles.actionText}>
            {t('parent.bannerAction')}
          </Text>
          <ParentIcon icon={CaretRightIcon} size={14} color={colors.text.highlight} isDirectional />
        </View>
      </View>
      <View style={styles.art}>
        <Scenery name="leaf-backlit" width={150} style={styles.leaf} />
        <BeetleImage speciesId={FEATURED.rainbowStag} size={104} style={styles.beetle} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 128,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.group,
    backgroundColor: colors.surface.canopy,
  },
  pressed: { backgroundColor: colors.surface.canopyInset },
  text: { flex: 1, padding: spacing.lg, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  actionText: { flexShrink: 1 },
  art: { width: ART_WIDTH, alignItems: 'center', justifyContent: 'center' },
  leaf: { position: 'absolute', start: -12, transform: [{ rotate: '24deg' }] },
  beetle: { transform: [{ rotate: '-20deg' }] },
});
