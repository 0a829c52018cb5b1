import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { NEUTRAL_TONE, type Syllable } from './parsePinyin';

const RECORDING_DIRECTORY = '/usr/share/gcin-voice/ogg';
/** Speaker 5 is licensed under CC BY 3.0. The other speaker, 3, is under the GPL. */
const SPEAKER_FILE_NAME = '5.ogg';
/** Directory name suffixes of tones 1 to 5. */
const TONE_SUFFIXES = ['', '2', '3', '4', '1'];
/** Initials that can be cut off at the start of voicing, those that leave the longest vowel first. */
const VOICELESS_INITIALS = [...'ㄅㄉㄍㄐㄓㄗㄆㄊㄎㄏㄈㄑㄔㄘㄒㄕㄙ'];
const DENTAL_INITIALS = [...'ㄗㄘㄙ'];

export interface Recording extends Syllable {
  filePath: string;
}

export interface Inventory {
  recordings: Recording[];
  /** Toneless zhuyin of every syllable that either speaker recorded. */
  validSyllables: Set<string>;
}

export interface Selection {
  syllable: Syllable;
  onsetSource: Recording;
  /** In order of preference. */
  rimeSources: Recording[];
}

export function isVoiceless(initial: string): boolean {
  return VOICELESS_INITIALS.includes(initial);
}

export function readInventory(): Inventory {
  const entries = readdirSync(RECORDING_DIRECTORY).map((name) => {
    const [, initial, rime, suffix] = /^([ㄅ-ㄙ]?)(\D*)(\d?)/.exec(name) ?? [];
    const filePath = path.join(RECORDING_DIRECTORY, name, SPEAKER_FILE_NAME);
    return { initial, rime, tone: TONE_SUFFIXES.indexOf(suffix) + 1, filePath };
  });
  return {
    recordings: entries.filter(({ filePath }) => existsSync(filePath)),
    validSyllables: new Set(entries.map(({ initial, rime }) => initial + rime)),
  };
}

/** ㄨㄥ is "weng" alone but "ong" after an initial, and the empty rime of ㄗ differs from that of ㄓ. */
function hasSameRime(first: Syllable, second: Syllable): boolean {
  if (first.rime !== second.rime) return false;
  if (first.rime === 'ㄨㄥ') return !first.initial === !second.initial;
  if (first.rime === '') return DENTAL_INITIALS.includes(first.initial) === DENTAL_INITIALS.includes(second.initial);
  return true;
}

function findRimeDonor(syllable: Syllable, recordings: Recording[]): Recording | undefined {
  const candidates = recordings.filter(
    (recording) => recording.tone === syllable.tone && hasSameRime(recording, syllable),
  );
  return ['', ...VOICELESS_INITIALS].flatMap((initial) => candidates.filter((donor) => donor.initial === initial))[0];
}

/** A voiced initial carries pitch, so its donor needs the same tone. The following vowel colours any initial. */
function findOnsetDonor({ initial, rime, tone }: Syllable, recordings: Recording[]): Recording | undefined {
  const candidates = recordings.filter(
    (donor) => donor.initial === initial && (isVoiceless(initial) || donor.tone === tone),
  );
  const preferredRimes = [rime, rime.slice(0, 1), rime.slice(0, 1).replace('ㄩ', 'ㄧ')];
  return (
    preferredRimes.flatMap((preferred) => candidates.filter((donor) => donor.rime === preferred))[0] ?? candidates[0]
  );
}

/** Selects the recording of `syllable`, or the donors from which it can be spliced. */
export function selectRecordings(syllable: Syllable, { recordings, validSyllables }: Inventory): Selection {
  const { initial, rime } = syllable;
  const findRecording = (tone: number): Recording | undefined =>
    recordings.find((recording) => recording.initial === initial && recording.rime === rime && recording.tone === tone);

  // The start of tone 4 has the pitch contour of the few recorded neutral tones.
  const tone = syllable.tone === NEUTRAL_TONE && !findRecording(NEUTRAL_TONE) ? 4 : syllable.tone;
  const recording = findRecording(tone);
  const onsetSource = recording ?? findOnsetDonor({ initial, rime, tone }, recordings);
  const rimeSources = [recording, findRimeDonor({ initial, rime, tone }, recordings)].filter((source) => !!source);
  if (!validSyllables.has(initial + rime) || !onsetSource || rimeSources.length === 0) {
    throw new Error(`the syllable ${initial}${rime} with tone ${syllable.tone} is not recorded and cannot be spliced`);
  }
  return { syllable, onsetSource, rimeSources };
}
