import { applyGain, measurePower, toAmplitude, toSampleCount } from './samples';

interface Biquad {
  b: [number, number, number];
  a: [number, number];
}

/** The two K-weighting stages of ITU-R BS.1770, recalculated for 24 kHz. */
const HIGH_SHELF: Biquad = { b: [1.48790022, -2.24620547, 0.90490912], a: [-1.39023461, 0.53683848] };
const HIGH_PASS: Biquad = { b: [1, -2, 1], a: [-1.98014413, 0.98024282] };

const BLOCK_LENGTH = toSampleCount(0.4);
const BLOCK_STEP = toSampleCount(0.1);
const RELATIVE_GATE = 0.1;
const LOUDNESS_OFFSET = -0.691;

function applyBiquad(input: Float32Array, { a, b }: Biquad): Float32Array {
  let firstState = 0;
  let secondState = 0;
  return input.map((sample) => {
    const output = b[0] * sample + firstState;
    firstState = b[1] * sample - a[0] * output + secondState;
    secondState = b[2] * sample - a[1] * output;
    return output;
  });
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns integrated loudness in LUFS. Unlike ffmpeg's meter, it also measures input shorter than one block. */
export function measureLoudness(samples: Float32Array): number {
  const weighted = applyBiquad(applyBiquad(samples, HIGH_SHELF), HIGH_PASS);
  const blockCount = Math.max(1, Math.floor((weighted.length - BLOCK_LENGTH) / BLOCK_STEP) + 1);
  const blockPowers = Array.from({ length: blockCount }, (_, index) =>
    measurePower(weighted.subarray(index * BLOCK_STEP, index * BLOCK_STEP + BLOCK_LENGTH)),
  );
  const threshold = calculateMean(blockPowers) * RELATIVE_GATE;
  return LOUDNESS_OFFSET + 10 * Math.log10(calculateMean(blockPowers.filter((power) => power >= threshold)));
}

export function normaliseLoudness(samples: Float32Array, targetLufs: number): Float32Array {
  return applyGain(samples, toAmplitude(targetLufs - measureLoudness(samples)));
}
