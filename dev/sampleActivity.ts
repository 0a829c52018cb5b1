import { getDayStart, getLocalDate } from '../store/activity/dates';
import type { DailyStat } from '../store/activity/tables';
import type { Species } from '../store/catalog/catalog';
import type { BeetleProgress } from '../store/progress/progressRules';

const DAY_COUNT = 14;

/** Two weeks of play ending at `now`, with two days off. */
export function createSampleDailyStats(now: number): DailyStat[] {
  return Array.from({ length: DAY_COUNT }, (_, dayIndex) => dayIndex)
    .filter((dayIndex) => dayIndex % 7 !== 4)
    .map((dayIndex) => {
      const intensity = 2 + ((dayIndex * 5 + 3) % 6);
      const quizAsked = dayIndex % 5 === 3 ? 0 : 20;
      return {
        date: getLocalDate(getDayStart(now, -dayIndex)),
        seconds: intensity * 230,
        cardsViewed: intensity * 5 + 3,
        quizAsked,
        quizCorrect: quizAsked && 19 - Math.floor(dayIndex / 2) - (dayIndex % 3),
        categoryViews: { rhinoceros: intensity * 3, stag: intensity * 2, jewel: 2, other: 1 },
      };
    });
}

export function createSampleProgress(speciesList: readonly Species[], now: number): BeetleProgress[] {
  return speciesList.map(({ id }, index) => ({
    speciesId: id,
    seenCount: 1 + ((index * 7) % 9),
    firstSeenAt: getDayStart(now, -(index % DAY_COUNT)),
    isFavourite: index % 4 === 0,
    feedCount: Math.max(0, 16 - index * 2),
    lastFeedDate: null,
    dailyFeedCount: 0,
    quizAsked: index % 6,
    quizCorrect: index % 4 === 1 ? 0 : index % 6,
  }));
}
