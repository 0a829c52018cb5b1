import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { useAppStore } from '../hooks/useAppStore';

/** The browser preview otherwise shows the pressed state 50 ms later than a phone does. */
const PRESS_DELAY_PROPS = Platform.OS === 'web' ? { delayPressIn: 0 } : undefined;

export interface TapTargetProps extends Omit<PressableProps, 'onPress' | 'onLongPress' | 'aria-label'> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
}

/** The base of every control. It has no long-press handler, so a long press counts as a tap. */
export function TapTarget({ label, onPress, role = 'button', ...props }: TapTargetProps): ReactNode {
  const { input, services } = useAppStore();

  function handlePress(): void {
    if (!input.isAcceptingTaps()) return;
    input.restartIdleTimeout();
    services.playHaptic('tap');
    onPress();
  }

  return <Pressable {...PRESS_DELAY_PROPS} {...props} role={role} aria-label={label} onPress={handlePress} />;
}
