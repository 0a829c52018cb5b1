import type { Species } from '../../store/catalog/catalog';
import { getImageMetadata, type ImageMetadata } from '../../store/catalog/images';
import type { Point } from '../scenery/Artboard';

type Perch = Point & Pick<ImageMetadata, 'view'>;

/** A beetle seen from above clings to the trunk or the leaf. One seen from the side stands on a branch or the ground. */
const PERCHES: readonly Perch[] = [
  { x: 194, y: 118, view: 'top' },
  { x: 72, y: 214, view: 'side' },
  { x: 196, y: 292, view: 'top' },
  { x: 320, y: 132, view: 'side' },
  { x: 330, y: 290, view: 'top' },
  { x: 78, y: 356, view: 'side' },
];

export const PERCH_COUNT = PERCHES.length;

/** Gives each of `residents`, in order, the first free perch that suits its picture, or else the first free one. */
export function assignPerches(residents: readonly Species[]): Point[] {
  const freePerches = [...PERCHES];
  return residents.map(({ id }) => {
    const suitableIndex = freePerches.findIndex(({ view }) => view === getImageMetadata(id).view);
    const [{ x, y }] = freePerches.splice(Math.max(0, suitableIndex), 1);
    return { x, y };
  });
}
