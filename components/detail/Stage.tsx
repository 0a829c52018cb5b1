import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Species } from '../../store/catalog/catalog';
import { getImageMetadata } from '../../store/catalog/images';
import type { FeedOutcome } from '../../store/progress/createProgress';
import { useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Artboard, fitScale, Layer, SceneryLayer } from '../scenery/Artboard';
import { Scenery } from '../scenery/Scenery';
import { BOTTOM_CLEARANCE, colors, spacing } from '../theme';
import { RoundButton } from '../ui/RoundButton';
import { BEETLE_SIZE, FeedingBeetle } from './FeedingBeetle';

const ART_SIZE = { width: 390, height: 400 };

export interface Feed {
  speciesId: string;
  outcome: FeedOutcome;
  /** Counts feeds in quick succession, from 1, so that each restarts the animation. */
  sequenceNumber: number;
}

interface StageProps {
  species: Species;
  feed: Feed | undefined;
  width: number;
  height: number;
  onMove(offset: 1 | -1): void;
}

/** A beetle seen from the side stands on a stump, and one seen from above climbs a trunk. */
export function Stage({ species, feed, width, height, onMove }: StageProps): ReactNode {
  const { t } = useLocale();
  const { insets, isLandscape } = useViewport();
  const isSideView = getImageMetadata(species.id).view === 'side';
  const gladeName = isLandscape ? 'scene-glade-wide' : 'scene-glade';
  const paddingTop = insets.top + spacing.xl;
  const scale = fitScale(ART_SIZE, width, height - paddingTop - spacing.md);
  const arrowInsets = isLandscape
    ? { bottom: insets.bottom + BOTTOM_CLEARANCE, start: insets.side + spacing.lg, end: spacing.xl }
    : undefined;

  return (
    <View style={[styles.stage, { width, height, paddingTop }]}>
      <Scenery name={isSideView ? gladeName : 'scene-trunk'} style={StyleSheet.absoluteFill} />
      <Artboard size={ART_SIZE} scale={scale}>
        {isSideView && <SceneryLayer name="stump" x={195} y={296} width={400} />}
        <Layer x={195} y={isSideView ? 172 : 200} width={BEETLE_SIZE}>
          <FeedingBeetle key={species.id} species={species} feed={feed} scale={scale} />
        </Layer>
      </Artboard>
      {!isLandscape && <Scenery name="paper-edge" style={styles.edge} />}
      <View style={[styles.arrows, arrowInsets]}>
        <RoundButton label={t('common.previous')} icon="previous" onPress={() => onMove(-1)} />
        <RoundButton label={t('common.next')} icon="next" onPress={() => onMove(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surface.meadow },
  edge: { position: 'absolute', bottom: -1, start: 0, end: 0, height: 32 },
  arrows: {
    position: 'absolute',
    bottom: spacing.lg,
    start: spacing.md,
    end: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
