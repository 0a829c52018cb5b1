import type { Activity } from '../activity/createActivity';
import { getLocalDate } from '../activity/dates';
import type { Species } from '../catalog/catalog';
import type { Clock } from '../services';
import type { Database, Table } from '../storage/createDatabase';
import { createRowsSchema } from '../storage/schemas';
import {
  beetleProgressSchema,
  calculateSizeLevel,
  countFeedsOnDate,
  getProgress,
  isFullOnDate,
  MAX_SIZE_LEVEL,
  type BeetleProgress,
  type ProgressRows,
} from './progressRules';

/** `full` counts nothing. `celebrated` is a feed at the highest Size Level. */
export type FeedOutcome = 'fed' | 'levelGained' | 'celebrated' | 'full';

export interface Progress {
  table: Table<ProgressRows>;
  recordSeen(species: Species): void;
  recordAnswer(speciesId: string, isCorrect: boolean): void;
  recordFeed(speciesId: string): FeedOutcome;
  toggleFavourite(speciesId: string): void;
  /** Clears progress, favourites and activity. */
  reset(): void;
}

export function createProgress(database: Database, clock: Clock, activity: Activity): Progress {
  const table = database.createTable<ProgressRows>({
    name: 'progress',
    version: 1,
    schema: createRowsSchema(beetleProgressSchema),
    emptyData: [],
  });

  function updateRow(speciesId: string, getChanges: (row: BeetleProgress) => Partial<BeetleProgress>): void {
    const rows = table.getState();
    const current = getProgress(rows, speciesId);
    void table.save([...rows.filter((row) => row !== current), { ...current, ...getChanges(current), speciesId }]);
  }

  return {
    table,
    recordSeen({ id, category }) {
      updateRow(id, ({ seenCount, firstSeenAt }) => ({
        seenCount: seenCount + 1,
        firstSeenAt: firstSeenAt ?? clock.getWallTime(),
      }));
      activity.recordView(category);
    },
    recordAnswer(speciesId, isCorrect) {
      updateRow(speciesId, ({ quizAsked, quizCorrect }) => ({
        quizAsked: quizAsked + 1,
        quizCorrect: quizCorrect + Number(isCorrect),
      }));
      activity.recordAnswer(isCorrect);
    },
    recordFeed(speciesId) {
      const today = getLocalDate(clock.getWallTime());
      const row = getProgress(table.getState(), speciesId);
      if (isFullOnDate(row, today)) return 'full';

      const feedCount = row.feedCount + 1;
      updateRow(speciesId, () => ({
        feedCount,
        lastFeedDate: today,
        dailyFeedCount: countFeedsOnDate(row, today) + 1,
      }));
      const previousLevel = calculateSizeLevel(row.feedCount);
      if (previousLevel === MAX_SIZE_LEVEL) return 'celebrated';
      return calculateSizeLevel(feedCount) > previousLevel ? 'levelGained' : 'fed';
    },
    toggleFavourite: (speciesId) => updateRow(speciesId, ({ isFavourite }) => ({ isFavourite: !isFavourite })),
    reset() {
      void table.save([]);
      activity.reset();
    },
  };
}
