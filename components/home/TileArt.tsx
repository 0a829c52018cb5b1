import type { ReactNode } from 'react';
import { FEATURED } from '../beetle/featuredSpecies';
import { useLocale } from '../hooks/useAppStore';
import { Artboard, BeetleLayer, SceneryLayer, type Size } from '../scenery/Artboard';
import type { ActivityName } from './homeLayouts';

const COLLECTION_SPECIES = [FEATURED.rainbowStag, FEATURED.ladybird, FEATURED.longhorn, FEATURED.atlas, FEATURED.jewel];

export function getTileArtSize(activity: ActivityName): Size {
  return activity === 'encyclopedia' ? { width: 320, height: 222 } : { width: 170, height: 140 };
}

export function TileArt({ activity, width }: { activity: ActivityName; width: number }): ReactNode {
  const { isRtl } = useLocale();
  const size = getTileArtSize(activity);
  return (
    <Artboard size={size} scale={width / size.width}>
      {renderLayers(activity, isRtl)}
    </Artboard>
  );
}

function renderLayers(activity: ActivityName, isRtl: boolean): ReactNode {
  const frame = { x: 85, y: 75, width: 170 };
  switch (activity) {
    case 'encyclopedia':
      return (
        <>
          <SceneryLayer name="tile-encyclopedia" x={160} y={164} width={320} />
          <BeetleLayer speciesId={FEATURED.hercules} variant="large" x={152} y={112} width={244} />
        </>
      );
    case 'flashcards':
      return (
        <>
          <SceneryLayer name="tile-flashcards" {...frame} />
          <BeetleLayer speciesId={FEATURED.ladybird} x={84} y={76} width={86} />
        </>
      );
    case 'quiz':
      return (
        <>
          <SceneryLayer name={isRtl ? 'tile-quiz-rtl' : 'tile-quiz'} {...frame} />
          <BeetleLayer speciesId={FEATURED.jewel} x={isRtl ? 108 : 62} y={67} width={90} rotate={-10} />
        </>
      );
    case 'silhouetteQuiz':
      return (
        <>
          <SceneryLayer name="tile-silhouette-quiz" {...frame} />
          <BeetleLayer speciesId={FEATURED.giantStag} variant="silhouette" x={78} y={69} width={96} rotate={12} />
        </>
      );
    case 'collection':
      return (
        <>
          <SceneryLayer name="tile-collection" {...frame} />
          {COLLECTION_SPECIES.map((speciesId, index) => (
            <BeetleLayer
              key={speciesId}
              speciesId={speciesId}
              x={36.5 + (index % 3) * 48.5}
              y={52.5 + Math.floor(index / 3) * 55.5}
              width={43}
            />
          ))}
        </>
      );
  }
}
