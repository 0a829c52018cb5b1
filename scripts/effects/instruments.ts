import { applyGain } from '../speech/audio/samples';
import { createPulseTrain, createResonance } from './primitives';
import type { Random } from './random';

const C5_FREQUENCY = 523.25;
const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9];

/** Returns the frequency of a degree of the C major pentatonic scale; degree 0 is C5. */
export function getNoteFrequency(degree: number): number {
  const semitones = 12 * Math.floor(degree / 5) + PENTATONIC_SEMITONES[degree % 5];
  return C5_FREQUENCY * 2 ** (semitones / 12);
}

export function createBell(frequency: number, decaySeconds = 0.16): Float32Array {
  const modes = [
    { ratio: 1, gain: 1, decaySeconds },
    { ratio: 2, gain: 0.2, decaySeconds: decaySeconds / 2 },
    { ratio: 2.76, gain: 0.1, decaySeconds: decaySeconds / 4 },
  ];
  return createResonance(frequency, modes, { attackSeconds: 0.004 });
}

export function createMarimbaNote(frequency: number, decaySeconds = 0.1): Float32Array {
  const modes = [
    { ratio: 1, gain: 1, decaySeconds },
    { ratio: 4, gain: 0.18, decaySeconds: decaySeconds / 5 },
  ];
  return createResonance(frequency, modes, { attackSeconds: 0.005 });
}

export function createWoodBlock(frequency: number, decaySeconds: number): Float32Array {
  return createResonance(frequency, [
    { ratio: 1, gain: 1, decaySeconds },
    { ratio: 1.58, gain: 0.5, decaySeconds: decaySeconds * 0.6 },
    { ratio: 2.71, gain: 0.3, decaySeconds: decaySeconds * 0.3 },
  ]);
}

export function createBubble(frequency: number): Float32Array {
  return createResonance(frequency, [{ ratio: 1, gain: 1, decaySeconds: 0.03 }], {
    attackSeconds: 0.004,
    glideRate: 11,
  });
}

interface NoiseOptions {
  seconds: number;
  startFrequency: number;
  endFrequency: number;
  /** A low rate crunches and a high rate hisses. */
  grainsPerSecond: number;
}

export function createNoise(random: Random, options: NoiseOptions): Float32Array {
  const { seconds, startFrequency, endFrequency, grainsPerSecond } = options;
  return createPulseTrain({
    seconds,
    getPulsesPerSecond: () => grainsPerSecond / random(0.2, 1.8),
    createPulse: (progress) => {
      const frequency = (startFrequency + (endFrequency - startFrequency) * progress) * random(0.7, 1.4);
      return applyGain(createResonance(frequency, [{ ratio: 1, gain: 1, decaySeconds: 0.0015 }]), random(-1, 1));
    },
  });
}
