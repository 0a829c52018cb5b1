import type { NativeStackNavigationOptions } from 'expo-router';
import { useIsReducedMotion } from './useAppStore';

export function useStackOptions(): NativeStackNavigationOptions {
  const isReducedMotion = useIsReducedMotion();
  return {
    headerShown: false,
    // A child's hand rests on the edge of the screen.
    gestureEnabled: false,
    animation: isReducedMotion ? 'fade' : 'fade_from_bottom',
    animationDuration: isReducedMotion ? 150 : 280,
  };
}
