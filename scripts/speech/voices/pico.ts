import { trimSilence } from '../audio/samples';
import { runCommand } from '../runCommand';
import { normalisePunctuation } from './normalisePunctuation';
import { synthesiseEach } from './synthesiseEach';
import type { Voice } from './voice';

/** The engine ends each sentence with a long pause that contains noise of up to -40 dB. */
const NOISE_THRESHOLD_DECIBELS = -38;

/** The engine clips at its default volume, and pauses for half a second at an inverted Spanish mark. */
function createMarkup(pronunciation: string): string {
  const text = normalisePunctuation(pronunciation).replace(/[¿¡]/g, '');
  return `<volume level="60"><speed level="90">${text}</speed></volume>`;
}

export function createPicoVoice(locale: string): Voice {
  const writeWave = (pronunciation: string, wavePath: string): void => {
    runCommand('pico2wave', ['-l', locale, '-w', wavePath, createMarkup(pronunciation)]);
  };

  return {
    revision: 2,
    synthesise: (clips) =>
      synthesiseEach(clips, writeWave).map((samples) => trimSilence(samples, NOISE_THRESHOLD_DECIBELS)),
  };
}
