import { runCommand } from '../runCommand';
import { normalisePunctuation } from './normalisePunctuation';
import { synthesiseEach } from './synthesiseEach';
import type { Voice } from './voice';

export function createPicoVoice(locale: string): Voice {
  return {
    revision: 1,
    synthesise: (clips) =>
      synthesiseEach(clips, (pronunciation, wavePath) => {
        // The engine clips at its default volume.
        const markup = `<volume level="60"><speed level="90">${normalisePunctuation(pronunciation)}</speed></volume>`;
        runCommand('pico2wave', ['-l', locale, '-w', wavePath, markup]);
      }),
  };
}
