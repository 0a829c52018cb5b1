import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../runCommand';
import { withTemporaryDirectory } from '../withTemporaryDirectory';
import { synthesiseEach } from './synthesiseEach';
import type { Voice } from './voice';

const DICTIONARY_PATH = '/var/lib/mecab/dic/open-jtalk/naist-jdic';
const VOICE_PATH = '/usr/share/hts-voice/nitech-jp-atr503-m001/nitech_jp_atr503_m001.htsvoice';
const READING_COLUMN = 9;
const ACCENT_COLUMN = 10;
const CHAIN_FLAG_COLUMN = 12;

function runOpenJtalk(pronunciation: string, outputOptions: string[]): void {
  // The engine pauses at each space, and text for children has a space between words.
  const input = pronunciation.replace(/\s/g, '');
  runCommand('open_jtalk', ['-x', DICTIONARY_PATH, '-m', VOICE_PATH, '-r', '0.9', '-g', '-6', ...outputOptions], input);
}

/** Formats the trace's text analysis as accent phrases, each preceded by the index of its accented mora. */
function formatAnalysis(trace: string): string {
  const words = trace.split('\n\n')[0].split('\n').slice(1);
  return words
    .map((word) => {
      const columns = word.split(',');
      const isPhraseStart = columns[CHAIN_FLAG_COLUMN] !== '1';
      return (isPhraseStart ? ` [${parseInt(columns[ACCENT_COLUMN], 10)}]` : '') + columns[READING_COLUMN];
    })
    .join('')
    .trim();
}

export const openJtalkVoice: Voice = {
  revision: 1,
  synthesise: (clips) =>
    synthesiseEach(clips, (pronunciation, wavePath) => runOpenJtalk(pronunciation, ['-ow', wavePath])),
  transcribe: (clips) =>
    withTemporaryDirectory((directory) => {
      const tracePath = path.join(directory, 'trace.txt');
      return clips.map(({ pronunciation }) => {
        runOpenJtalk(pronunciation, ['-ot', tracePath]);
        return formatAnalysis(readFileSync(tracePath, 'utf8'));
      });
    }),
};
