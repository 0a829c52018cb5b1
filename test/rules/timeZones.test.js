/** @jest-environment <rootDir>/test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { getLocalDate, splitAtMidnight } from '../../store/activity/dates';
import { listReportDays } from '../../store/activity/reportRules';
import { createDailyStatRow, HERCULES } from '../support/rows';
import { startStore } from '../support/startStore';
import { createRestTables, MINUTE_MS } from '../support/timer';

const HOUR_MS = 60 * MINUTE_MS;

function listStoredSeconds(store) {
  return store.activity.dailyStats.getState().map(({ date, seconds }) => [date, seconds]);
}

/** `dayCount` consecutive dates that end on `lastDate`. UTC has no daylight saving, so each day is 24 hours. */
function listDates(lastDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.parse(lastDate) - (dayCount - 1 - index) * 24 * HOUR_MS).toISOString().slice(0, 10),
  );
}

describe.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Asia/Tokyo', '+09:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['Europe/London', '+00:00'],
  ['America/St_Johns', '-03:30'],
  ['Pacific/Pago_Pago', '-11:00'],
])('in %s', (timeZone, offset) => {
  const midnight = Date.parse(`2027-01-01T00:00${offset}`);

  beforeEach(() => setTimeZone(timeZone));

  test('the date changes at local midnight', () => {
    expect([getLocalDate(midnight - 1), getLocalDate(midnight)]).toEqual(['2026-12-31', '2027-01-01']);
  });

  test('play across midnight is split between the two days', async () => {
    jest.setSystemTime(midnight - 32_000);
    const store = await startStore();
    store.timer.enterChildScreen();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listStoredSeconds(store)).toEqual([
      ['2026-12-31', 32],
      ['2027-01-01', 28],
    ]);
  });

  test('a session is split at midnight', async () => {
    jest.setSystemTime(midnight - 32_000);
    const store = await startStore();
    store.timer.enterChildScreen();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(store.services.storage.readTable('sessions')).toEqual([
      { startedAt: midnight - 32_000, endedAt: midnight },
      { startedAt: midnight, endedAt: midnight + 28_000 },
    ]);
  });

  test('the report ends on the local date', () => {
    const days = listReportDays([], midnight);

    expect(days.map(({ date }) => date)).toEqual(listDates('2027-01-01', 14));
  });

  test("pruning cuts at the local midnight that starts the report's first day", async () => {
    const keptSession = { startedAt: midnight, endedAt: midnight + 1000 };
    jest.setSystemTime(Date.parse(`2027-01-14T23:59${offset}`));

    const store = await startStore({
      tables: { sessions: [{ startedAt: midnight - 1, endedAt: midnight }, keptSession] },
    });

    expect(store.services.storage.readTable('sessions')).toEqual([keptSession]);
  });

  test('a full beetle eats again at local midnight', async () => {
    jest.setSystemTime(midnight - 1);
    const { progress } = await startStore();
    for (let index = 0; index < 10; index++) progress.recordFeed(HERCULES);

    const outcomeBefore = progress.recordFeed(HERCULES);
    jest.setSystemTime(midnight);
    const outcomeAfter = progress.recordFeed(HERCULES);

    expect([outcomeBefore, outcomeAfter]).toEqual(['full', 'fed']);
  });
});

// Santiago changes its clocks at midnight, so 5 September starts at 01:00.
describe.each([
  { timeZone: 'America/New_York', start: '2027-03-14T00:00-05:00', hourCount: 23 },
  { timeZone: 'America/New_York', start: '2027-11-07T00:00-04:00', hourCount: 25 },
  { timeZone: 'Europe/Berlin', start: '2027-03-28T00:00+01:00', hourCount: 23 },
  { timeZone: 'Australia/Lord_Howe', start: '2027-04-04T00:00+11:00', hourCount: 24.5 },
  { timeZone: 'America/Santiago', start: '2027-09-05T01:00-03:00', hourCount: 23 },
  { timeZone: 'America/Santiago', start: '2027-04-03T00:00-03:00', hourCount: 25 },
])('on the $hourCount-hour day that starts at $start in $timeZone', ({ timeZone, start, hourCount }) => {
  const date = start.slice(0, 10);
  const dayStart = Date.parse(start);
  const dayEnd = dayStart + hourCount * HOUR_MS;

  beforeEach(() => setTimeZone(timeZone));

  test('a span is split at both ends of the day', () => {
    const spans = splitAtMidnight({ startedAt: dayStart - HOUR_MS, endedAt: dayEnd + HOUR_MS });

    expect(spans.map(({ startedAt, endedAt }) => (endedAt - startedAt) / HOUR_MS)).toEqual([1, hourCount, 1]);
  });

  test.each([
    ['first', dayStart],
    ['last', dayEnd - 1],
  ])('the report has 14 consecutive dates at its %s instant', (_name, now) => {
    const days = listReportDays([], now);

    expect(days.map((day) => day.date)).toEqual(listDates(date, 14));
  });

  test('pruning the next morning keeps exactly 14 days', async () => {
    jest.setSystemTime(dayEnd);
    const dates = listDates(getLocalDate(dayEnd), 15);

    const store = await startStore({ tables: { dailyStats: dates.map((rowDate) => createDailyStatRow(rowDate)) } });

    expect(store.activity.dailyStats.getState().map((row) => row.date)).toEqual(dates.slice(1));
  });
});

describe.each([
  ['forward', '2027-03-14T01:55-05:00'],
  ['back', '2027-11-07T01:55-04:00'],
])('when the clocks in New York go %s', (_direction, time) => {
  beforeEach(() => {
    setTimeZone('America/New_York');
    jest.setSystemTime(Date.parse(time));
  });

  test('ten minutes of play are recorded as ten minutes', async () => {
    const store = await startStore();
    store.timer.enterChildScreen();

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(listStoredSeconds(store)).toEqual([[time.slice(0, 10), 600]]);
  });

  test.each([
    [9, true],
    [10, false],
  ])('after %i minutes a 10-minute Rest is active: %s', async (elapsedMinutes, isActive) => {
    const store = await startStore({ tables: createRestTables() });
    store.timer.enterChildScreen();

    await jest.advanceTimersByTimeAsync(elapsedMinutes * MINUTE_MS);

    expect(store.timer.table.getState().rest !== null).toBe(isActive);
  });
});

test('a day recorded before a change to an earlier time zone is kept', async () => {
  jest.setSystemTime(Date.parse('2027-01-11T01:00+09:00'));
  setTimeZone('Asia/Tokyo');
  const { activity } = await startStore();
  activity.recordView('stag');

  setTimeZone('Pacific/Honolulu');
  activity.pruneRows();
  activity.recordView('stag');

  expect(activity.dailyStats.getState().map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-10']);
});
