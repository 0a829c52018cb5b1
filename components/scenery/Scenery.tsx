import { Image, type ImageProps } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { sceneryImages, type SceneryKey } from '../../assets/images/scenery';

interface SceneryProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  name: SceneryKey;
  /** The height follows from the image's proportions. Without a width, `style` sets the size. */
  width?: number;
}

/** A decorative image. */
export const Scenery = memo(function Scenery({ name, width, style, contentFit = 'fill' }: SceneryProps): ReactNode {
  const image = sceneryImages[name];
  const size = width === undefined ? undefined : { width, height: (width * image.height) / image.width };
  return <Image source={image.source} accessible={false} alt="" contentFit={contentFit} style={[size, style]} />;
});
