import { calculateAccuracy, listReportDays, rankCategories } from '../../store/activity/reportRules';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { rankFavourites } from '../../store/progress/progressRules';
import { createDailyStatRow, createProgressRow, HERCULES } from '../support/rows';
import { START_TIME, startStore } from '../support/startStore';
import { createRestTables } from '../support/timer';

const DAY_MS = 86_400_000;
const [FIRST, SECOND, THIRD] = ALL_SPECIES.map(({ id }) => id);

function createActivityTables(date) {
  const startedAt = new Date(`${date}T12:00`).getTime();
  return {
    dailyStats: [createDailyStatRow(date, { cardsViewed: 1 })],
    sessions: [{ startedAt, endedAt: startedAt + 1000 }],
    quizRounds: [{ mode: 'picture', startedAt, questions: 10, correct: 7 }],
  };
}

function readTables(store, tableNames) {
  return Object.fromEntries(tableNames.map((name) => [name, store.services.storage.readTable(name)]));
}

function listFavouriteIds(rows) {
  return rankFavourites(ALL_SPECIES, rows).map(({ id }) => id);
}

describe('days', () => {
  test('are today and the 13 days before it', () => {
    const days = listReportDays([], START_TIME);

    expect([days.length, days[0].date, days.at(-1).date]).toEqual([14, '2026-12-28', '2027-01-10']);
  });

  test('without a row are zero', () => {
    const days = listReportDays([createDailyStatRow('2027-01-09', { cardsViewed: 3 })], START_TIME);

    expect(days.map(({ cardsViewed }) => cardsViewed)).toEqual([...Array(12).fill(0), 3, 0]);
  });

  test('hide a row dated in the future', () => {
    const days = listReportDays([createDailyStatRow('2027-01-11', { cardsViewed: 3 })], START_TIME);

    expect(days.map(({ cardsViewed }) => cardsViewed)).toEqual(Array(14).fill(0));
  });

  test('have no accuracy without questions', () => {
    expect(calculateAccuracy([createDailyStatRow('2027-01-10')])).toBeUndefined();
  });

  test('weight the overall accuracy by their question counts', () => {
    const days = [
      createDailyStatRow('2027-01-09', { quizAsked: 1, quizCorrect: 1 }),
      createDailyStatRow('2027-01-10', { quizAsked: 9, quizCorrect: 0 }),
    ];

    expect(calculateAccuracy(days)).toBe(0.1);
  });

  test('are recorded before the purchase', async () => {
    const store = await startStore();
    store.timer.enterChildScreen();

    store.progress.recordSeen(ALL_SPECIES[0]);
    store.progress.recordAnswer(FIRST, true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(store.services.storage.readTable('dailyStats')).toEqual([
      {
        date: '2027-01-10',
        seconds: 5,
        cardsViewed: 1,
        quizAsked: 1,
        quizCorrect: 1,
        categoryViews: { [ALL_SPECIES[0].category]: 1 },
      },
    ]);
  });
});

describe('categories', () => {
  test('are ranked by their share of the views of all days', () => {
    const days = [
      createDailyStatRow('2027-01-09', { categoryViews: { stag: 1, jewel: 1 } }),
      createDailyStatRow('2027-01-10', { categoryViews: { jewel: 2 } }),
    ];

    expect(rankCategories(days)).toEqual([
      { category: 'jewel', share: 0.75 },
      { category: 'stag', share: 0.25 },
    ]);
  });

  test('are empty without views', () => {
    expect(rankCategories(listReportDays([], START_TIME))).toEqual([]);
  });
});

describe('favourites', () => {
  test('put a heart before any number of views', () => {
    const rows = [createProgressRow(FIRST, { seenCount: 99 }), createProgressRow(SECOND, { isFavourite: true })];

    expect(listFavouriteIds(rows)).toEqual([SECOND, FIRST]);
  });

  test('are then ranked by views plus feeds', () => {
    const rows = [
      createProgressRow(FIRST, { seenCount: 4 }),
      createProgressRow(SECOND, { seenCount: 2, feedCount: 3 }),
    ];

    expect(listFavouriteIds(rows)).toEqual([SECOND, FIRST]);
  });

  test('break ties by species order', () => {
    const rows = [THIRD, FIRST, SECOND].map((id) => createProgressRow(id, { seenCount: 1 }));

    expect(listFavouriteIds(rows)).toEqual([FIRST, SECOND, THIRD]);
  });

  test('omit a species that was only asked in a quiz', () => {
    expect(listFavouriteIds([createProgressRow(FIRST, { quizAsked: 2 })])).toEqual([]);
  });
});

describe('pruning at start', () => {
  test("deletes the rows of the day before the report's first day", async () => {
    const tables = createActivityTables('2026-12-27');

    const store = await startStore({ tables });

    expect(readTables(store, Object.keys(tables))).toEqual({ dailyStats: [], sessions: [], quizRounds: [] });
  });

  test.each([
    ["the report's first day", '2026-12-28'],
    ['a day in the future', '2027-03-01'],
  ])('keeps the rows of %s', async (_name, date) => {
    const tables = createActivityTables(date);

    const store = await startStore({ tables });

    expect(readTables(store, Object.keys(tables))).toEqual(tables);
  });

  test('keeps progress of any age', async () => {
    const progress = [createProgressRow(HERCULES, { seenCount: 1, firstSeenAt: START_TIME - 900 * DAY_MS })];

    const store = await startStore({ tables: { progress } });

    expect(store.progress.table.getState()).toEqual(progress);
  });
});

describe('reset', () => {
  test('clears progress, favourites and activity', async () => {
    const tables = {
      ...createActivityTables('2027-01-10'),
      progress: [createProgressRow(HERCULES, { isFavourite: true })],
    };
    const store = await startStore({ tables });

    store.progress.reset();
    await jest.advanceTimersByTimeAsync(0);

    expect(readTables(store, Object.keys(tables))).toEqual({
      dailyStats: [],
      sessions: [],
      quizRounds: [],
      progress: [],
    });
  });

  test('keeps the entitlement, the settings, the used time and Rest', async () => {
    const tables = createRestTables();
    const store = await startStore({ tables });

    store.progress.reset();
    await jest.advanceTimersByTimeAsync(0);

    expect(readTables(store, Object.keys(tables))).toEqual(tables);
  });
});
