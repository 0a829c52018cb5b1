import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Species } from '../../store/catalog/catalog';
import { feedBeetle } from '../../store/progress/feedBeetle';
import { useAppStore } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Scenery } from '../scenery/Scenery';
import { colors, HEADER_HEIGHT, spacing } from '../theme';
import { ActionPanel } from './ActionPanel';
import { DetailHeader } from './DetailHeader';
import { DetailSections } from './DetailSections';
import { Stage, type Feed } from './Stage';

/** The action panel, and enough of the next section to show that the screen scrolls. */
const PANEL_HEIGHT = 300;
const FEED_EFFECTS_MS = 1600;
const MIN_STAGE_HEIGHT = 270;
const MIN_COLUMN_WIDTH = 320;

interface BeetleDetailProps {
  species: Species;
  onMove(offset: 1 | -1): void;
}

/** In portrait the stage scrolls with the rest. In landscape it is fixed beside the scrolling column. */
export function BeetleDetail({ species, onMove }: BeetleDetailProps): ReactNode {
  const app = useAppStore();
  const { width, height, insets, isLandscape } = useViewport();
  const [lastFeed, setLastFeed] = useState<Feed>();
  const [isStageHidden, setStageHidden] = useState(false);
  // The sections are below the fold, so the stage does not wait for them.
  const sectionsSpecies = useDeferredValue<Species | null>(species, null);

  const columnWidth = isLandscape ? Math.max(MIN_COLUMN_WIDTH, width * 0.4) + insets.side : width;
  const stageWidth = isLandscape ? width - columnWidth : width;
  const stageHeight = isLandscape ? height : Math.max(MIN_STAGE_HEIGHT, height - insets.bottom - PANEL_HEIGHT);
  const endInset = isLandscape ? insets.side : 0;
  const feed = lastFeed?.speciesId === species.id ? lastFeed : undefined;

  // A finished feed is forgotten, or a rotation would remount the stage and replay it.
  useEffect(() => {
    if (!lastFeed) return;
    const timeout = setTimeout(() => setLastFeed(undefined), FEED_EFFECTS_MS);
    return () => clearTimeout(timeout);
  }, [lastFeed]);

  function handleMove(offset: 1 | -1): void {
    setLastFeed(undefined);
    onMove(offset);
  }

  function handleFeed(): void {
    const outcome = feedBeetle(app, species.id);
    if (outcome === 'full') return;
    setLastFeed((previous) => ({
      speciesId: species.id,
      outcome,
      sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
    }));
  }

  const stage = <Stage species={species} feed={feed} width={stageWidth} height={stageHeight} onMove={handleMove} />;

  return (
    <View style={styles.screen}>
      <DetailHeader
        species={species}
        width={isLandscape ? stageWidth + insets.side : width}
        showsName={isStageHidden && !isLandscape}
      />
      {isLandscape && stage}
      <ScrollView
        testID="detail-scroll"
        bounces={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setStageHidden(nativeEvent.contentOffset.y > stageHeight - insets.top - 2 * HEADER_HEIGHT)
        }
        contentContainerStyle={isLandscape && { paddingTop: insets.top + spacing.sm }}
      >
        {!isLandscape && stage}
        <ActionPanel species={species} width={columnWidth - endInset} onFeed={handleFeed} />
        {sectionsSpecies && <DetailSections species={sectionsSpecies} width={columnWidth - endInset} />}
      </ScrollView>
      {isLandscape && <Scenery name="tablet-divider" style={[styles.divider, { start: stageWidth - 30 }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface.paper },
  divider: { position: 'absolute', top: 0, bottom: 0, width: 48, pointerEvents: 'none' },
});
