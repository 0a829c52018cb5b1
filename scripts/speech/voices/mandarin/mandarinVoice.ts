import { decodeFiles } from '../../audio/ffmpeg';
import { createSilence, crossfadeSamples } from '../../audio/samples';
import type { Clip } from '../../resolveClips';
import type { Voice } from '../voice';
import { assertSyllableCount, parsePinyin } from './parsePinyin';
import { renderPhrase } from './renderPhrase';
import { readInventory, selectRecordings, type Recording, type Selection } from './selectRecordings';
import { splitRecording } from './splitRecording';

const COMMA_PAUSE_SECONDS = 0.16;
const SENTENCE_PAUSE_SECONDS = 0.36;
const TONE_MARKS = ['', 'ˊ', 'ˇ', 'ˋ', '˙'];

interface PhrasePlan {
  selections: Selection[];
  pauseSeconds: number;
}

/** Throws one error that lists every clip with an invalid pronunciation. */
function planClips(clips: Clip[]): PhrasePlan[][] {
  const inventory = readInventory();
  const errors: string[] = [];
  const plans = clips.map(({ key, text, pronunciation }) => {
    try {
      const phrases = parsePinyin(pronunciation);
      assertSyllableCount(phrases, text);
      return phrases.map(({ syllables, isSentenceEnd }) => ({
        selections: syllables.map((syllable) => selectRecordings(syllable, inventory)),
        pauseSeconds: isSentenceEnd ? SENTENCE_PAUSE_SECONDS : COMMA_PAUSE_SECONDS,
      }));
    } catch (error) {
      errors.push(`${key}: ${error instanceof Error ? error.message : error}`);
      return [];
    }
  });
  if (errors.length > 0) throw new Error(errors.join('\n'));
  return plans;
}

function synthesise(clips: Clip[]): Float32Array[] {
  const plans = planClips(clips);
  const allSelections = plans.flat().flatMap(({ selections }) => selections);
  const recordings = [
    ...new Set(allSelections.flatMap(({ onsetSource, rimeSources }) => [onsetSource, ...rimeSources])),
  ];
  const parts = decodeFiles(recordings.map(({ filePath }) => filePath)).map((samples, index) =>
    splitRecording(samples, recordings[index].initial),
  );
  const renderPlan = ({ selections, pauseSeconds }: PhrasePlan): Float32Array[] => [
    renderPhrase(selections, (recording: Recording) => parts[recordings.indexOf(recording)]),
    createSilence(pauseSeconds),
  ];
  return plans.map((phrases) => crossfadeSamples(phrases.flatMap(renderPlan), 0));
}

function formatPhrase({ selections }: PhrasePlan): string {
  return selections.map(({ syllable: { initial, rime, tone } }) => initial + rime + TONE_MARKS[tone - 1]).join(' ');
}

export const mandarinVoice: Voice = {
  revision: 1,
  synthesise,
  transcribe: (clips) => planClips(clips).map((phrases) => phrases.map(formatPhrase).join(' | ')),
};
