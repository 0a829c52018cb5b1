import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ALL_SPECIES, type Species } from '../../store/catalog/catalog';
import { useScrollAnchor } from '../hooks/useScrollAnchor';
import { useViewport } from '../hooks/useViewport';
import { BOTTOM_CLEARANCE, colors, radii, spacing, targets } from '../theme';
import { CollectionSlot, SLOT_DEPTH } from './CollectionSlot';

const RIM_WIDTH = 5;
const MARGIN = 6;
const SLOT_GAP = 6;

interface CollectionTrayProps {
  width: number;
  /** Scrolls with the slots. */
  header: ReactElement;
  /** How much of `header` is the tree. */
  treeHeight: number;
  onLockedPress(): void;
}

export function CollectionTray({ width, header, treeHeight, onLockedPress }: CollectionTrayProps): ReactNode {
  const { insets } = useViewport();
  const slotsWidth = width - 2 * (MARGIN + RIM_WIDTH + spacing.xs);
  const columnCount = Math.min(8, Math.floor(slotsWidth / (targets.child + SLOT_GAP)));
  const slotSize = Math.floor(slotsWidth / columnCount) - SLOT_GAP;
  const rowHeight = slotSize + SLOT_DEPTH + 2 * spacing.xs;
  const scrollAnchor = useScrollAnchor<Species>({ columnCount, rowHeight, headerHeight: treeHeight });
  return (
    <FlatList
      key={columnCount}
      {...scrollAnchor}
      testID="collection-tray"
      data={ALL_SPECIES}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      initialNumToRender={treeHeight > 0 ? 2 : 3}
      maxToRenderPerBatch={3}
      windowSize={2}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_CLEARANCE }}
      columnWrapperStyle={[styles.tray, styles.row]}
      ListHeaderComponent={
        <>
          {header}
          <View style={[styles.tray, styles.top]} />
        </>
      }
      ListFooterComponent={<View style={[styles.tray, styles.bottom]} />}
      renderItem={({ item }) => <CollectionSlot species={item} size={slotSize} onLockedPress={onLockedPress} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.surface.paper },
  tray: {
    marginHorizontal: MARGIN,
    borderColor: colors.surface.trayRim,
    borderLeftWidth: RIM_WIDTH,
    borderRightWidth: RIM_WIDTH,
    backgroundColor: colors.surface.tray,
  },
  row: { justifyContent: 'center', gap: SLOT_GAP, paddingVertical: spacing.xs },
  top: { height: 18, borderTopWidth: RIM_WIDTH, borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  bottom: {
    height: 18,
    borderBottomWidth: RIM_WIDTH,
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
  },
});
