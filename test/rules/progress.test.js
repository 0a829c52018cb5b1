import { feedBeetle } from '../../store/progress/feedBeetle';
import {
  calculateLevelFraction,
  calculateSizeLevel,
  getProgress,
  isMastered,
} from '../../store/progress/progressRules';
import { ATLAS, createProgressRow, HERCULES } from '../support/rows';
import { getClipSource, getEffectSource, getSpecies } from '../support/species';
import { START_TIME, startStore } from '../support/startStore';

const FULL_TODAY = { feedCount: 10, lastFeedDate: '2027-01-10', dailyFeedCount: 10 };

async function startWithRow(fields) {
  const store = await startStore({ tables: { progress: [createProgressRow(HERCULES, fields)] } });
  return { store, output: store.services.audio, getRow: () => getProgress(store.progress.table.getState(), HERCULES) };
}

test('the Size Level rises with every third feed, up to 5', () => {
  expect([0, 2, 3, 5, 6, 14, 15, 18, 300].map(calculateSizeLevel)).toEqual([0, 0, 1, 1, 2, 4, 5, 5, 5]);
});

test('each feed earns a third of the next Size Level, until the highest', () => {
  expect([0, 1, 2, 3, 14, 15, 16].map(calculateLevelFraction)).toEqual([0, 1 / 3, 2 / 3, 0, 2 / 3, 0, 0]);
});

test.each([
  { quizAsked: 0, quizCorrect: 0, expected: false },
  { quizAsked: 2, quizCorrect: 2, expected: false },
  { quizAsked: 3, quizCorrect: 3, expected: true },
  { quizAsked: 4, quizCorrect: 3, expected: false },
  { quizAsked: 5, quizCorrect: 4, expected: true },
])('isMastered is $expected at $quizCorrect correct of $quizAsked', ({ expected, ...fields }) => {
  expect(isMastered(createProgressRow(HERCULES, fields))).toBe(expected);
});

describe('feeding', () => {
  test('counts ten feeds a day and no more', async () => {
    const { store, getRow } = await startWithRow();

    for (let index = 0; index < 12; index++) feedBeetle(store, HERCULES);

    expect(getRow()).toMatchObject(FULL_TODAY);
  });

  test('a full beetle says so', async () => {
    const { store, output } = await startWithRow(FULL_TODAY);

    feedBeetle(store, HERCULES);

    expect(output.playedSources).toEqual([getClipSource('phrases/full')]);
  });

  test('one full beetle does not fill another', async () => {
    const { store } = await startWithRow(FULL_TODAY);

    expect(feedBeetle(store, ATLAS)).toBe('fed');
  });

  test('the daily count restarts at local midnight', async () => {
    const { store, getRow } = await startWithRow(FULL_TODAY);
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 59));
    feedBeetle(store, HERCULES);

    jest.setSystemTime(new Date(2027, 0, 11));
    feedBeetle(store, HERCULES);

    expect(getRow()).toMatchObject({ feedCount: 11, lastFeedDate: '2027-01-11', dailyFeedCount: 1 });
  });

  test('a gained level is celebrated with a sound, a phrase and a haptic', async () => {
    const { store, output } = await startWithRow({ feedCount: 2 });

    feedBeetle(store, HERCULES);

    expect(output.playedSources).toEqual([getEffectSource('celebration'), getClipSource('phrases/levelUp')]);
    expect(store.services.playHaptic).toHaveBeenCalledWith('success');
  });

  test('a feed at level 5 celebrates and still counts', async () => {
    const { store, output, getRow } = await startWithRow({ feedCount: 15 });

    feedBeetle(store, HERCULES);

    expect(output.playedSources).toEqual([getEffectSource('celebration')]);
    expect(getRow()).toMatchObject({ feedCount: 16, dailyFeedCount: 1 });
  });
});

describe('seeing a species', () => {
  test('keeps the time of the first sighting', async () => {
    const { store, getRow } = await startWithRow();
    store.progress.recordSeen(getSpecies(HERCULES));

    await jest.advanceTimersByTimeAsync(60_000);
    store.progress.recordSeen(getSpecies(HERCULES));

    expect(getRow()).toMatchObject({ seenCount: 2, firstSeenAt: START_TIME });
  });

  test("adds to today's cards and category views", async () => {
    const { store } = await startWithRow();

    store.progress.recordSeen(getSpecies(HERCULES));
    await jest.advanceTimersByTimeAsync(0);

    expect(store.services.storage.readTable('dailyStats')).toMatchObject([
      { date: '2027-01-10', cardsViewed: 1, categoryViews: { rhinoceros: 1 } },
    ]);
  });
});

test('progress does not decay during a year of absence', async () => {
  const fields = { ...FULL_TODAY, seenCount: 4, quizAsked: 3, quizCorrect: 3, isFavourite: true };
  jest.setSystemTime(new Date(2028, 0, 10));

  const { getRow } = await startWithRow(fields);

  expect(getRow()).toMatchObject(fields);
});
