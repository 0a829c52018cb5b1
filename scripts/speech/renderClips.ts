import { encodeMp3Files } from './audio/ffmpeg';
import { normaliseLoudness } from './audio/loudness';
import { applyFades, createSilence, mixSamples, SAMPLE_RATE, trimSilence } from './audio/samples';
import type { Clip } from './resolveClips';
import type { Voice } from './voices/voice';

/** Limiting and encoding lower the level by about 0.8 LU, to -18 LUFS. */
const TARGET_LUFS = -17.2;
const SILENCE_THRESHOLD_DECIBELS = -46;
/** The limiter's look-ahead discards the last samples of its input. */
const TRAILING_SILENCE_SECONDS = 0.01;

function masterSpeech(samples: Float32Array, key: string): Float32Array {
  const speech = applyFades(trimSilence(samples, SILENCE_THRESHOLD_DECIBELS), 0.003, 0.01);
  if (speech.length === 0) throw new Error(`${key}: the engine produced no sound`);
  return mixSamples([
    { startSeconds: 0, samples: normaliseLoudness(speech, TARGET_LUFS) },
    { startSeconds: speech.length / SAMPLE_RATE, samples: createSilence(TRAILING_SILENCE_SECONDS) },
  ]);
}

export function renderClips(clips: Clip[], voice: Voice): Buffer[] {
  return encodeMp3Files(voice.synthesise(clips).map((samples, index) => masterSpeech(samples, clips[index].key)));
}
