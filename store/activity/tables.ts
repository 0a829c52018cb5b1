import * as v from 'valibot';
import { CATEGORIES } from '../catalog/catalog';
import { QUIZ_MODES } from '../quiz/quizRules';
import type { TableDefinition } from '../storage/createDatabase';
import { countSchema, createRowsSchema, dateSchema, secondsSchema, timestampSchema } from '../storage/schemas';

const dailyStatSchema = v.object({
  date: dateSchema,
  seconds: secondsSchema,
  cardsViewed: countSchema,
  quizAsked: countSchema,
  quizCorrect: countSchema,
  categoryViews: v.record(v.picklist(CATEGORIES), countSchema),
});
const sessionSchema = v.object({ startedAt: timestampSchema, endedAt: timestampSchema });
const quizRoundSchema = v.object({
  mode: v.picklist(QUIZ_MODES),
  startedAt: timestampSchema,
  questions: countSchema,
  correct: countSchema,
});

export type DailyStat = v.InferOutput<typeof dailyStatSchema>;
export type Session = v.InferOutput<typeof sessionSchema>;
export type QuizRound = v.InferOutput<typeof quizRoundSchema>;

export const DAILY_STATS_TABLE: TableDefinition<readonly DailyStat[]> = {
  name: 'dailyStats',
  version: 1,
  schema: createRowsSchema(dailyStatSchema),
  emptyData: [],
};

export const SESSIONS_TABLE: TableDefinition<readonly Session[]> = {
  name: 'sessions',
  version: 1,
  schema: createRowsSchema(sessionSchema),
  emptyData: [],
};

export const QUIZ_ROUNDS_TABLE: TableDefinition<readonly QuizRound[]> = {
  name: 'quizRounds',
  version: 1,
  schema: createRowsSchema(quizRoundSchema),
  emptyData: [],
};

export function createEmptyDailyStat(date: string): DailyStat {
  return { date, seconds: 0, cardsViewed: 0, quizAsked: 0, quizCorrect: 0, categoryViews: {} };
}
