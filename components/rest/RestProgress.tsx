import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { useClockValue } from '../hooks/useClockValue';
import { Artboard, Layer, SceneryLayer, type Point } from '../scenery/Artboard';
import { Scenery } from '../scenery/Scenery';
import { colors, radii } from '../theme';
import { Text } from '../ui/Text';

const SIZE = { width: 358, height: 130 };
const DOT_FRACTIONS = Array.from({ length: 9 }, (_, index) => (index + 1) / 10);

/** A firefly that crosses from the moon to the sun, a step each minute, as the Rest passes. */
export function RestProgress({ width }: { width: number }): ReactNode {
  const { services, timer } = useAppStore();
  const { t, isRtl } = useLocale();
  const totalMinutes = useStore(timer.table, ({ rest }) => (rest?.durationMs ?? 60_000) / 60_000);
  const remainingMinutes = useClockValue(
    useCallback(() => {
      const remainingMs = (timer.table.getState().rest?.endsAt ?? 0) - services.clock.getWallTime();
      return Math.max(1, Math.min(totalMinutes, Math.ceil(remainingMs / 60_000)));
    }, [services, timer, totalMinutes]),
  );
  const fraction = 0.14 + 0.74 * (1 - remainingMinutes / totalMinutes);
  const scale = width / SIZE.width;

  function getArcPoint(position: number): Point {
    const x = 30 + 298 * position;
    return { x: isRtl ? SIZE.width - x : x, y: 98 - 56 * Math.sin(Math.PI * position) };
  }

  return (
    <Artboard size={SIZE} scale={scale}>
      {DOT_FRACTIONS.map((position) => (
        <Layer key={position} {...getArcPoint(position)} width={10}>
          <View
            style={[styles.disc, { backgroundColor: position < fraction ? colors.text.highlight : colors.night.dot }]}
          />
        </Layer>
      ))}
      <SceneryLayer name="moon" {...getArcPoint(0)} width={46} />
      <SceneryLayer name="sun" {...getArcPoint(1)} width={58} />
      <Layer {...getArcPoint(fraction)} width={68}>
        <View style={[styles.disc, { backgroundColor: colors.night.glow }]} />
        <Scenery name="firefly" width={60 * scale} style={isRtl && styles.mirrored} />
      </Layer>
      <Layer x={179} y={106} width={170} height={44}>
        <Text variant="title" size={24} isCentered color={colors.night.title}>
          {t('units.minutes', { value: remainingMinutes })}
        </Text>
      </Layer>
    </Artboard>
  );
}

const styles = StyleSheet.create({
  disc: { ...StyleSheet.absoluteFill, borderRadius: radii.round },
  mirrored: { transform: [{ scaleX: -1 }] },
});
