import { getDayStart, getLocalDate } from '../../store/activity/dates';
import { REPORT_DAY_COUNT } from '../../store/activity/reportRules';
import { ALL_SPECIES, CATEGORIES } from '../../store/catalog/catalog';
import { createDailyStatRow, createProgressRow, UNLOCKED } from '../support/rows';
import { START_TIME } from '../support/startStore';

/** Ten times the usual three sessions and three rounds a day. */
const DAILY_COUNT = 30;
const INTERVAL_MS = 15 * 60_000;

const dayStarts = Array.from({ length: REPORT_DAY_COUNT }, (_, index) =>
  getDayStart(START_TIME, index + 1 - REPORT_DAY_COUNT),
);
const startTimes = dayStarts.flatMap((dayStart) =>
  Array.from({ length: DAILY_COUNT }, (_, index) => dayStart + index * INTERVAL_MS),
);

/** All 100 species played, and ten times the usual activity on every day that is kept. */
export const HEAVY_USE_TABLES = {
  entitlement: UNLOCKED,
  settings: { language: 'en', isMuted: false, autoIntervalSeconds: 5, timerMinutes: 45 },
  progress: ALL_SPECIES.map(({ id }) =>
    createProgressRow(id, {
      seenCount: 1200,
      firstSeenAt: dayStarts[0],
      feedCount: 1200,
      lastFeedDate: getLocalDate(dayStarts[0]),
      dailyFeedCount: 10,
      quizAsked: 1200,
      quizCorrect: 1100,
    }),
  ),
  dailyStats: dayStarts.map((dayStart) =>
    createDailyStatRow(getLocalDate(dayStart), {
      seconds: 18_000.125,
      cardsViewed: 1200,
      quizAsked: 300,
      quizCorrect: 250,
      categoryViews: Object.fromEntries(CATEGORIES.map((category) => [category, 200])),
    }),
  ),
  sessions: startTimes.map((startedAt) => ({ startedAt, endedAt: startedAt + 10 * 60_000 })),
  quizRounds: startTimes.map((startedAt) => ({ mode: 'silhouette', startedAt, questions: 10, correct: 10 })),
};
