import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_FILTER, type SpeciesFilter } from '../../store/catalog/filterSpecies';
import { HeartButton } from '../beetle/HeartButton';
import { useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Canopy } from '../scenery/Canopy';
import { HEADER_HEIGHT } from '../theme';
import { Header, HEADER_BUTTON_SPAN, HeaderTitle } from '../ui/Header';
import { HomeButton } from '../ui/HomeButton';
import { CategoryFilter, FILTER_HEIGHT } from './CategoryFilter';

interface EncyclopediaHeaderProps {
  filter: SpeciesFilter;
  onChange(filter: SpeciesFilter): void;
}

/** One filter applies at a time, since a young child cannot tell why two would empty the grid. */
export function EncyclopediaHeader({ filter, onChange }: EncyclopediaHeaderProps): ReactNode {
  const { t } = useLocale();
  const { contentWidth, insets, isLandscape } = useViewport();
  const categoryFilter = (
    <CategoryFilter
      width={isLandscape ? contentWidth - 2 * HEADER_BUTTON_SPAN : contentWidth}
      selected={filter.isFavouritesOnly ? undefined : filter.category}
      onSelect={(category) => onChange({ ...NO_FILTER, category })}
    />
  );
  return (
    <View style={styles.header}>
      <Canopy height={insets.top + HEADER_HEIGHT + (isLandscape ? 0 : FILTER_HEIGHT)} />
      <Header>
        <HomeButton />
        {isLandscape ? categoryFilter : <HeaderTitle>{t('home.encyclopedia')}</HeaderTitle>}
        <HeartButton
          label={t('encyclopedia.favourites')}
          isChecked={filter.isFavouritesOnly}
          onPress={() => onChange({ ...NO_FILTER, isFavouritesOnly: !filter.isFavouritesOnly })}
        />
      </Header>
      {!isLandscape && categoryFilter}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
});
