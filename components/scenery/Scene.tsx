import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sceneryImages } from '../../assets/images/scenery';
import { useViewport } from '../hooks/useViewport';
import { colors } from '../theme';
import { Canopy } from './Canopy';
import { Scenery } from './Scenery';

/** `imageY` is where the canopy ends in the tall image. `screenY` is where it must end, below the top inset. */
const CANOPY_EDGES = {
  home: { imageY: 138, screenY: 84 },
  apricot: { imageY: 128, screenY: 80 },
  shade: { imageY: 118, screenY: 76 },
  morning: { imageY: 58, screenY: 14 },
  results: { imageY: 52, screenY: 10 },
  night: { imageY: 62, screenY: 16 },
};

export type SceneName = keyof typeof CANOPY_EDGES;

/** A wider viewport would crop too much of the tall image. */
const MAX_TALL_ASPECT_RATIO = 0.62;

/** The background of a whole screen. */
export const Scene = memo(function Scene({ name }: { name: SceneName }): ReactNode {
  const { width, height, insets } = useViewport();
  const { imageY, screenY } = CANOPY_EDGES[name];
  const canopyHeight = insets.top + screenY;
  const isNight = name === 'night';
  const style = [styles.scene, { backgroundColor: isNight ? colors.night.surface : colors.surface.canopy }];

  if (width / height > MAX_TALL_ASPECT_RATIO) {
    return (
      <View style={style}>
        <Scenery name={`scene-${name}-wide`} contentFit="cover" style={StyleSheet.absoluteFill} />
        {!isNight && <Canopy height={canopyHeight} />}
      </View>
    );
  }

  const image = sceneryImages[`scene-${name}`];
  const scale = Math.max(width / image.width, (height - canopyHeight) / (image.height - imageY));
  return (
    <View style={style}>
      <Scenery
        name={`scene-${name}`}
        width={image.width * scale}
        style={{ marginTop: canopyHeight - imageY * scale }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFill, alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
});
