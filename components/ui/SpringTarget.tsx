import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { cubicBezier, type CSSTransitionProperties } from 'react-native-reanimated';
import { useIsReducedMotion } from '../hooks/useAppStore';
import { TapTarget, type TapTargetProps } from './TapTarget';

const PRESSED_SCALE = 0.95;
const PRESS_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 70,
  transitionTimingFunction: 'ease-out',
};
/** Overshoots by a fifth, as a spring does. */
const RELEASE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 450,
  transitionTimingFunction: cubicBezier(0.4, 1.8, 0.5, 1),
};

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
  const [isPressed, setPressed] = useState(false);
  const transform = dropDistance
    ? [{ translateY: isPressed ? dropDistance : 0 }]
    : [{ scale: isPressed ? PRESSED_SCALE : 1 }];
  const transition = isPressed ? PRESS_TRANSITION : RELEASE_TRANSITION;
  return (
    <TapTarget {...props} onPressIn={() => setPressed(true)} onPressOut={() => setPressed(false)}>
      {underlay}
      <Animated.View style={[contentStyle, { transform }, !isReducedMotion && transition]}>{children}</Animated.View>
    </TapTarget>
  );
}
