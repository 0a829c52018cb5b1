import { toSampleCount } from './samples';

const HOP_LENGTH = toSampleCount(0.01);
/** Half of the longest pitch period, so that the search always covers a whole period. */
const SEARCH_RADIUS = toSampleCount(0.003);

function findBestAlignment(samples: Float32Array, referenceIndex: number, nominalIndex: number): number {
  const lastIndex = Math.min(nominalIndex + SEARCH_RADIUS, samples.length - 2 * HOP_LENGTH);
  let best = { index: nominalIndex, correlation: -Infinity };
  for (let index = Math.max(0, lastIndex - 2 * SEARCH_RADIUS); index <= lastIndex; index++) {
    let correlation = 0;
    for (let offset = 0; offset < HOP_LENGTH; offset++) {
      correlation += samples[referenceIndex + offset] * samples[index + offset];
    }
    if (correlation > best.correlation) best = { index, correlation };
  }
  return best.index;
}

/** Changes the duration of voiced speech and keeps its pitch, by waveform-similarity overlap-add (WSOLA). */
export function stretchSamples(samples: Float32Array, seconds: number): Float32Array {
  const frameCount = Math.round(toSampleCount(seconds) / HOP_LENGTH) - 1;
  const output = new Float32Array((frameCount + 1) * HOP_LENGTH);
  let inputIndex = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    const nominalIndex = Math.round((frame / (frameCount - 1)) * (samples.length - 2 * HOP_LENGTH));
    if (frame > 0) inputIndex = findBestAlignment(samples, inputIndex + HOP_LENGTH, nominalIndex);
    for (let offset = 0; offset < 2 * HOP_LENGTH; offset++) {
      const isFirstHalfFrame = frame === 0 && offset < HOP_LENGTH;
      const weight = isFirstHalfFrame ? 1 : Math.sin((Math.PI * offset) / (2 * HOP_LENGTH)) ** 2;
      output[frame * HOP_LENGTH + offset] += samples[inputIndex + offset] * weight;
    }
  }
  return output;
}

/** Multiplies pitch and speed by `rate`. */
export function changePlaybackRate(samples: Float32Array, rate: number): Float32Array {
  return Float32Array.from({ length: Math.floor((samples.length - 1) / rate) }, (_, outputIndex) => {
    const position = outputIndex * rate;
    const index = Math.floor(position);
    return samples[index] + (samples[index + 1] - samples[index]) * (position - index);
  });
}
