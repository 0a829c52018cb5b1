import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Species } from '../../store/catalog/catalog';
import { SLICE_ASPECT_RATIO } from '../beetle/WoodSlice';
import { useViewport } from '../hooks/useViewport';
import { BOTTOM_CLEARANCE, spacing } from '../theme';
import { MAX_CHILD_FONT_SCALE } from '../ui/Text';
import { SpeciesTile } from './SpeciesTile';
import { useScrollAnchor } from '../hooks/useScrollAnchor';

const MIN_COLUMN_WIDTH = 176;
const NAME_HEIGHT = 52;
const TOP_PADDING = 28;

interface SpeciesGridProps {
  speciesList: readonly Species[];
  onLockedPress(): void;
}

export const SpeciesGrid = memo(function SpeciesGrid({ speciesList, onLockedPress }: SpeciesGridProps): ReactNode {
  const { contentWidth, contentHeight, insets, fontScale } = useViewport();
  const gridWidth = contentWidth - 2 * spacing.sm;
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
  const columnWidth = Math.floor(gridWidth / columnCount);
  const sliceSize = Math.min(columnWidth - spacing.md, contentHeight * 0.7);
  const rowHeight = Math.round(
    sliceSize * SLICE_ASPECT_RATIO + NAME_HEIGHT * Math.min(fontScale, MAX_CHILD_FONT_SCALE),
  );
  const scrollAnchor = useScrollAnchor<Species>({ columnCount, rowHeight, headerHeight: 0 });

  return (
    <FlatList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      {...scrollAnchor}
      testID="species-grid"
      data={speciesList}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: TOP_PADDING + index * rowHeight })}
      initialNumToRender={Math.max(1, Math.floor(contentHeight / rowHeight) - 1)}
      maxToRenderPerBatch={2}
      windowSize={2}
      showsVerticalScrollIndicator={false}
      columnWrapperStyle={{ height: rowHeight, width: columnWidth * columnCount }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + BOTTOM_CLEARANCE }]}
      renderItem={({ item, index }) => (
        <SpeciesTile
          species={item}
          width={columnWidth}
          sliceSize={sliceSize}
          hasIdleCue={index === 0}
          onLockedPress={onLockedPress}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: TOP_PADDING },
});
