import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useIsReducedMotion } from '../hooks/useAppStore';
import { TapTarget, type TapTargetProps } from './TapTarget';

const PRESSED_SCALE = 0.95;

export interface SpringTargetProps extends Omit<TapTargetProps, 'children'> {
  children: ReactNode;
  /** How far the content moves down when pressed. Without it, the content shrinks. */
  dropDistance?: number;
  /** Drawn behind the content, and does not move. */
  underlay?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A child's control, which yields under the finger and springs back. */
export function SpringTarget({
  dropDistance,
  underlay,
  contentStyle,
  children,
  ...props
}: SpringTargetProps): ReactNode {
  const isReducedMotion = useIsReducedMotion();
  const depth = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      dropDistance ? { translateY: depth.get() * dropDistance } : { scale: 1 - depth.get() * (1 - PRESSED_SCALE) },
    ],
  }));

  return (
    <TapTarget
      {...props}
      onPressIn={() => depth.set(isReducedMotion ? 1 : withTiming(1, { duration: 70 }))}
      onPressOut={() => depth.set(isReducedMotion ? 0 : withSpring(0, { damping: 14, stiffness: 260, mass: 1 }))}
    >
      {underlay}
      <Animated.View style={[contentStyle, animatedStyle]}>{children}</Animated.View>
    </TapTarget>
  );
}
