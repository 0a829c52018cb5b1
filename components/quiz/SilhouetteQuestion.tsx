import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BeetleImage } from '../beetle/BeetleImage';
import { SLICE_ASPECT_RATIO } from '../beetle/WoodSlice';
import { useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { Artboard, BeetleLayer, fitScale, Layer, SceneryLayer } from '../scenery/Artboard';
import { Confetti } from '../scenery/Confetti';
import { colors, radii, spacing, targets } from '../theme';
import { Keyframes } from '../ui/Keyframes';
import { SpeakerButton } from '../ui/SpeakerButton';
import { Text } from '../ui/Text';
import { ChoiceTile, type QuestionProps } from './ChoiceTile';
import { getBubbleHeight, PromptBubble } from './PromptBubble';

/** The leaf without its stalk, which the bubble covers, and its tip, which reaches into the canopy. */
const LEAF_SIZE = { width: 340, height: 318 };
const NAME_HEIGHT = 48;
const SPEAKER_HEIGHT = 69;

export function SilhouetteQuestion({ state, promptKey, onSelect }: QuestionProps): ReactNode {
  const { t, getSpeciesText } = useLocale();
  const { contentWidth, contentHeight, isLandscape } = useViewport();
  const { question, isSolved } = state;
  const targetId = question.target.id;

  const choicesWidth = isLandscape ? contentWidth * 0.56 : Math.min(640, contentWidth - spacing.sm);
  const columnWidth = Math.floor(choicesWidth / 3);
  const maxTileSize = isLandscape
    ? (contentHeight - NAME_HEIGHT - SPEAKER_HEIGHT - spacing.sm) / SLICE_ASPECT_RATIO
    : contentHeight * 0.2;
  const tileSize = Math.max(targets.primary, Math.min(columnWidth - spacing.sm, maxTileSize));
  const choicesHeight = isLandscape ? 0 : tileSize * SLICE_ASPECT_RATIO + NAME_HEIGHT + SPEAKER_HEIGHT + spacing.lg;
  const promptWidth = isLandscape
    ? contentWidth - choicesWidth - spacing.lg
    : Math.min(480, contentWidth - spacing.xxl);
  const leafScale = fitScale(LEAF_SIZE, promptWidth, contentHeight - choicesHeight - getBubbleHeight(targets.child));

  return (
    <>
      <View style={styles.column}>
        <BacklitLeaf speciesId={targetId} isRevealed={isSolved} scale={leafScale} />
        <PromptBubble
          text={isSolved ? getSpeciesText(targetId, 'name') : t('quiz.silhouetteQuestion')}
          accessory={<SpeakerButton clipKey={isSolved ? `names/${targetId}` : promptKey} />}
          accessorySize={targets.child}
          width={promptWidth}
        />
      </View>
      <View style={styles.choices}>
        {question.choices.map((choice) => {
          const name = getSpeciesText(choice.id, 'name');
          return (
            <View key={choice.id} style={[styles.column, { width: columnWidth }]}>
              <ChoiceTile choice={choice} state={state} size={tileSize} onSelect={onSelect} />
              <View aria-hidden style={styles.name}>
                <Text variant="label" size={16} isCentered fit={{ width: columnWidth - spacing.xs, lineCount: 2 }}>
                  {name}
                </Text>
              </View>
              <SpeakerButton clipKey={`names/${choice.id}`} label={t('quiz.sayName', { name })} tone="navigate" />
            </View>
          );
        })}
      </View>
    </>
  );
}

function BacklitLeaf({
  speciesId,
  isRevealed,
  scale,
}: {
  speciesId: string;
  isRevealed: boolean;
  scale: number;
}): ReactNode {
  const { t, getSpeciesText } = useLocale();
  const frame = { x: 170, y: 182, width: 246 };
  return (
    <View accessible role="img" aria-label={isRevealed ? getSpeciesText(speciesId, 'name') : t('quiz.silhouette')}>
      <Artboard size={LEAF_SIZE} scale={scale}>
        <SceneryLayer name="leaf-backlit" x={170} y={172} width={340} />
        <BeetleLayer speciesId={speciesId} variant="silhouette" {...frame} />
        {isRevealed && (
          <Layer {...frame}>
            <Keyframes durationMs={500} opacity={[0, 1]}>
              <BeetleImage speciesId={speciesId} variant="large" size={frame.width * scale} />
            </Keyframes>
          </Layer>
        )}
        {isRevealed && <Confetti width={390 * scale} />}
      </Artboard>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  choices: {
    flexDirection: 'row',
    borderRadius: radii.flashcard,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface.meadow,
  },
  name: { minHeight: NAME_HEIGHT, justifyContent: 'center' },
});
