import { StyleSheet } from 'react-native';

/** The style that `element` shows as its keyframe animations start. */
export function getAnimationStartStyle(element) {
  const { animationName = [], ...style } = StyleSheet.flatten(element.props.style);
  return Object.assign(style, ...animationName.map((keyframes) => keyframes['0%']));
}
