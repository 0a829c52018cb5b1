import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sceneryImages } from '../../assets/images/scenery';
import { useViewport } from '../hooks/useViewport';
import { colors } from '../theme';
import { Direction } from '../ui/Direction';
import { Scenery } from './Scenery';

const TILE = sceneryImages['canopy-bar'];
/** Where the tile's solid green ends and its leafy edge begins. */
const TILE_EDGE_Y = 124;

/** Foliage across the top of the screen. It is solid down to `height`, and its edge hangs below that. */
export function Canopy({ height }: { height: number }): ReactNode {
  const { width } = useViewport();
  return (
    <Direction style={[styles.canopy, { height: height + TILE.height - TILE_EDGE_Y }]}>
      <View style={[styles.fill, { height: height - 8 }]} />
      {Array.from({ length: Math.ceil(width / TILE.width) }, (_, index) => (
        <Scenery key={index} name="canopy-bar" width={TILE.width} style={index % 2 === 1 && styles.mirrored} />
      ))}
    </Direction>
  );
}

const styles = StyleSheet.create({
  canopy: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  fill: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: colors.surface.canopy },
  // Mirroring every other tile makes their edges meet.
  mirrored: { transform: [{ scaleX: -1 }] },
});
