import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getImageMetadata } from '../../store/catalog/images';
import { Scenery } from '../scenery/Scenery';
import { BeetleImage } from './BeetleImage';

/** Height over width, including the slice's shadow. */
export const SLICE_ASPECT_RATIO = 188 / 180;

const PLAIN_SLICES = ['wood-slice-1', 'wood-slice-2', 'wood-slice-3'] as const;

interface WoodSliceProps extends PropsWithChildren {
  speciesId: string;
  size: number;
  appearance?: 'plain' | 'correct' | 'muted';
}

/** A beetle on a slice of wood. `children` are drawn over it. */
export function WoodSlice({ speciesId, size, appearance = 'plain', children }: WoodSliceProps): ReactNode {
  const sliceName =
    appearance === 'plain'
      ? PLAIN_SLICES[speciesId.length % PLAIN_SLICES.length]
      : (`wood-slice-${appearance}` as const);
  return (
    <View style={[styles.slice, { width: size, height: size * SLICE_ASPECT_RATIO, paddingBottom: size * 0.07 }]}>
      <Scenery name={sliceName} style={StyleSheet.absoluteFill} />
      <BeetleImage
        speciesId={speciesId}
        size={size * getArtFraction(speciesId)}
        style={appearance === 'muted' && styles.muted}
      />
      {children}
    </View>
  );
}

function getArtFraction(speciesId: string): number {
  const { view, bodyBounds } = getImageMetadata(speciesId);
  if (view === 'side') return 0.84;
  return bodyBounds.right - bodyBounds.left > 0.5 ? 0.72 : 0.78;
}

const styles = StyleSheet.create({
  slice: { alignItems: 'center', justifyContent: 'center' },
  muted: { opacity: 0.4 },
});
