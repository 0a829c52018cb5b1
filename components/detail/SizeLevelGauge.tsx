import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { calculateLevelFraction, calculateSizeLevel, MAX_SIZE_LEVEL } from '../../store/progress/progressRules';
import { BeetleImage } from '../beetle/BeetleImage';
import { useBeetleProgress, useIsReducedMotion, useLocale } from '../hooks/useAppStore';
import { Scenery } from '../scenery/Scenery';
import { colors, controlTones, radii } from '../theme';
import { Deferred } from '../ui/Deferred';
import { Keyframes } from '../ui/Keyframes';
import { Text } from '../ui/Text';

const LABEL_WIDTH = 76;
const FILL_TRANSITION = { transitionProperty: 'width', transitionDuration: 600 } as const;
/** Diameters and the gap before each disc, in design units. */
const DISC_SIZES = [34, 39, 45, 51, 57];
const GAP = 14;
const DISC_STARTS = DISC_SIZES.map((_, index) =>
  DISC_SIZES.slice(0, index).reduce((start, size) => start + size + GAP, GAP),
);
const TRACK_LENGTH = DISC_SIZES.reduce((length, size) => length + size + GAP, 0);

/** The track fills the gap before the next disc by a third with each feed. */
function getFilledLength(level: number, levelFraction: number): number {
  if (level === MAX_SIZE_LEVEL) return DISC_STARTS[level - 1] + GAP;
  return DISC_STARTS[level] - GAP + GAP * levelFraction;
}

export function SizeLevelGauge({ speciesId, width }: { speciesId: string; width: number }): ReactNode {
  const { t } = useLocale();
  const feedCount = useBeetleProgress(speciesId, (progress) => progress.feedCount);
  const level = calculateSizeLevel(feedCount);
  const levelFraction = calculateLevelFraction(feedCount);
  const isReducedMotion = useIsReducedMotion();
  const scale = (width - LABEL_WIDTH) / TRACK_LENGTH;
  const filledWidth = getFilledLength(level, levelFraction) * scale;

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
        <Animated.View style={[styles.track, { width: filledWidth }, !isReducedMotion && FILL_TRANSITION]} />
        <Deferred>
          {DISC_SIZES.map((size, index) => (
            <LevelDisc
              key={size}
              speciesId={speciesId}
              size={size}
              scale={scale}
              isReached={index < level}
              hasStar={index === level - 1}
              filledFraction={index === level ? levelFraction : 0}
            />
          ))}
        </Deferred>
      </View>
    </View>
  );
}

interface LevelDiscProps {
  speciesId: string;
  size: number;
  scale: number;
  isReached: boolean;
  hasStar: boolean;
  filledFraction: number;
}

const LevelDisc = memo(function LevelDisc({
  speciesId,
  size,
  scale,
  isReached,
  hasStar,
  filledFraction,
}: LevelDiscProps): ReactNode {
  return (
    <View
      style={[
        styles.disc,
        isReached && styles.reachedDisc,
        { width: size * scale, height: size * scale, marginStart: GAP * scale },
      ]}
    >
      {filledFraction > 0 && (
        <View style={styles.partialDisc}>
          <View style={[styles.fill, { height: `${100 * filledFraction}%` }]} />
        </View>
      )}
      <BeetleImage
        speciesId={speciesId}
        variant={isReached ? 'thumbnail' : 'silhouette'}
        size={size * scale * 0.74}
        style={!isReached && styles.unreached}
      />
      {hasStar && (
        <Keyframes durationMs={600} opacity={[0, 1, 1]} scale={[0, 1.4, 1]} style={styles.star}>
          <Scenery name="mastered" width={22} />
        </Keyframes>
      )}
    </View>
  );
});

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
