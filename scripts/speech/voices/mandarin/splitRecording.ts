import { measurePower, toSampleCount, trimSilence } from '../../audio/samples';
import { isVoiceless } from './selectRecordings';

/** Every recording starts with this much silence. */
const LEADING_SILENCE_LENGTH = toSampleCount(0.05);
const VOICED_INITIAL_LENGTH = toSampleCount(0.06);
const FRAME_LENGTH = toSampleCount(0.01);
const MAX_VOICED_ZERO_CROSSINGS = 40;
const MIN_VOICED_POWER_RATIO = 0.016;

export interface SyllableParts {
  onset: Float32Array;
  rime: Float32Array;
}

function countZeroCrossings(frame: Float32Array): number {
  return frame.filter((sample, index) => sample * frame[index - 1] < 0).length;
}

function findVoicingIndex(samples: Float32Array): number {
  const frames = Array.from({ length: Math.floor(samples.length / FRAME_LENGTH) }, (_, index) =>
    samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH),
  );
  const minPower = Math.max(...frames.map(measurePower)) * MIN_VOICED_POWER_RATIO;
  const frameIndex = frames.findIndex(
    (frame) => measurePower(frame) > minPower && countZeroCrossings(frame) < MAX_VOICED_ZERO_CROSSINGS,
  );
  return Math.max(0, frameIndex) * FRAME_LENGTH;
}

export function splitRecording(recording: Float32Array, initial: string): SyllableParts {
  const samples = recording.subarray(LEADING_SILENCE_LENGTH);
  const voicedInitialLength = initial ? VOICED_INITIAL_LENGTH : 0;
  const splitIndex = isVoiceless(initial) ? findVoicingIndex(samples) : voicedInitialLength;
  return { onset: samples.subarray(0, splitIndex), rime: trimSilence(samples.subarray(splitIndex), -20) };
}
