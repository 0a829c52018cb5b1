import { largeImages, silhouetteImages, thumbnailImages } from '../../assets/images';

export type ImageVariant = 'large' | 'thumbnail' | 'silhouette';

const IMAGES_BY_VARIANT = { large: largeImages, thumbnail: thumbnailImages, silhouette: silhouetteImages };

export function getImageSource(speciesId: string, variant: ImageVariant): number {
  return IMAGES_BY_VARIANT[variant][speciesId];
}
