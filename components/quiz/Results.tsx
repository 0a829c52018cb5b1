import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAR_COUNTS, type QuizMode, type StarCount } from '../../store/quiz/quizRules';
import { FEATURED } from '../beetle/featuredSpecies';
import { useAppStore, useLocale } from '../hooks/useAppStore';
import { useNavigator } from '../hooks/useNavigator';
import { useScreenFocus } from '../hooks/useScreenFocus';
import { useViewport } from '../hooks/useViewport';
import { Artboard, BeetleLayer, fitScale, Layer, SceneryLayer } from '../scenery/Artboard';
import { Confetti } from '../scenery/Confetti';
import { Scenery } from '../scenery/Scenery';
import { colors, spacing, targets } from '../theme';
import { Captioned } from '../ui/Captioned';
import { ChildScreen } from '../ui/ChildScreen';
import { HomeButton } from '../ui/HomeButton';
import { IdleCue } from '../ui/IdleCue';
import { Keyframes } from '../ui/Keyframes';
import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';

const STARS_SIZE = { width: 340, height: 210 };
const STUMP_SIZE = { width: 340, height: 290 };
const STAR_FRAMES = [
  { x: 58, y: 88, width: 100 },
  { x: 170, y: 66, width: 132 },
  { x: 282, y: 88, width: 100 },
];
const MAX_COLUMN_WIDTH = 500;
const BUTTONS_HEIGHT = 150;
/** The header is empty, so the content rises into it. */
const RISE = 40;

export function Results({ mode, starCount }: { mode: QuizMode; starCount: StarCount }): ReactNode {
  const { audio } = useAppStore();
  const { t } = useLocale();
  const navigator = useNavigator();
  const { contentWidth, contentHeight, isLandscape } = useViewport();
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, (isLandscape ? contentWidth / 2 : contentWidth) - spacing.lg);
  const artHeight = contentHeight + RISE - BUTTONS_HEIGHT;
  const starsScale = fitScale(STARS_SIZE, columnWidth, isLandscape ? artHeight : artHeight * 0.4);
  const stumpScale = fitScale(STUMP_SIZE, columnWidth, isLandscape ? contentHeight : artHeight * 0.56);

  const handlers = useMemo(
    () => ({
      resume() {
        audio.playEffect('celebration');
        audio.speak([`phrases/results${starCount}`]);
      },
    }),
    [audio, starCount],
  );
  useScreenFocus(handlers);

  const stump = (
    <Artboard size={STUMP_SIZE} scale={stumpScale}>
      <SceneryLayer name="stump" x={170} y={180} width={340} />
      <BeetleLayer speciesId={FEATURED.rhinoceros} variant="large" x={168} y={92} width={250} />
    </Artboard>
  );

  return (
    <ChildScreen scene="results">
      {isLandscape && stump}
      <View style={styles.column}>
        <Stars starCount={starCount} scale={starsScale} />
        {!isLandscape && stump}
        <View style={styles.buttons}>
          <Captioned caption={t('common.home')} width={140} hasBacking>
            <HomeButton size={targets.primary} />
          </Captioned>
          <Captioned caption={t('results.playAgain')} width={140} hasBacking>
            <RoundButton
              label={t('results.playAgain')}
              icon="replay"
              tone="primary"
              size={targets.primary}
              onPress={() => navigator.replace(`/quiz/${mode}`)}
            >
              <IdleCue />
            </RoundButton>
          </Captioned>
        </View>
      </View>
      <Confetti width={columnWidth} />
    </ChildScreen>
  );
}

function Stars({ starCount, scale }: { starCount: StarCount; scale: number }): ReactNode {
  const { t, isRtl } = useLocale();
  return (
    <Artboard size={STARS_SIZE} scale={scale}>
      <View
        accessible
        role="img"
        aria-label={t('results.stars', { starCount, maxStarCount: STAR_COUNTS.length })}
        style={styles.stars}
      >
        {STAR_FRAMES.map(({ x, y, width }, index) => (
          <Layer key={x} x={isRtl ? STARS_SIZE.width - x : x} y={y} width={width}>
            <Keyframes durationMs={400} delayMs={index * 250} opacity={[0, 1, 1]} scale={[0.3, 1.15, 1]}>
              <Scenery name={index < starCount ? 'star-earned' : 'star-empty'} width={width * scale} />
            </Keyframes>
          </Layer>
        ))}
      </View>
      <Layer x={170} y={176} width={340} height={68}>
        <Text
          variant="display"
          size={44 * scale}
          isHeading
          isCentered
          color={colors.surface.canopy}
          fit={{ width: 330 * scale, lineCount: 1 }}
        >
          {t(`results.title${starCount}`)}
        </Text>
      </Layer>
    </Artboard>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    maxWidth: '100%',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginTop: -RISE,
  },
  stars: { height: '66%' },
  buttons: { flexDirection: 'row' },
});
