import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { FlashcardState } from '../../store/flashcards/createFlashcardSession';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Scenery } from '../scenery/Scenery';
import { colors, radii } from '../theme';
import { Direction } from '../ui/Direction';
import { IdleCue } from '../ui/IdleCue';
import { Keyframes } from '../ui/Keyframes';
import { SpringTarget } from '../ui/SpringTarget';
import { CARD_SIZE, CardFaces } from './CardFaces';

const MIN_SWIPE_DISTANCE = 48;
const CARD_DROP_DISTANCE = 6;

interface HangingCardProps {
  card: FlashcardState;
  scale: number;
  onFlip(): void;
  onMove(offset: 1 | -1): void;
}

/** The current card, pegged to a line in front of the deck. A tap flips it and a swipe replaces it. */
export function HangingCard({
  card: { species, offset, isFlipped, isAutoRunning },
  scale,
  onFlip,
  onMove,
}: HangingCardProps): ReactNode {
  const { input } = useAppStore();
  const { t, isRtl, getSpeciesText } = useLocale();
  const viewport = useViewport();
  const size = { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale };
  /** The sign of x on the side from which the next card arrives. */
  const nextSide = isRtl ? -1 : 1;
  const dragX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragX.get() }, { rotate: `${dragX.get() / -40}deg` }],
  }));

  function finishSwipe(distance: number): void {
    // The finger lifts over the card, which must not count as a tap.
    input.ignoreTapsBriefly();
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) onMove(distance * nextSide < 0 ? 1 : -1);
  }

  const swipe = Gesture.Pan()
    .withTestId('flashcard-swipe')
    .activeOffsetX([-16, 16])
    .onUpdate(({ translationX }) => dragX.set(translationX))
    .onEnd(({ translationX }) => {
      dragX.set(Math.abs(translationX) >= MIN_SWIPE_DISTANCE ? 0 : withSpring(0));
      scheduleOnRN(finishSwipe, translationX);
    });

  return (
    <Direction style={[styles.area, size]}>
      <Scenery
        name="card-line"
        style={[
          styles.decoration,
          { width: viewport.width * (viewport.isLandscape ? 1.3 : 1), height: 90 * scale, top: -58 * scale },
        ]}
      />
      <View style={[styles.deckCard, { backgroundColor: colors.surface.sleeve, transform: [{ rotate: '3.5deg' }] }]} />
      <View
        style={[styles.deckCard, { backgroundColor: colors.surface.cardStack, transform: [{ rotate: '-3deg' }] }]}
      />
      <GestureDetector gesture={swipe}>
        <Animated.View style={dragStyle}>
          <Keyframes
            key={species.id}
            durationMs={320}
            opacity={[0, 1, 1]}
            translateX={[offset * nextSide * size.width * 0.6, 0]}
            style={styles.area}
          >
            <SpringTarget
              label={t('flashcards.flip')}
              aria-valuetext={getSpeciesText(species.id, 'name')}
              dropDistance={CARD_DROP_DISTANCE}
              contentStyle={size}
              onPress={onFlip}
            >
              <CardFaces speciesId={species.id} isFlipped={isFlipped} scale={scale} />
              {!isFlipped && !isAutoRunning && <IdleCue />}
            </SpringTarget>
            <Scenery name="peg" width={26 * scale} style={[styles.decoration, { top: -32 * scale }]} />
          </Keyframes>
        </Animated.View>
      </GestureDetector>
    </Direction>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center' },
  decoration: { position: 'absolute', pointerEvents: 'none' },
  deckCard: { ...StyleSheet.absoluteFill, borderRadius: radii.flashcard },
});
