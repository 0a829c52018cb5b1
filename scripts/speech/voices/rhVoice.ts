import { runCommand } from '../runCommand';
import { normalisePunctuation } from './normalisePunctuation';
import { synthesiseEach } from './synthesiseEach';
import type { Voice } from './voice';

export const rhVoice: Voice = {
  revision: 1,
  synthesise: (clips) =>
    synthesiseEach(clips, (pronunciation, wavePath) => {
      const args = ['-p', 'Leticia-F123', '-r', '90', '-R', '24000', '-o', wavePath];
      runCommand('RHVoice-test', args, normalisePunctuation(pronunciation));
    }),
};
