import { applyGain, mixSamples } from '../speech/audio/samples';
import { createBell, createMarimbaNote, createNoise, createWoodBlock, getNoteFrequency } from './instruments';
import { MOTIFS } from './motifs';
import { createPulseTrain, createSequence } from './primitives';
import { createRandom } from './random';

function createMelody(
  degrees: number[],
  beatSeconds: number,
  createNote: (frequency: number) => Float32Array,
): Float32Array {
  return createSequence(
    degrees.length,
    (index) => createNote(getNoteFrequency(degrees[index])),
    () => beatSeconds,
  );
}

function createSoftBuzz(): Float32Array {
  const pulse = createWoodBlock(620, 0.003);
  const createNote = (index: number): Float32Array =>
    createPulseTrain({
      seconds: [0.17, 0.3][index],
      getPulsesPerSecond: (progress) => [330, 277][index] * (1 - 0.05 * progress),
      createPulse: () => pulse,
    });
  return createSequence(2, createNote, () => 0.18);
}

function createCelebration(): Float32Array {
  return mixSamples([
    { startSeconds: 0, samples: createMelody([0, 2, 3, 5, 3, 5], 0.11, createMarimbaNote) },
    { startSeconds: 0.7, samples: applyGain(createMelody([5, 7, 8, 10], 0.035, createBell), 0.6) },
  ]);
}

interface InterfaceEffect {
  createSamples: () => Float32Array;
  loudnessLufs: number;
}

/** Rewards are the loudest. The brief `flip` sounds about 4 LU quieter than its target. */
export const INTERFACE_EFFECTS: Record<string, InterfaceEffect> = {
  correct: {
    createSamples: () => createMelody([5, 7, 8], 0.09, (frequency) => createBell(frequency, 0.11)),
    loudnessLufs: -22,
  },
  wrong: { createSamples: createSoftBuzz, loudnessLufs: -26 },
  locked: { createSamples: () => createMarimbaNote(getNoteFrequency(1)), loudnessLufs: -25 },
  feed: { createSamples: () => MOTIFS.munch({ random: createRandom('feed'), size: 0.6 }), loudnessLufs: -24 },
  celebration: { createSamples: createCelebration, loudnessLufs: -21.5 },
  flip: {
    createSamples: () =>
      createNoise(createRandom('flip'), {
        seconds: 0.18,
        startFrequency: 900,
        endFrequency: 2600,
        grainsPerSecond: 2500,
      }),
    loudnessLufs: -22,
  },
  favourite: {
    createSamples: () => createMelody([3, 7], 0.08, (frequency) => createMarimbaNote(frequency, 0.08)),
    loudnessLufs: -23,
  },
};
