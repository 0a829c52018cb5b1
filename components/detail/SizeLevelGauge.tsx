import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { calculateSizeLevel, FEEDS_PER_LEVEL, MAX_SIZE_LEVEL } from '../../store/progress/progressRules';
import { BeetleImage } from '../beetle/BeetleImage';
import { useBeetleProgress, useLocale } from '../hooks/useAppStore';
import { Scenery } from '../scenery/Scenery';
import { colors, controlTones, radii } from '../theme';
import { Deferred } from '../ui/Deferred';
import { Keyframes } from '../ui/Keyframes';
import { Text } from '../ui/Text';

const LABEL_WIDTH = 76;
/** Diameters and the gap before each disc, in design units. */
const DISC_SIZES = [34, 39, 45, 51, 57];
const GAP = 14;
const DISC_STARTS = DISC_SIZES.map((_, index) =>
  DISC_SIZES.slice(0, index).reduce((start, size) => start + size + GAP, GAP),
);
const TRACK_LENGTH = DISC_SIZES.reduce((length, size) => length + size + GAP, 0);

/** The track fills the gap before the next disc by a third with each feed. */
function getFilledLength(feedCount: number): number {
  const level = calculateSizeLevel(feedCount);
  if (level === MAX_SIZE_LEVEL) return DISC_STARTS[level - 1] + GAP;
  return DISC_STARTS[level] - GAP + (GAP * (feedCount % FEEDS_PER_LEVEL)) / FEEDS_PER_LEVEL;
}

export function SizeLevelGauge({ speciesId, width }: { speciesId: string; width: number }): ReactNode {
  const { t } = useLocale();
  const feedCount = useBeetleProgress(speciesId, (progress) => progress.feedCount);
  const level = calculateSizeLevel(feedCount);
  const scale = (width - LABEL_WIDTH) / TRACK_LENGTH;
  const filledWidth = getFilledLength(feedCount) * scale;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(filledWidth, { duration: 600 }) }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('detail.sizeLevelValue', { level, maxLevel: MAX_SIZE_LEVEL })}
      style={[styles.gauge, { width }]}
    >
      <View style={styles.label}>
        <Text variant="title" isCentered>
          {String(level)}
        </Text>
        <Text
          variant="label"
          size={15}
          isCentered
          color={colors.text.secondary}
          fit={{ width: LABEL_WIDTH, lineCount: 2 }}
        >
          {t('detail.sizeLevel')}
        </Text>
      </View>
      <View style={[styles.discs, { height: Math.max(...DISC_SIZES) * scale }]}>
        <View style={[styles.track, styles.emptyTrack]} />
        <Animated.View style={[styles.track, fillStyle]} />
        <Deferred>
          {DISC_SIZES.map((size, index) => (
            <View
              key={size}
              style={[
                styles.disc,
                index < level && styles.reachedDisc,
                { width: size * scale, height: size * scale, marginStart: GAP * scale },
              ]}
            >
              {index === level && (
                <View style={styles.partialDisc}>
                  <View
                    style={[styles.fill, { height: `${(100 * (feedCount % FEEDS_PER_LEVEL)) / FEEDS_PER_LEVEL}%` }]}
                  />
                </View>
              )}
              <BeetleImage
                speciesId={speciesId}
                variant={index < level ? 'thumbnail' : 'silhouette'}
                size={size * scale * 0.74}
                style={index >= level && styles.unreached}
              />
              {index === level - 1 && (
                <Keyframes durationMs={600} opacity={[0, 1, 1]} scale={[0, 1.4, 1]} style={styles.star}>
                  <Scenery name="mastered" width={22} />
                </Keyframes>
              )}
            </View>
          ))}
        </Deferred>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', alignItems: 'center' },
  label: { width: LABEL_WIDTH, alignItems: 'center' },
  discs: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  track: {
    position: 'absolute',
    start: 0,
    top: '50%',
    marginTop: -6,
    height: 12,
    borderRadius: 4,
    backgroundColor: controlTones.primary.background,
  },
  emptyTrack: { end: GAP, backgroundColor: colors.surface.sand },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface.sand,
  },
  reachedDisc: { borderWidth: 3, borderColor: controlTones.primary.background, backgroundColor: colors.surface.size },
  partialDisc: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  fill: { backgroundColor: colors.surface.grass },
  unreached: { opacity: 0.36 },
  star: { position: 'absolute', top: -12, end: -10 },
});
