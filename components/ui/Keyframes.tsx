import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsReducedMotion } from '../hooks/useAppStore';

type Frame = Pick<ViewStyle, 'opacity' | 'transform'>;

/** Each track lists its values at equal intervals. Tracks that are used together have the same length. */
interface MotionTracks {
  scale?: readonly number[];
  translateX?: readonly number[];
  translateY?: readonly number[];
  /** In degrees. */
  rotate?: readonly number[];
}

interface KeyframesProps extends PropsWithChildren, MotionTracks {
  /** Values at equal intervals. */
  opacity?: readonly number[];
  durationMs: number;
  delayMs?: number;
  /** Applies from each value to the next. */
  easing?: 'ease-in-out' | 'linear';
  isLooping?: boolean;
  /** While this is `false`, the children stay at the first values. */
  isPlaying?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/**
 * Animates its children on the UI thread, and restarts when the values change.
 * With reduced motion only the opacity animates, and nothing loops.
 */
export function Keyframes({
  opacity = [],
  durationMs,
  delayMs = 0,
  easing = 'ease-in-out',
  isLooping = false,
  isPlaying = true,
  style,
  testID,
  children,
  ...motionTracks
}: KeyframesProps): ReactNode {
  const isReducedMotion = useIsReducedMotion();
  const isAnimated = isPlaying && !(isLooping && isReducedMotion);
  const fadeFrames = opacity.map((value) => ({ opacity: value }));
  const motionFrames = listMotionFrames(motionTracks);
  const animations = (isReducedMotion ? [fadeFrames] : [fadeFrames, motionFrames]).filter(
    (frames) => frames.length > 0,
  );
  const restingIndex = isAnimated ? -1 : 0;

  return (
    <Animated.View
      testID={testID}
      style={[
        style,
        fadeFrames.at(restingIndex),
        motionFrames.at(restingIndex),
        isAnimated &&
          animations.length > 0 && {
            animationName: animations.map(keyByPercentage),
            animationDuration: durationMs,
            animationDelay: delayMs,
            animationTimingFunction: easing,
            animationIterationCount: isLooping ? 'infinite' : 1,
            animationFillMode: 'backwards',
          },
      ]}
    >
      {children}
    </Animated.View>
  );
}

function listMotionFrames({ scale = [], translateX = [], translateY = [], rotate = [] }: MotionTracks): Frame[] {
  const frameCount = Math.max(scale.length, translateX.length, translateY.length, rotate.length);
  return Array.from({ length: frameCount }, (_, index) => ({
    transform: [
      { translateX: translateX[index] ?? 0 },
      { translateY: translateY[index] ?? 0 },
      { rotate: `${rotate[index] ?? 0}deg` },
      { scale: scale[index] ?? 1 },
    ],
  }));
}

function keyByPercentage(frames: readonly Frame[]): Record<string, Frame> {
  return Object.fromEntries(
    frames.map((frame, index) => [`${Math.round((100 * index) / (frames.length - 1))}%`, frame]),
  );
}
