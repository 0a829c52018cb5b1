import { Image, type ImageProps } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { getImageSource, type ImageVariant } from '../../store/catalog/imageSources';

interface BeetleImageProps extends Pick<ImageProps, 'style'> {
  speciesId: string;
  size: number;
  variant?: ImageVariant;
}

/** Has no label of its own: the control or text beside it names the species. */
export const BeetleImage = memo(function BeetleImage({
  speciesId,
  size,
  variant = 'thumbnail',
  style,
}: BeetleImageProps): ReactNode {
  return (
    <Image
      source={getImageSource(speciesId, variant)}
      recyclingKey={speciesId}
      accessible={false}
      alt=""
      style={[{ width: size, height: size }, style]}
    />
  );
});
