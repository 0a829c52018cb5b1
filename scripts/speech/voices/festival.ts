import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { decodeFiles } from '../audio/ffmpeg';
import type { Clip } from '../resolveClips';
import { runCommand } from '../runCommand';
import { withTemporaryDirectory } from '../withTemporaryDirectory';
import { normalisePunctuation } from './normalisePunctuation';
import type { Voice } from './voice';

const SELECT_VOICE = `
(voice_cmu_us_slt_arctic_hts)
(set! hts_engine_params (cons '("-r" 0.9) hts_engine_params))`;

/** Words that the dictionary lacks and that no respelling corrects. Each syllable ends with its stress. */
const ADD_LEXICON_ENTRIES = `
(lex.add.entry '("actaeon" nil (((ae k) 0) ((t iy) 1) ((ax n) 0))))
(lex.add.entry '("papuan" nil (((p ae) 1) ((p y uw) 0) ((ax n) 0))))
(lex.add.entry '("scarab" nil (((s k eh) 1) ((r ax b) 0))))`;

const DEFINE_PRINT_PHONEMES = `
(define (print-syllable syllable)
  (format t "%s" (if (equal? (item.feat syllable 'stress) 0) "." "'"))
  (mapcar (lambda (segment) (format t "%s" (item.name segment))) (item.daughters syllable)))
(define (print-word word)
  (mapcar print-syllable (item.relation.daughters word 'SylStructure))
  (format t " "))
(define (print-phonemes utterance)
  (mapcar (lambda (module) (module utterance)) (list Initialize Text Token_POS Token POS Phrasify Word Pauses Intonation PostLex))
  (mapcar print-word (utt.relation.items utterance 'Word))
  (format t "\\n"))`;

function createUtterance({ pronunciation }: Clip): string {
  return `(Utterance Text ${JSON.stringify(normalisePunctuation(pronunciation))})`;
}

function runScript(expressions: string[]): string {
  return withTemporaryDirectory((directory) => {
    const scriptPath = path.join(directory, 'script.scm');
    writeFileSync(scriptPath, [SELECT_VOICE, ADD_LEXICON_ENTRIES, ...expressions].join('\n'));
    return runCommand('festival', ['--batch', scriptPath]);
  });
}

export const festivalVoice: Voice = {
  revision: 1,
  synthesise: (clips) =>
    withTemporaryDirectory((directory) => {
      const wavePaths = clips.map((_, index) => path.join(directory, `${index}.wav`));
      runScript(
        clips.map((clip, index) => `(utt.save.wave (utt.synth ${createUtterance(clip)}) "${wavePaths[index]}" 'riff)`),
      );
      return decodeFiles(wavePaths);
    }),
  transcribe: (clips) =>
    runScript([DEFINE_PRINT_PHONEMES, ...clips.map((clip) => `(print-phonemes ${createUtterance(clip)})`)]).split('\n'),
};
