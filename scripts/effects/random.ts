import { calculateHash } from '../speech/files';

/** Returns a number in [min, max). */
export type Random = (min: number, max: number) => number;

const MODULUS = 2 ** 32;

/** A linear congruential generator, seeded so that every build writes the same files. */
export function createRandom(seed: string): Random {
  let state = parseInt(calculateHash(seed).slice(0, 8), 16);
  return (min, max) => {
    state = (state * 1_664_525 + 1_013_904_223) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}

export function pickInteger(random: Random, min: number, max: number): number {
  return Math.floor(random(min, max + 1));
}
