import type { Species } from '../catalog/catalog';
import { getImageMetadata } from '../catalog/images';
import { isMastered, rankSpecies, type BeetleProgress, type ProgressRows } from '../progress/progressRules';
import { shuffleItems, type Random } from '../random/random';

export const QUIZ_MODES = ['picture', 'silhouette'] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];

export const QUESTION_COUNT = 10;
const CHOICE_COUNT = 3;
const MAX_REVIEW_COUNT = 5;

export const STAR_COUNTS = [1, 2, 3] as const;
export type StarCount = (typeof STAR_COUNTS)[number];

export interface Question {
  target: Species;
  choices: readonly Species[];
}

export interface RoundOptions {
  speciesList: readonly Species[];
  progressRows: ProgressRows;
  /** Keeps species with similar silhouettes out of one question. */
  showsSilhouette: boolean;
  random: Random;
}

export function createQuestions(options: RoundOptions): Question[] {
  return selectTargets(options).map((target) => ({ target, choices: selectChoices(target, options) }));
}

export function calculateStarCount(correctCount: number): StarCount {
  if (correctCount >= 9) return 3;
  return correctCount >= 6 ? 2 : 1;
}

/** Reviews species that were asked and are not mastered: missed ones first, then those asked most often. */
function selectTargets({ speciesList, progressRows, random }: RoundOptions): Species[] {
  const candidates = shuffleItems(speciesList, random);
  const wasMissed = (row: BeetleProgress): boolean => row.quizCorrect < row.quizAsked;
  const unmastered = rankSpecies(candidates, progressRows, {
    isIncluded: (row) => row.quizAsked > 0 && !isMastered(row),
    compare: (a, b) => Number(wasMissed(b)) - Number(wasMissed(a)) || b.quizAsked - a.quizAsked,
  });
  const others = candidates.filter((species) => !unmastered.includes(species));
  const byPriority = [...unmastered.slice(0, MAX_REVIEW_COUNT), ...others, ...unmastered.slice(MAX_REVIEW_COUNT)];
  return shuffleItems(byPriority.slice(0, QUESTION_COUNT), random);
}

function selectChoices(target: Species, { speciesList, showsSilhouette, random }: RoundOptions): Species[] {
  const getGroupId = ({ id }: Species): string => (showsSilhouette ? getImageMetadata(id).silhouetteGroupId : id);
  const shuffled = shuffleItems(speciesList, random);
  const candidates = [
    ...shuffled.filter(({ category }) => category === target.category),
    ...shuffled.filter(({ category }) => category !== target.category),
  ];
  const choices = [target];
  for (const candidate of candidates) {
    if (choices.length === CHOICE_COUNT) break;
    if (choices.every((choice) => getGroupId(choice) !== getGroupId(candidate))) choices.push(candidate);
  }
  return shuffleItems(choices, random);
}
