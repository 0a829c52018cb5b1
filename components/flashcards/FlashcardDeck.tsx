import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { FlashcardSession } from '../../store/flashcards/createFlashcardSession';
import { useLockedHint } from '../beetle/useLockedHint';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { fitScale } from '../scenery/Artboard';
import { colors, spacing, targets } from '../theme';
import { ChildScreen } from '../ui/ChildScreen';
import { HomeButton } from '../ui/HomeButton';
import { IdleCue } from '../ui/IdleCue';
import { RoundButton } from '../ui/RoundButton';
import { SpeakerButton } from '../ui/SpeakerButton';
import { TapTarget } from '../ui/TapTarget';
import { AutoButton } from './AutoButton';
import { CARD_SIZE } from './CardFaces';
import { HangingCard } from './HangingCard';

const CONTROLS_HEIGHT = 132;
/** In landscape the card rises into the empty middle of the header. */
const LANDSCAPE_RISE = 48;

export function FlashcardDeck({ session }: { session: FlashcardSession }): ReactNode {
  const { input } = useAppStore();
  const { t } = useLocale();
  const { contentWidth, contentHeight, isLandscape } = useViewport();
  const { lockedHint, showLockedHint } = useLockedHint();
  const card = useStore(session.state);
  const { species, isFlipped, isAutoRunning } = card;
  const scale = isLandscape
    ? fitScale(CARD_SIZE, contentWidth - 3.6 * targets.primary, contentHeight + LANDSCAPE_RISE - spacing.lg)
    : fitScale(CARD_SIZE, contentWidth - 56, contentHeight - CONTROLS_HEIGHT - spacing.xl);

  function startAuto(): void {
    session.startAuto();
    input.ignoreTapsBriefly();
  }

  function stopAuto(): void {
    session.stopAuto();
    input.ignoreTapsBriefly();
  }

  const hangingCard = <HangingCard card={card} scale={scale} onFlip={session.flipCard} onMove={session.moveCard} />;
  const previousButton = (
    <RoundButton
      label={t('common.previous')}
      icon="previous"
      size={targets.primary}
      onPress={() => session.moveCard(-1)}
    />
  );
  const nextButton = (
    <RoundButton label={t('common.next')} icon="next" size={targets.primary} onPress={() => session.moveCard(1)}>
      {isFlipped && !isAutoRunning && <IdleCue />}
    </RoundButton>
  );
  const autoButton = (
    <AutoButton isRunning={isAutoRunning} cardKey={species.id} onStart={startAuto} onLockedPress={showLockedHint} />
  );

  return (
    <>
      <View aria-hidden={isAutoRunning} style={[styles.screen, isAutoRunning && styles.inert]}>
        <ChildScreen
          scene="morning"
          header={
            <>
              <HomeButton />
              <SpeakerButton clipKey={`names/${species.id}`} />
            </>
          }
        >
          {isLandscape ? (
            <>
              {previousButton}
              <View style={styles.raised}>{hangingCard}</View>
              {nextButton}
              {autoButton}
            </>
          ) : (
            <>
              {hangingCard}
              <View style={styles.controls}>
                {previousButton}
                {autoButton}
                {nextButton}
              </View>
            </>
          )}
        </ChildScreen>
      </View>
      {/* While Auto runs, the whole screen is its Stop button. */}
      {isAutoRunning && (
        <TapTarget
          label={t('flashcards.stop')}
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.dimmed]}
          onPress={stopAuto}
        />
      )}
      {lockedHint}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  inert: { pointerEvents: 'none' },
  dimmed: { backgroundColor: colors.scrim, opacity: 0.2 },
  raised: { marginTop: -LANDSCAPE_RISE, zIndex: -1 },
  controls: { width: '100%', maxWidth: 520, flexDirection: 'row', justifyContent: 'space-evenly' },
});
