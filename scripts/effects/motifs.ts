import { applyGain, mixSamples } from '../speech/audio/samples';
import { createBell, createBubble, createNoise, createWoodBlock, getNoteFrequency } from './instruments';
import { createPulseTrain, createResonance, createSequence } from './primitives';
import { pickInteger, type Random } from './random';

export interface MotifContext {
  random: Random;
  /** 0 for the smallest species and 1 for the largest. A larger beetle sounds lower and slower. */
  size: number;
}

function interpolateBySize({ size }: MotifContext, smallestValue: number, largestValue: number): number {
  return smallestValue * (largestValue / smallestValue) ** size;
}

function createWingBuzz(context: MotifContext): Float32Array {
  const { random } = context;
  const wingbeatsPerSecond = interpolateBySize(context, 88, 32) * random(0.92, 1.08);
  const frequency = interpolateBySize(context, 980, 600) * random(0.92, 1.15);
  const swerveCount = random(0.6, 3);
  const getSwerve = (progress: number): number => 1 + 0.13 * Math.sin(2 * Math.PI * swerveCount * progress);
  return createPulseTrain({
    seconds: random(0.85, 1.25),
    getPulsesPerSecond: (progress) => wingbeatsPerSecond * getSwerve(progress),
    createPulse: (progress) => createWoodBlock(frequency * getSwerve(progress), 0.007),
  });
}

function createVibration({ random }: MotifContext): Float32Array {
  const pulse = createWoodBlock(620, 0.005);
  const createBurst = (): Float32Array =>
    createPulseTrain({ seconds: random(0.3, 0.4), getPulsesPerSecond: () => 150, createPulse: () => pulse });
  return createSequence(2, createBurst, () => 0.5);
}

function createMandibleClack(context: MotifContext): Float32Array {
  const { random } = context;
  const frequency = interpolateBySize(context, 1900, 580) * random(0.88, 1.15);
  const secondJawRatio = random(1.1, 1.5);
  const beatSeconds = interpolateBySize(context, 0.09, 0.17) * random(0.9, 1.1);
  return createSequence(
    pickInteger(random, 3, 5),
    (index) =>
      mixSamples([
        { startSeconds: 0, samples: applyGain(createWoodBlock(frequency * 1.7, 0.006), 0.35) },
        { startSeconds: 0.018, samples: createWoodBlock(frequency * (index % 2 ? secondJawRatio : 1), 0.028) },
      ]),
    () => beatSeconds * pickInteger(random, 1, 2),
  );
}

function createSparkle(context: MotifContext): Float32Array {
  const { random } = context;
  let degree = Math.round(interpolateBySize(context, 6, 2)) + pickInteger(random, 0, 1);
  const beatSeconds = random(0.07, 0.11);
  const createNote = (index: number): Float32Array => {
    if (index > 0) degree = Math.max(0, degree + [-1, 1, 1, 2][pickInteger(random, 0, 3)]);
    return applyGain(createBell(getNoteFrequency(degree), 0.13), 0.88 ** index);
  };
  return createSequence(pickInteger(random, 4, 6), createNote, () => beatSeconds * (random(0, 1) < 0.25 ? 2 : 1));
}

function createGlow({ random }: MotifContext): Float32Array {
  const firstDegree = pickInteger(random, 2, 5);
  const modes = [
    { ratio: 1, gain: 1, decaySeconds: 0.16 },
    { ratio: 1.006, gain: 0.5, decaySeconds: 0.16 },
    { ratio: 1.5, gain: 0.3, decaySeconds: 0.12 },
  ];
  const createSwell = (index: number): Float32Array =>
    createResonance(getNoteFrequency(firstDegree + 2 * index), modes, { attackSeconds: 0.3 });
  return createSequence(2, createSwell, () => 0.45);
}

function createSqueak(context: MotifContext): Float32Array {
  const { random } = context;
  const pulsesPerSecond = interpolateBySize(context, 1100, 520) * random(0.85, 1.15);
  const pulse = createWoodBlock(interpolateBySize(context, 2400, 1200) * random(0.9, 1.1), 0.0012);
  const strokeCount = pickInteger(random, 2, 4);
  const strokeSeconds = (0.76 / strokeCount) * random(0.8, 1.1);
  const createStroke = (index: number): Float32Array =>
    createPulseTrain({
      seconds: strokeSeconds,
      getPulsesPerSecond: (progress) => pulsesPerSecond * (index % 2 ? 1.05 - 0.25 * progress : 0.9 + 0.35 * progress),
      createPulse: () => pulse,
    });
  return createSequence(strokeCount, createStroke, () => strokeSeconds + random(0.03, 0.08));
}

function createHiss(context: MotifContext): Float32Array {
  const { random } = context;
  const frequency = interpolateBySize(context, 3200, 1500) * random(0.85, 1.15);
  const seconds = random(0.18, 0.3);
  const createBreath = (index: number): Float32Array =>
    createNoise(random, {
      seconds,
      startFrequency: frequency,
      endFrequency: frequency * (index % 2 ? 0.7 : 1.3),
      grainsPerSecond: 1500,
    });
  return createSequence(pickInteger(random, 2, 3), createBreath, () => seconds + 0.05);
}

function createFootsteps(context: MotifContext): Float32Array {
  const { random } = context;
  const frequency = interpolateBySize(context, 2000, 800) * random(0.8, 1.2);
  const stepSeconds = interpolateBySize(context, 0.05, 0.09) * random(0.85, 1.15);
  const pauseIndex = pickInteger(random, 2, 6);
  return createSequence(
    pickInteger(random, 8, 12),
    (index) =>
      applyGain(createWoodBlock(frequency * (index % 2 ? 1.2 : 1) * random(0.96, 1.04), 0.011), random(0.6, 1)),
    (index) => stepSeconds * (index === pauseIndex ? 3 : 1),
  );
}

function createMunch(context: MotifContext): Float32Array {
  const { random } = context;
  const frequency = interpolateBySize(context, 2400, 1100) * random(0.85, 1.15);
  const createBite = (): Float32Array =>
    mixSamples([
      { startSeconds: 0, samples: applyGain(createWoodBlock(frequency * random(0.4, 0.5), 0.02), 0.4) },
      {
        startSeconds: 0,
        samples: createNoise(random, {
          seconds: 0.11,
          startFrequency: frequency,
          endFrequency: frequency * 0.6,
          grainsPerSecond: 350,
        }),
      },
    ]);
  return createSequence(pickInteger(random, 3, 4), createBite, () => random(0.17, 0.24));
}

function createRolling({ random }: MotifContext): Float32Array {
  const frequency = random(600, 800);
  return createPulseTrain({
    seconds: random(1, 1.3),
    getPulsesPerSecond: (progress) => (9 + 16 * progress) * random(0.8, 1.2),
    createPulse: () => createWoodBlock(frequency * random(0.85, 1.2), 0.02),
  });
}

function createBubbles({ random }: MotifContext): Float32Array {
  return createSequence(
    9,
    () => applyGain(createBubble(random(520, 1100)), random(0.5, 1)),
    () => random(0.06, 0.16),
  );
}

function createDroplets({ random }: MotifContext): Float32Array {
  return createSequence(
    3,
    () => createBubble(random(900, 1400)),
    () => random(0.22, 0.34),
  );
}

function createPop({ random }: MotifContext): Float32Array {
  const pulse = createWoodBlock(1300, 0.001);
  const createDischarge = (): Float32Array =>
    mixSamples([
      { startSeconds: 0, samples: createBubble(random(520, 640)) },
      {
        startSeconds: 0,
        samples: createPulseTrain({ seconds: 0.09, getPulsesPerSecond: () => 500, createPulse: () => pulse }),
      },
    ]);
  return createSequence(2, createDischarge, () => 0.3);
}

function createClick(): Float32Array {
  return mixSamples([
    { startSeconds: 0, samples: createWoodBlock(1900, 0.014) },
    { startSeconds: 0.36, samples: applyGain(createWoodBlock(760, 0.025), 0.5) },
  ]);
}

function createPluckedStrings(): Float32Array {
  const modes = [1, 2, 3, 4].map((ratio) => ({ ratio, gain: 1 / ratio, decaySeconds: 0.12 / ratio }));
  return createSequence(
    3,
    (index) => createResonance([587.33, 880, 1318.51][index], modes),
    () => 0.16,
  );
}

export const MOTIFS = {
  wingBuzz: createWingBuzz,
  vibration: createVibration,
  mandibleClack: createMandibleClack,
  sparkle: createSparkle,
  glow: createGlow,
  squeak: createSqueak,
  hiss: createHiss,
  footsteps: createFootsteps,
  munch: createMunch,
  rolling: createRolling,
  bubbles: createBubbles,
  droplets: createDroplets,
  pop: createPop,
  click: createClick,
  pluckedStrings: createPluckedStrings,
} satisfies Record<string, (context: MotifContext) => Float32Array>;

export type MotifName = keyof typeof MOTIFS;
