import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useLockedHint } from '../../components/beetle/useLockedHint';
import { EncyclopediaHeader } from '../../components/encyclopedia/EncyclopediaHeader';
import { NoFavourites } from '../../components/encyclopedia/NoFavourites';
import { SpeciesGrid } from '../../components/encyclopedia/SpeciesGrid';
import { useAppStore } from '../../components/hooks/useAppStore';
import { useOpeningSpeech } from '../../components/hooks/useScreenFocus';
import { useViewport } from '../../components/hooks/useViewport';
import { Scenery } from '../../components/scenery/Scenery';
import { colors } from '../../components/theme';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { filterSpecies, NO_FILTER } from '../../store/catalog/filterSpecies';
import { listFavouriteIds } from '../../store/progress/progressRules';

export default function EncyclopediaScreen(): ReactNode {
  const { progress } = useAppStore();
  const { isLandscape } = useViewport();
  const { lockedHint, showLockedHint } = useLockedHint();
  const [filter, setFilter] = useState(NO_FILTER);
  // The pressed filter shows its tick before the grid is rebuilt.
  const gridFilter = useDeferredValue(filter);
  const favouriteIds = useStore(
    progress.table,
    useShallow((rows) => (gridFilter.isFavouritesOnly ? listFavouriteIds(rows) : [])),
  );
  const speciesList = useMemo(() => filterSpecies(ALL_SPECIES, gridFilter, favouriteIds), [gridFilter, favouriteIds]);
  useOpeningSpeech('phrases/encyclopedia');

  return (
    <View style={styles.screen}>
      <Scenery
        name={isLandscape ? 'scene-meadow-wide' : 'scene-meadow'}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <EncyclopediaHeader filter={filter} onChange={setFilter} />
      {speciesList.length > 0 ? (
        <SpeciesGrid
          key={`${gridFilter.category}/${gridFilter.isFavouritesOnly}`}
          speciesList={speciesList}
          onLockedPress={showLockedHint}
        />
      ) : (
        <NoFavourites onShowAll={() => setFilter(NO_FILTER)} />
      )}
      {lockedHint}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface.meadow },
});
