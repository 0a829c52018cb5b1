import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsReducedMotion } from '../hooks/useAppStore';
import { Keyframes } from '../ui/Keyframes';
import { Scenery } from './Scenery';

/** Leaves and sparkles that fall once over their parent. */
export function Confetti({ width }: { width: number }): ReactNode {
  if (useIsReducedMotion()) return null;
  return (
    <Keyframes durationMs={1400} opacity={[0, 1, 1, 1, 0]} translateY={[-40, 40]} style={styles.area}>
      <Scenery name="confetti" width={width} />
    </Keyframes>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
