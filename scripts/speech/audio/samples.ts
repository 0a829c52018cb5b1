export const SAMPLE_RATE = 24_000;

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function toAmplitude(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function createSilence(seconds: number): Float32Array {
  return new Float32Array(toSampleCount(seconds));
}

export function measurePeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measurePower(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
}

export function applyGain(samples: Float32Array, gain: number): Float32Array {
  return samples.map((sample) => sample * gain);
}

export function applyFades(samples: Float32Array, fadeInSeconds: number, fadeOutSeconds: number): Float32Array {
  const fadeInLength = toSampleCount(fadeInSeconds);
  const fadeOutLength = toSampleCount(fadeOutSeconds);
  return samples.map(
    (sample, index) => sample * Math.min(1, (index + 1) / fadeInLength, (samples.length - index) / fadeOutLength),
  );
}

/** Removes the leading and trailing samples that are quieter than `thresholdDecibels` relative to the peak. */
export function trimSilence(samples: Float32Array, thresholdDecibels: number): Float32Array {
  const threshold = measurePeak(samples) * toAmplitude(thresholdDecibels);
  const isAudible = (sample: number): boolean => Math.abs(sample) > threshold;
  return samples.slice(samples.findIndex(isAudible), samples.findLastIndex(isAudible) + 1);
}

export interface Placement {
  startSeconds: number;
  samples: Float32Array;
}

export function mixSamples(placements: Placement[]): Float32Array {
  const endIndexes = placements.map(({ startSeconds, samples }) => toSampleCount(startSeconds) + samples.length);
  const mix = new Float32Array(Math.max(...endIndexes));
  for (const { startSeconds, samples } of placements) {
    const startIndex = toSampleCount(startSeconds);
    samples.forEach((sample, index) => {
      mix[startIndex + index] += sample;
    });
  }
  return mix;
}

/** Joins `parts` in order, with a linear crossfade of `overlapSeconds` between neighbours. */
export function crossfadeSamples(parts: Float32Array[], overlapSeconds: number): Float32Array {
  let endSeconds = overlapSeconds;
  return mixSamples(
    parts.map((samples, index) => {
      const startSeconds = endSeconds - overlapSeconds;
      endSeconds = startSeconds + samples.length / SAMPLE_RATE;
      const fadeInSeconds = index === 0 ? 0 : overlapSeconds;
      const fadeOutSeconds = index === parts.length - 1 ? 0 : overlapSeconds;
      return { startSeconds, samples: applyFades(samples, fadeInSeconds, fadeOutSeconds) };
    }),
  );
}
