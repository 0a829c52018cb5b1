import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BeetleImage } from '../beetle/BeetleImage';
import { SLICE_ASPECT_RATIO } from '../beetle/WoodSlice';
import { useLocale, useSetting } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { colors, radii, spacing, targets } from '../theme';
import { Keyframes } from '../ui/Keyframes';
import { SpeakerButton } from '../ui/SpeakerButton';
import { ChoiceTile, type QuestionProps } from './ChoiceTile';
import { getBubbleHeight, PromptBubble } from './PromptBubble';

const MAX_BUBBLE_WIDTH = 560;

export function PictureQuestion({ state, promptKey, onSelect }: QuestionProps): ReactNode {
  const { t, getSpeciesText } = useLocale();
  const { contentWidth, contentHeight, isLandscape } = useViewport();
  const isMuted = useSetting('isMuted');
  const { target, choices } = state.question;
  const name = getSpeciesText(target.id, 'name');
  const accessorySize = contentHeight < 320 ? targets.child : targets.primary;
  const [columnCount, rowCount] = isLandscape ? [3, 1] : [2, 2];
  const tilesHeight = contentHeight - getBubbleHeight(accessorySize) - spacing.xl;
  const tileSize = Math.floor(
    Math.min((contentWidth - spacing.md) / columnCount - spacing.md, tilesHeight / rowCount / SLICE_ASPECT_RATIO, 320),
  );
  const wording = state.isSolved
    ? { leadText: t('quiz.correct'), text: name }
    : splitPrompt(getSpeciesText(target.id, 'quizPrompt'), name);

  // Without sound, a pre-reader matches the silhouette.
  const accessory = isMuted ? (
    <View style={styles.hint}>
      <BeetleImage speciesId={target.id} variant="silhouette" size={accessorySize - 2 * spacing.xs} />
    </View>
  ) : (
    <SpeakerButton clipKey={promptKey} size={accessorySize} />
  );

  return (
    <Keyframes durationMs={280} opacity={[0, 1]} style={styles.question}>
      <PromptBubble
        {...wording}
        accessory={accessory}
        accessorySize={accessorySize}
        width={Math.min(MAX_BUBBLE_WIDTH, contentWidth - spacing.xxl)}
      />
      <View style={[styles.tiles, { width: columnCount * (tileSize + spacing.md) }]}>
        {choices.map((choice) => (
          <ChoiceTile key={choice.id} choice={choice} state={state} size={tileSize} onSelect={onSelect} />
        ))}
      </View>
    </Keyframes>
  );
}

/** Starts the large line at the species' name, where the prompt has it uninflected after its opening words. */
function splitPrompt(prompt: string, name: string): { leadText?: string; text: string } {
  const nameIndex = prompt.toLowerCase().indexOf(name.toLowerCase());
  return nameIndex > 0
    ? { leadText: prompt.slice(0, nameIndex).trim(), text: prompt.slice(nameIndex) }
    : { text: prompt };
}

const styles = StyleSheet.create({
  question: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingTop: spacing.sm,
  },
  hint: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.surface.size },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.md },
});
