import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isSpeciesAvailable, type Species } from '../../store/catalog/catalog';
import { WoodSlice } from '../beetle/WoodSlice';
import { useBeetleProgress, useIsUnlocked, useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { colors, spacing } from '../theme';
import { Badge } from '../ui/Badge';
import { IdleCue } from '../ui/IdleCue';
import { SpringTarget } from '../ui/SpringTarget';
import { Text } from '../ui/Text';

interface SpeciesTileProps {
  species: Species;
  width: number;
  sliceSize: number;
  hasIdleCue: boolean;
  onLockedPress(): void;
}

export const SpeciesTile = memo(function SpeciesTile({
  species,
  width,
  sliceSize,
  hasIdleCue,
  onLockedPress,
}: SpeciesTileProps): ReactNode {
  const { t, getSpeciesText } = useLocale();
  const navigator = useNavigator();
  const isAvailable = isSpeciesAvailable(species, useIsUnlocked());
  const isFavourite = useBeetleProgress(species.id, (progress) => progress.isFavourite);
  const name = getSpeciesText(species.id, 'name');
  return (
    <SpringTarget
      label={isAvailable ? name : t('encyclopedia.lockedSpecies', { name })}
      testID="species-tile"
      onPress={isAvailable ? () => navigator.openSpecies(species.id) : onLockedPress}
      style={{ width }}
      contentStyle={styles.tile}
    >
      <WoodSlice speciesId={species.id} size={sliceSize} appearance={isAvailable ? 'plain' : 'muted'}>
        {isAvailable && isFavourite && <Badge kind="favourite" size={40} inset={spacing.xs} />}
        {!isAvailable && <Badge kind="locked" size={44} edge="bottom" inset={spacing.sm} />}
        {isAvailable && hasIdleCue && <IdleCue />}
      </WoodSlice>
      <Text
        variant="label"
        size={19}
        isCentered
        color={isAvailable ? colors.text.primary : colors.text.secondary}
        fit={{ width: width - spacing.sm, lineCount: 2 }}
      >
        {name}
      </Text>
    </SpringTarget>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
});
