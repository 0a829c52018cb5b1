import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SceneryKey } from '../../assets/images/scenery';
import type { ImageVariant } from '../../store/catalog/imageSources';
import { BeetleImage } from '../beetle/BeetleImage';
import { Direction } from '../ui/Direction';
import { Scenery } from './Scenery';

const ScaleContext = createContext(1);

export interface Size {
  width: number;
  height: number;
}

/** The largest scale at which `size` fits in `maxWidth` by `maxHeight`. */
export function fitScale(size: Size, maxWidth: number, maxHeight: number): number {
  return Math.min(maxWidth / size.width, maxHeight / size.height);
}

/** A picture composed in fixed design units and drawn at `scale`. It is never mirrored. */
export function Artboard({ size, scale, children }: PropsWithChildren<{ size: Size; scale: number }>): ReactNode {
  return (
    <Direction style={{ width: size.width * scale, height: size.height * scale }}>
      <ScaleContext value={scale}>{children}</ScaleContext>
    </Direction>
  );
}

/** The centre of a layer, in the artboard's design units. */
export interface Point {
  x: number;
  y: number;
}

/** Centres its children on a point of the artboard, in a box of `width` by `height` design units. */
export function Layer({
  x,
  y,
  width,
  height = width,
  isDecorative,
  children,
}: PropsWithChildren<Point & { width: number; height?: number; isDecorative?: boolean }>): ReactNode {
  const scale = use(ScaleContext);
  const frame = {
    start: (x - width / 2) * scale,
    top: (y - height / 2) * scale,
    width: width * scale,
    height: height * scale,
  };
  return <View style={[styles.layer, frame, isDecorative && styles.decorative]}>{children}</View>;
}

export function SceneryLayer({
  name,
  rotate = 0,
  ...frame
}: Point & { name: SceneryKey; width: number; rotate?: number }): ReactNode {
  const scale = use(ScaleContext);
  return (
    <Layer {...frame} isDecorative>
      <Scenery name={name} width={frame.width * scale} style={{ transform: [{ rotate: `${rotate}deg` }] }} />
    </Layer>
  );
}

export function BeetleLayer({
  speciesId,
  variant,
  rotate = 0,
  ...frame
}: Point & { speciesId: string; variant?: ImageVariant; width: number; rotate?: number }): ReactNode {
  const scale = use(ScaleContext);
  return (
    <Layer {...frame} isDecorative>
      <BeetleImage
        speciesId={speciesId}
        variant={variant}
        size={frame.width * scale}
        style={{ transform: [{ rotate: `${rotate}deg` }] }}
      />
    </Layer>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  decorative: { pointerEvents: 'none' },
});
