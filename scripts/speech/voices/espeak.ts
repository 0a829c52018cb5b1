import { runCommand } from '../runCommand';
import { synthesiseEach } from './synthesiseEach';
import type { Voice } from './voice';

const VOWEL_THEN_SHADDA = /([\u064B-\u0650])\u0651/g;
const PAUSAL_TA_MARBUTA = /\u0629\u0652?(?=\s*(?:[.!?\u061F\u060C]|$))/g;

/** eSpeak NG needs the shadda before its vowel, the reverse of Unicode order, and reads a pausal ta marbuta as "t". */
export function respellArabic(pronunciation: string): string {
  return pronunciation.replace(VOWEL_THEN_SHADDA, '\u0651$1').replace(PAUSAL_TA_MARBUTA, '\u0647');
}

export function createEspeakVoice(voiceName: string, respell = (text: string): string => text): Voice {
  const runEspeak = (pronunciation: string, options: string[]): string =>
    runCommand('espeak-ng', ['-v', voiceName, ...options, '--', respell(pronunciation)]);

  return {
    revision: 1,
    synthesise: (clips) =>
      synthesiseEach(clips, (pronunciation, wavePath) =>
        runEspeak(pronunciation, ['-s', '140', '-a', '70', '-w', wavePath]),
      ),
    transcribe: (clips) =>
      clips.map(({ pronunciation }) =>
        runEspeak(pronunciation, ['-q', '--ipa'])
          .trim()
          .replace(/\s*\n\s*/g, ' | '),
      ),
  };
}
