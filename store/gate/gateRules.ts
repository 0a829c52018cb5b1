import { pickRandom, type Random } from '../random/random';

const FACTORS = [3, 4, 5, 6, 7, 8, 9];

export interface GateQuestion {
  left: number;
  right: number;
  product: number;
}

const ALL_QUESTIONS = FACTORS.flatMap((left) =>
  FACTORS.map((right): GateQuestion => ({ left, right, product: left * right })),
);
const DISTINCT_PRODUCTS = [...new Set(ALL_QUESTIONS.map(({ product }) => product))];

/** Uniform over the products other than `previousProduct`, so that no guess is better than another. */
export function createGateQuestion(random: Random, previousProduct?: number): GateQuestion {
  const product = pickRandom(
    DISTINCT_PRODUCTS.filter((candidate) => candidate !== previousProduct),
    random,
  );
  return pickRandom(
    ALL_QUESTIONS.filter((question) => question.product === product),
    random,
  );
}
