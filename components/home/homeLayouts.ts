import type { SceneryKey } from '../../assets/images/scenery';
import type { TextBox } from '../ui/fitFontSize';
import type { Point, Size } from '../scenery/Artboard';

export const ACTIVITIES = ['encyclopedia', 'flashcards', 'quiz', 'silhouetteQuiz', 'collection'] as const;
export type ActivityName = (typeof ACTIVITIES)[number];

/** A tile's centre, and its width in design units. */
type TileFrame = Point & { width: number };

interface HomeLayout {
  size: Size;
  /** The room for a tile's label. */
  labelBox: TextBox;
  backdrop: readonly (TileFrame & { name: SceneryKey })[];
  tiles: Record<ActivityName, TileFrame>;
}

export const TREE_LAYOUT: HomeLayout = {
  size: { width: 390, height: 656 },
  labelBox: { width: 168, lineCount: 1 },
  backdrop: [{ name: 'home-tree', x: 195, y: 420, width: 520 }],
  tiles: {
    encyclopedia: { x: 195, y: 142, width: 310 },
    flashcards: { x: 98, y: 370, width: 172 },
    quiz: { x: 292, y: 370, width: 172 },
    silhouetteQuiz: { x: 98, y: 558, width: 172 },
    collection: { x: 292, y: 558, width: 164 },
  },
};

/** For a phone in landscape. */
export const ROW_LAYOUT: HomeLayout = {
  size: { width: 900, height: 250 },
  labelBox: { width: 140, lineCount: 2 },
  backdrop: [{ name: 'branch', x: 450, y: 190, width: 940 }],
  tiles: {
    encyclopedia: { x: 124, y: 112, width: 236 },
    flashcards: { x: 326, y: 124, width: 160 },
    quiz: { x: 488, y: 124, width: 160 },
    silhouetteQuiz: { x: 650, y: 124, width: 160 },
    collection: { x: 814, y: 126, width: 156 },
  },
};

/** For a tablet in landscape. */
export const SHELF_LAYOUT: HomeLayout = {
  size: { width: 820, height: 510 },
  labelBox: { width: 170, lineCount: 1 },
  backdrop: [
    { name: 'branch', x: 410, y: 242, width: 520 },
    { name: 'branch', x: 410, y: 456, width: 880 },
  ],
  tiles: {
    encyclopedia: { x: 410, y: 146, width: 310 },
    flashcards: { x: 116, y: 392, width: 172 },
    quiz: { x: 312, y: 392, width: 172 },
    silhouetteQuiz: { x: 508, y: 392, width: 172 },
    collection: { x: 704, y: 394, width: 164 },
  },
};
