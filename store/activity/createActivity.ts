import type { Category } from '../catalog/catalog';
import type { Clock } from '../services';
import type { Database, Table } from '../storage/createDatabase';
import { getDayStart, getLocalDate, splitAtMidnight, type TimeSpan } from './dates';
import { REPORT_DAY_COUNT } from './reportRules';
import {
  createEmptyDailyStat,
  DAILY_STATS_TABLE,
  QUIZ_ROUNDS_TABLE,
  SESSIONS_TABLE,
  type DailyStat,
  type QuizRound,
} from './tables';

/** Play that resumes within this gap, on the same day, continues the last session. */
const MAX_SESSION_GAP_MS = 60_000;

export interface Activity {
  dailyStats: Table<readonly DailyStat[]>;
  recordView(category: Category): void;
  recordAnswer(isCorrect: boolean): void;
  recordRound(round: QuizRound): void;
  /** Records play that lasted `durationMs` and ends now. */
  recordPlayTime(durationMs: number): void;
  /** Deletes the rows from before the report's first day. */
  pruneRows(): void;
  reset(): void;
}

export function createActivity(database: Database, clock: Clock): Activity {
  const dailyStats = database.createTable(DAILY_STATS_TABLE);
  const sessions = database.createTable(SESSIONS_TABLE);
  const quizRounds = database.createTable(QUIZ_ROUNDS_TABLE);

  function updateDay(timestamp: number, getChanges: (stat: DailyStat) => Partial<DailyStat>): void {
    const date = getLocalDate(timestamp);
    const rows = dailyStats.getState();
    const stat = rows.find((row) => row.date === date) ?? createEmptyDailyStat(date);
    void dailyStats.save([...rows.filter((row) => row !== stat), { ...stat, ...getChanges(stat) }]);
  }

  function recordSession(span: TimeSpan): void {
    const rows = sessions.getState();
    const last = rows.at(-1);
    const isContinuation =
      last &&
      Math.abs(span.startedAt - last.endedAt) <= MAX_SESSION_GAP_MS &&
      getLocalDate(last.startedAt) === getLocalDate(span.startedAt);
    void sessions.save(isContinuation ? [...rows.slice(0, -1), { ...last, endedAt: span.endedAt }] : [...rows, span]);
  }

  return {
    dailyStats,
    recordView(category) {
      updateDay(clock.getWallTime(), ({ cardsViewed, categoryViews }) => ({
        cardsViewed: cardsViewed + 1,
        categoryViews: { ...categoryViews, [category]: (categoryViews[category] ?? 0) + 1 },
      }));
    },
    recordAnswer(isCorrect) {
      updateDay(clock.getWallTime(), ({ quizAsked, quizCorrect }) => ({
        quizAsked: quizAsked + 1,
        quizCorrect: quizCorrect + Number(isCorrect),
      }));
    },
    recordRound: (round) => void quizRounds.save([...quizRounds.getState(), round]),
    recordPlayTime(durationMs) {
      const endedAt = clock.getWallTime();
      for (const span of splitAtMidnight({ startedAt: endedAt - durationMs, endedAt })) {
        updateDay(span.startedAt, ({ seconds }) => ({ seconds: seconds + (span.endedAt - span.startedAt) / 1000 }));
        recordSession(span);
      }
    },
    pruneRows() {
      const windowStart = getDayStart(clock.getWallTime(), 1 - REPORT_DAY_COUNT);
      deleteRows(dailyStats, ({ date }) => date < getLocalDate(windowStart));
      deleteRows(sessions, ({ startedAt }) => startedAt < windowStart);
      deleteRows(quizRounds, ({ startedAt }) => startedAt < windowStart);
    },
    reset() {
      for (const table of [dailyStats, sessions, quizRounds]) void table.save([]);
    },
  };
}

function deleteRows<Row>(table: Table<readonly Row[]>, isExpired: (row: Row) => boolean): void {
  const rows = table.getState();
  if (rows.some(isExpired)) void table.save(rows.filter((row) => !isExpired(row)));
}
