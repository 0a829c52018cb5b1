import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WoodSlice } from '../beetle/WoodSlice';
import { useViewport } from '../hooks/useViewport';
import { Artboard, fitScale, Layer } from '../scenery/Artboard';
import { Scenery } from '../scenery/Scenery';
import { spacing, targets } from '../theme';

const ART_SIZE = { width: 390, height: 196 };
/** Species that the unlock adds, back to front. */
const SLICES = [
  { speciesId: 'prosopocoilus-giraffa', x: 34, y: 78, width: 96 },
  { speciesId: 'sagra-buqueti', x: 356, y: 78, width: 96 },
  { speciesId: 'chalcosoma-chiron', x: 195, y: 80, width: 160 },
  { speciesId: 'megasoma-elephas', x: 94, y: 132, width: 116 },
  { speciesId: 'goliathus-goliatus', x: 296, y: 132, width: 116 },
];

export function PurchaseHero(): ReactNode {
  const { width, height, insets } = useViewport();
  const scale = fitScale(ART_SIZE, width, height * 0.26);
  return (
    <View style={[styles.hero, { paddingTop: insets.top + targets.parent + spacing.xs }]}>
      <Scenery name="scene-purchase" contentFit="cover" style={StyleSheet.absoluteFill} />
      <Artboard size={ART_SIZE} scale={scale}>
        {SLICES.map(({ speciesId, ...frame }) => (
          <Layer key={speciesId} {...frame}>
            <WoodSlice speciesId={speciesId} size={frame.width * scale} />
          </Layer>
        ))}
      </Artboard>
      <Scenery name="parent-edge" style={styles.edge} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' },
  edge: { alignSelf: 'stretch', height: 32, marginTop: -spacing.md, marginBottom: -1 },
});
