import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsReducedMotion } from '../hooks/useAppStore';

/** Values at equal intervals from the start of the animation to its end. */
type Frames = readonly number[];

interface KeyframesProps extends PropsWithChildren {
  durationMs: number;
  delayMs?: number;
  isLooping?: boolean;
  /** The animation restarts when this changes, and waits at its first frame while this is 0 or `false`. */
  playKey?: number | boolean | string;
  opacity?: Frames;
  scale?: Frames;
  translateX?: Frames;
  translateY?: Frames;
  /** In degrees. */
  rotate?: Frames;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function sampleFrames(frames: Frames, progress: number): number {
  'worklet';
  const position = progress * (frames.length - 1);
  const start = frames[Math.floor(position)];
  return start + (frames[Math.ceil(position)] - start) * (position % 1);
}

/** Animates its children on the UI thread. With reduced motion only the opacity animates, and nothing loops. */
export function Keyframes(props: KeyframesProps): ReactNode {
  const { durationMs, delayMs = 0, isLooping, playKey = true, style, testID, children } = props;
  const { opacity = [1], scale = [1], translateX = [0], translateY = [0], rotate = [0] } = props;
  const isReducedMotion = useIsReducedMotion();
  const progress = useSharedValue(0);
  const isPlaying = Boolean(playKey) && !(isLooping && isReducedMotion);

  useEffect(() => {
    progress.set(0);
    if (!isPlaying) return;
    // The system setting is applied below, where it leaves fades running.
    const timing = withTiming(1, {
      duration: durationMs,
      easing: Easing.inOut(Easing.quad),
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(withDelay(delayMs, isLooping ? withRepeat(timing, -1) : timing, ReduceMotion.Never));
    return () => cancelAnimation(progress);
  }, [progress, playKey, isPlaying, isLooping, durationMs, delayMs]);

  const animatedStyle = useAnimatedStyle(() => {
    const motionProgress = isReducedMotion ? Number(isPlaying) : progress.get();
    return {
      opacity: sampleFrames(opacity, progress.get()),
      transform: [
        { translateX: sampleFrames(translateX, motionProgress) },
        { translateY: sampleFrames(translateY, motionProgress) },
        { rotate: `${sampleFrames(rotate, motionProgress)}deg` },
        { scale: sampleFrames(scale, motionProgress) },
      ],
    };
  });

  return (
    <Animated.View style={[style, animatedStyle]} testID={testID}>
      {children}
    </Animated.View>
  );
}
