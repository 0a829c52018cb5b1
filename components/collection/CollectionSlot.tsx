import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSpeciesAvailable, type Species } from '../../store/catalog/catalog';
import { isMastered } from '../../store/progress/progressRules';
import { BeetleImage } from '../beetle/BeetleImage';
import { useBeetleProgress, useIsUnlocked, useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { Scenery } from '../scenery/Scenery';
import { colors, radii } from '../theme';
import { Badge } from '../ui/Badge';
import { TapTarget } from '../ui/TapTarget';

export const SLOT_DEPTH = 4;

interface CollectionSlotProps {
  species: Species;
  size: number;
  onLockedPress(): void;
}

export const CollectionSlot = memo(function CollectionSlot({
  species,
  size,
  onLockedPress,
}: CollectionSlotProps): ReactNode {
  const { t, getSpeciesText } = useLocale();
  const navigator = useNavigator();
  const isAvailable = isSpeciesAvailable(species, useIsUnlocked());
  const isSeen = useBeetleProgress(species.id, ({ seenCount }) => seenCount > 0);
  const hasStar = useBeetleProgress(species.id, isMastered);
  const name = getSpeciesText(species.id, 'name');
  const isFilled = isAvailable && isSeen;

  function getLabel(): string {
    if (!isAvailable) return t('encyclopedia.lockedSpecies', { name });
    if (!isSeen) return t('collection.unseenSlot');
    return hasStar ? t('collection.masteredSpecies', { name }) : name;
  }

  return (
    <TapTarget
      label={getLabel()}
      testID="collection-slot"
      onPress={isAvailable ? () => navigator.openSpecies(species.id) : onLockedPress}
      style={({ pressed }) => [
        styles.slot,
        isFilled ? styles.raised : styles.recessed,
        { width: size, height: size + SLOT_DEPTH },
        pressed && styles.pressed,
      ]}
    >
      <BeetleImage
        speciesId={species.id}
        variant={isFilled ? 'thumbnail' : 'silhouette'}
        size={size * (isFilled ? 0.86 : 0.7)}
        style={!isFilled && styles.silhouette}
      />
      {hasStar && (
        <View style={styles.star}>
          <Scenery name="mastered" width={26} />
        </View>
      )}
      {!isAvailable && <Badge kind="locked" size={24} edge="bottom" inset={2} />}
    </TapTarget>
  );
});

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.group,
    borderColor: colors.surface.trayRim,
  },
  raised: { borderBottomWidth: SLOT_DEPTH, backgroundColor: colors.surface.paper },
  recessed: { borderTopWidth: SLOT_DEPTH, backgroundColor: colors.surface.slot },
  pressed: { transform: [{ translateY: SLOT_DEPTH / 2 }] },
  silhouette: { opacity: 0.2 },
  star: { position: 'absolute', top: -4, end: -4 },
});
