import {
  applyFades,
  applyGain,
  createSilence,
  crossfadeSamples,
  measurePower,
  SAMPLE_RATE,
  toSampleCount,
} from '../../audio/samples';
import { changePlaybackRate, stretchSamples } from '../../audio/stretch';
import { NEUTRAL_TONE } from './parsePinyin';
import type { Recording, Selection } from './selectRecordings';
import type { SyllableParts } from './splitRecording';

const MAX_ONSET_SECONDS = 0.11;
/** The recordings have a fixed length, so a long fricative can leave too little of the rime to recognise. */
const MIN_RECORDED_RIME_SECONDS = 0.11;
const SYLLABLE_SECONDS = 0.26;
const MIN_RIME_SECONDS = 0.18;
const NEUTRAL_RIME_SECONDS = 0.13;
const PHRASE_FINAL_LENGTHENING = 1.35;
const SYLLABLE_OVERLAP_SECONDS = 0.02;
const PLOSIVE_INITIALS = [...'ㄅㄆㄉㄊㄍㄎㄐㄑㄓㄔㄗㄘ'];
const CLOSURE_SECONDS = 0.04;
/** Pitch falls by this fraction from the first syllable of a phrase to the last. */
const DECLINATION = 0.07;
/** Root-mean-square level of tones 1 to 5. */
const TONE_LEVELS = [0.1, 0.1, 0.085, 0.1, 0.065];

type GetParts = (recording: Recording) => SyllableParts;

/** Cuts from the middle, which keeps both the burst and the transition into the vowel. */
function shortenOnset(onset: Float32Array): Float32Array {
  if (onset.length <= toSampleCount(MAX_ONSET_SECONDS)) return onset;
  const halfLength = toSampleCount(MAX_ONSET_SECONDS / 2);
  return crossfadeSamples([onset.subarray(0, halfLength), onset.subarray(-halfLength)], 0.01);
}

function selectRime({ syllable, rimeSources }: Selection, getParts: GetParts): Float32Array {
  const isLongEnough = (source: Recording): boolean =>
    getParts(source).rime.length >= toSampleCount(MIN_RECORDED_RIME_SECONDS);
  const source = rimeSources.find(isLongEnough) ?? rimeSources[0];
  const { rime } = getParts(source);
  return source.tone === syllable.tone ? rime : rime.subarray(0, Math.round(rime.length * 0.7));
}

function renderSyllable(selection: Selection, getParts: GetParts, isPhraseFinal: boolean): Float32Array {
  const { initial, tone } = selection.syllable;
  const onset = shortenOnset(getParts(selection.onsetSource).onset);
  const rimeSeconds =
    tone === NEUTRAL_TONE
      ? NEUTRAL_RIME_SECONDS
      : Math.max(MIN_RIME_SECONDS, SYLLABLE_SECONDS - onset.length / SAMPLE_RATE);
  const rime = stretchSamples(
    selectRime(selection, getParts),
    rimeSeconds * (isPhraseFinal ? PHRASE_FINAL_LENGTHENING : 1),
  );
  const closure = createSilence(PLOSIVE_INITIALS.includes(initial) ? CLOSURE_SECONDS : 0);
  const samples = crossfadeSamples(
    [closure, onset, rime].filter((part) => part.length > 0),
    0.003,
  );
  return applyGain(samples, TONE_LEVELS[tone - 1] / Math.sqrt(measurePower(rime)));
}

/** Joins syllables with the even rhythm, falling pitch and final lengthening of connected speech. */
export function renderPhrase(selections: Selection[], getParts: GetParts): Float32Array {
  const lastIndex = selections.length - 1;
  const syllables = selections.map((selection, index) =>
    changePlaybackRate(
      renderSyllable(selection, getParts, index === lastIndex),
      1 - (DECLINATION * index) / Math.max(1, lastIndex),
    ),
  );
  return applyFades(crossfadeSamples(syllables, SYLLABLE_OVERLAP_SECONDS), 0.005, 0.06);
}
