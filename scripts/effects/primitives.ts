import { applyFades, applyGain, mixSamples, SAMPLE_RATE, toSampleCount, type Placement } from '../speech/audio/samples';

/** A decaying sinusoid; `ratio` multiplies the base frequency. */
export interface Mode {
  ratio: number;
  gain: number;
  decaySeconds: number;
}

/** After six time constants a mode is 52 dB down. */
const DECAY_TIME_CONSTANTS = 6;
const MAX_FREQUENCY = 9000;

interface ResonanceOptions {
  attackSeconds?: number;
  /** Relative frequency change per second. */
  glideRate?: number;
}

export function createResonance(
  frequency: number,
  modes: Mode[],
  { attackSeconds = 0.001, glideRate = 0 }: ResonanceOptions = {},
): Float32Array {
  const seconds = DECAY_TIME_CONSTANTS * Math.max(...modes.map(({ decaySeconds }) => decaySeconds));
  const audibleModes = modes.filter(({ ratio }) => frequency * ratio < MAX_FREQUENCY);
  const samples = Float32Array.from({ length: toSampleCount(seconds) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const phase = 2 * Math.PI * frequency * time * (1 + (glideRate * time) / 2);
    return audibleModes.reduce(
      (sum, { ratio, gain, decaySeconds }) => sum + gain * Math.exp(-time / decaySeconds) * Math.sin(phase * ratio),
      0,
    );
  });
  return applyFades(samples, attackSeconds, seconds / 10);
}

interface PulseTrainOptions {
  seconds: number;
  /** `progress` runs from 0 to 1. */
  getPulsesPerSecond: (progress: number) => number;
  createPulse: (progress: number) => Float32Array;
}

/** Repeats a pulse under an envelope that rises from silence and returns to it. */
export function createPulseTrain({ seconds, getPulsesPerSecond, createPulse }: PulseTrainOptions): Float32Array {
  const pulses: Placement[] = [];
  for (let time = 0; time < seconds; time += 1 / getPulsesPerSecond(time / seconds)) {
    const progress = time / seconds;
    const gain = Math.sin(Math.PI * progress ** 0.7);
    pulses.push({ startSeconds: time, samples: applyGain(createPulse(progress), gain) });
  }
  return mixSamples(pulses);
}

/** Plays `count` sounds; `getIntervalSeconds` returns the time from the start of each to the start of the next. */
export function createSequence(
  count: number,
  createSound: (index: number) => Float32Array,
  getIntervalSeconds: (index: number) => number,
): Float32Array {
  const placements: Placement[] = [];
  for (let index = 0, startSeconds = 0; index < count; startSeconds += getIntervalSeconds(index++)) {
    placements.push({ startSeconds, samples: createSound(index) });
  }
  return mixSamples(placements);
}
