import metadataById from '../../assets/images/metadata.json';

export interface ImageMetadata {
  view: 'top' | 'side';
  /** The body with its horns and mandibles, without legs and antennae, as fractions of the image size. */
  bodyBounds: { left: number; top: number; right: number; bottom: number };
  /** The two ends of the same body along its length, which is diagonal in some images. */
  bodyAxis: Record<'head' | 'tail', { x: number; y: number }>;
  silhouetteGroupId: string;
}

export function getImageMetadata(speciesId: string): ImageMetadata {
  return (metadataById as Record<string, ImageMetadata>)[speciesId];
}
