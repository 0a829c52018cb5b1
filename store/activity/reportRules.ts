import { CATEGORIES, type Category } from '../catalog/catalog';
import { getDayStart, getLocalDate } from './dates';
import { createEmptyDailyStat, type DailyStat } from './tables';

export const REPORT_DAY_COUNT = 14;

export interface ReportDay extends DailyStat {
  dayStart: number;
}

export interface CategoryShare {
  category: Category;
  /** From 0 to 1. */
  share: number;
}

/** Today and the days before it, oldest first and zero-filled. */
export function listReportDays(dailyStats: readonly DailyStat[], now: number): ReportDay[] {
  return Array.from({ length: REPORT_DAY_COUNT }, (_, index) => {
    const dayStart = getDayStart(now, index + 1 - REPORT_DAY_COUNT);
    const date = getLocalDate(dayStart);
    return { ...(dailyStats.find((stat) => stat.date === date) ?? createEmptyDailyStat(date)), dayStart };
  });
}

export function sumDays(days: readonly DailyStat[], getValue: (day: DailyStat) => number): number {
  return days.reduce((sum, day) => sum + getValue(day), 0);
}

/** From 0 to 1, or `undefined` when `days` has no questions. */
export function calculateAccuracy(days: readonly DailyStat[]): number | undefined {
  const askedCount = sumDays(days, (day) => day.quizAsked);
  return askedCount > 0 ? sumDays(days, (day) => day.quizCorrect) / askedCount : undefined;
}

/** The viewed categories, largest share first. */
export function rankCategories(days: readonly DailyStat[]): CategoryShare[] {
  const viewCounts = CATEGORIES.map((category) => sumDays(days, (day) => day.categoryViews[category] ?? 0));
  const totalCount = viewCounts.reduce((sum, count) => sum + count);
  return CATEGORIES.map((category, index) => ({ category, share: viewCounts[index] / totalCount }))
    .filter(({ share }) => share > 0)
    .sort((a, b) => b.share - a.share);
}

/** Time alone does not count: a parent passes through Home on the way to the report. */
export function hasActivity(days: readonly DailyStat[]): boolean {
  return days.some(({ cardsViewed, quizAsked }) => cardsViewed > 0 || quizAsked > 0);
}
