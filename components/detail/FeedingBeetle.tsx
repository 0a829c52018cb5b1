import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import type { Species } from '../../store/catalog/catalog';
import { getImageMetadata } from '../../store/catalog/images';
import { calculateSizeLevel, MAX_SIZE_LEVEL } from '../../store/progress/progressRules';
import { BeetleImage } from '../beetle/BeetleImage';
import { useBeetleProgress, useIsReducedMotion } from '../hooks/useAppStore';
import { Artboard, Layer } from '../scenery/Artboard';
import { Confetti } from '../scenery/Confetti';
import { Scenery } from '../scenery/Scenery';
import { Keyframes } from '../ui/Keyframes';
import type { Feed } from './Stage';

/** At the highest Size Level, in design units. */
export const BEETLE_SIZE = 380;
const GROWTH_PER_LEVEL = 18;
const FEED_DURATION_MS = 900;
const GROWTH_TRANSITION = { transitionProperty: 'transform', transitionDuration: 600 } as const;

interface FeedingBeetleProps {
  species: Species;
  feed: Feed | undefined;
  scale: number;
}

/** The beetle at its Size Level. On each feed its food arcs up to it, it nods twice, and hearts rise. */
export function FeedingBeetle({ species, feed, scale }: FeedingBeetleProps): ReactNode {
  const sizeLevel = useBeetleProgress(species.id, ({ feedCount }) => calculateSizeLevel(feedCount));
  const growth = 1 - ((MAX_SIZE_LEVEL - sizeLevel) * GROWTH_PER_LEVEL) / BEETLE_SIZE;
  const isReducedMotion = useIsReducedMotion();
  // Successive feeds nod in opposite directions, which restarts the animation.
  const nodAngle = feed && feed.sequenceNumber % 2 === 0 ? 3 : -3;
  return (
    <Animated.View
      testID="growing-beetle"
      style={[{ transform: [{ scale: growth }] }, !isReducedMotion && GROWTH_TRANSITION]}
    >
      <Artboard size={{ width: BEETLE_SIZE, height: BEETLE_SIZE }} scale={scale}>
        <Keyframes durationMs={3200} isLooping scale={[1, 1.015, 1]}>
          <Keyframes
            durationMs={FEED_DURATION_MS}
            isPlaying={feed !== undefined}
            rotate={[0, 0, nodAngle, 0, nodAngle, 0]}
          >
            <BeetleImage speciesId={species.id} variant="large" size={BEETLE_SIZE * scale} />
          </Keyframes>
        </Keyframes>
        {feed && (
          <FeedEffects
            key={feed.sequenceNumber}
            species={species}
            isCelebration={feed.outcome !== 'fed'}
            scale={scale}
          />
        )}
      </Artboard>
    </Animated.View>
  );
}

function FeedEffects({
  species,
  isCelebration,
  scale,
}: {
  species: Species;
  isCelebration: boolean;
  scale: number;
}): ReactNode {
  const { head, tail } = getImageMetadata(species.id).bodyAxis;
  const mouth = { x: (head.x * 0.85 + tail.x * 0.15) * BEETLE_SIZE, y: (head.y * 0.85 + tail.y * 0.15) * BEETLE_SIZE };
  const startX = (BEETLE_SIZE / 2 - mouth.x) * scale;
  const startY = (BEETLE_SIZE * 1.1 - mouth.y) * scale;
  return (
    <>
      <Layer {...mouth} width={80}>
        <Keyframes
          durationMs={FEED_DURATION_MS}
          easing="linear"
          opacity={[0, 1, 1, 1, 1, 0]}
          translateX={[startX, startX * 0.6, 0, 0, 0, 0]}
          translateY={[startY, startY * 0.1, 0, 0, 0, 0]}
          scale={[1, 1.2, 1, 1, 0.7, 0.7]}
        >
          <Scenery name={`food-${species.foodType}`} width={80 * scale} />
        </Keyframes>
      </Layer>
      <Layer x={286} y={90} width={120}>
        <Keyframes durationMs={FEED_DURATION_MS} delayMs={400} opacity={[0, 1, 1, 0]} translateY={[20, -24]}>
          <Scenery name="hearts" width={120 * scale} />
        </Keyframes>
      </Layer>
      {isCelebration && <Confetti width={BEETLE_SIZE * scale} />}
    </>
  );
}
