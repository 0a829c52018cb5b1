import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAppStore } from '../hooks/useAppStore';
import { Scenery } from '../scenery/Scenery';
import { Direction } from './Direction';
import { Keyframes } from './Keyframes';

const DURATION_MS = 2400;

/**
 * A hand that taps its parent, once, when the child has not touched the screen for a while.
 * Cues on one screen take turns by `order`, so that one hand shows at a time.
 */
export function IdleCue({ order = 0 }: { order?: number }): ReactNode {
  const isIdle = useStore(useAppStore().input.state, (state) => state.isIdle);
  const isFocused = useIsFocused();
  if (!isIdle || !isFocused) return null;
  return (
    <Direction style={styles.area}>
      <Keyframes
        testID="idle-cue"
        durationMs={DURATION_MS}
        delayMs={order * DURATION_MS}
        opacity={[0, 1, 1, 1, 1, 1, 0]}
        translateY={[14, 8, -4, 8, -4, 8, 14]}
        style={styles.hand}
      >
        <Scenery name="pointing-hand" width={60} />
      </Keyframes>
    </Direction>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hand: { position: 'absolute', top: '50%', start: '42%' },
});
