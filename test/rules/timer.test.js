import { TIMER_LIMITS_MINUTES } from '../../store/settings/createSettings';
import { UNLOCKED } from '../support/rows';
import { START_TIME, startStore, stopStore } from '../support/startStore';
import { createRestTables, createTimerTables, MINUTE_MS } from '../support/timer';

const DAY_MS = 24 * 60 * MINUTE_MS;

async function startPlaying(options) {
  const store = await startStore(options);
  store.timer.enterChildScreen();
  return store;
}

async function stayInBackground(store, durationMs) {
  store.services.setAppStatus('background');
  await jest.advanceTimersByTimeAsync(durationMs);
  store.services.setAppStatus('active');
}

function getUsedSeconds(store) {
  return store.timer.table.getState().usedSeconds;
}

function getReportedSeconds(store) {
  return store.activity.dailyStats.getState().reduce((sum, { seconds }) => sum + seconds, 0);
}

function isResting(store) {
  return store.timer.table.getState().rest !== null;
}

function countWarnings(store) {
  return store.services.audio.playedSources.filter((source) => source.endsWith('/oneMinute.mp3')).length;
}

describe('counting', () => {
  test('counts foreground time on child screens for the timer and the report', async () => {
    const store = await startPlaying({ tables: createTimerTables() });

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([getUsedSeconds(store), getReportedSeconds(store)]).toEqual([60, 60]);
  });

  test('does not count time in the background', async () => {
    const store = await startPlaying({ tables: createTimerTables() });

    await stayInBackground(store, 5 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([getUsedSeconds(store), getReportedSeconds(store)]).toEqual([60, 60]);
  });

  test('does not count time after leaving the child screens', async () => {
    const store = await startStore({ tables: createTimerTables() });
    const leaveChildScreen = store.timer.enterChildScreen();
    await jest.advanceTimersByTimeAsync(2000);

    leaveChildScreen();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([getUsedSeconds(store), getReportedSeconds(store)]).toEqual([2, 2]);
  });

  test('does not report time in Rest', async () => {
    const store = await startPlaying({ tables: createRestTables() });

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(getReportedSeconds(store)).toBe(0);
  });

  test.each([DAY_MS, -DAY_MS])('ignores a clock change of %i ms during play', async (changeMs) => {
    const store = await startPlaying({ tables: createTimerTables(120) });

    jest.setSystemTime(START_TIME + changeMs);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([getUsedSeconds(store), getReportedSeconds(store)]).toEqual([180, 60]);
  });

  test('resumes within 5 s of where a force quit happened', async () => {
    const store = await startPlaying({ tables: createTimerTables() });
    await jest.advanceTimersByTimeAsync(9 * MINUTE_MS + 9000);

    stopStore(store);
    const restartedStore = await startPlaying({ storage: store.services.storage });

    expect(getUsedSeconds(restartedStore)).toBe(545);
  });

  test('saves on going to the background', async () => {
    const store = await startPlaying({ tables: createTimerTables() });
    await jest.advanceTimersByTimeAsync(3000);

    store.services.setAppStatus('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(store.services.storage.readTable('timer').usedSeconds).toBe(3);
  });
});

describe('limit', () => {
  test.each(TIMER_LIMITS_MINUTES)('of %i minutes starts a Rest of the same length', async (timerMinutes) => {
    const store = await startPlaying({ tables: { entitlement: UNLOCKED, settings: { timerMinutes } } });
    const limitMs = timerMinutes * MINUTE_MS;

    await jest.advanceTimersByTimeAsync(limitMs);

    expect(store.timer.table.getState().rest).toEqual({ endsAt: START_TIME + 2 * limitMs, durationMs: limitMs });
  });

  test.each([
    ['is Off', { entitlement: UNLOCKED }],
    ['is set but the app is locked', { settings: { timerMinutes: 10 } }],
  ])('starts no Rest when it %s', async (_condition, tables) => {
    const store = await startPlaying({ tables });

    await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);

    expect(isResting(store)).toBe(false);
  });

  test.each([
    [539, 0],
    [540, 1],
    [599, 1],
  ])('after %i s has been announced %i times', async (playedSeconds, warningCount) => {
    const store = await startPlaying({ tables: createTimerTables() });

    await jest.advanceTimersByTimeAsync(playedSeconds * 1000);

    expect(countWarnings(store)).toBe(warningCount);
  });
});

describe('used time', () => {
  test('resets when the limit changes', async () => {
    const store = await startStore({ tables: createTimerTables(300) });

    store.timer.setLimit(15);

    expect(getUsedSeconds(store)).toBe(0);
  });

  test('is kept when the same limit is chosen again', async () => {
    const store = await startStore({ tables: createTimerTables(300) });

    store.timer.setLimit(10);

    expect(getUsedSeconds(store)).toBe(300);
  });

  test('is kept when the gate is passed outside Rest', async () => {
    const store = await startStore({ tables: createTimerTables(300) });
    const question = store.gate.createQuestion();

    store.gate.submitAnswer(question, question.product);

    expect(getUsedSeconds(store)).toBe(300);
  });

  const ABSENCE_CASES = [
    [10 * MINUTE_MS - 1, 300],
    [10 * MINUTE_MS, 0],
  ];

  test.each(ABSENCE_CASES)('after %i ms in the background is %i s', async (absenceMs, usedSeconds) => {
    const store = await startPlaying({ tables: createTimerTables(300) });

    await stayInBackground(store, absenceMs);

    expect(getUsedSeconds(store)).toBe(usedSeconds);
  });

  test.each(ABSENCE_CASES)('after %i ms with the app closed is %i s', async (absenceMs, usedSeconds) => {
    const tables = createTimerTables(300);
    await jest.advanceTimersByTimeAsync(absenceMs);

    const store = await startPlaying({ tables });

    expect(getUsedSeconds(store)).toBe(usedSeconds);
  });
});

describe('Rest', () => {
  test.each([
    [10 * MINUTE_MS - 1, true],
    [10 * MINUTE_MS, false],
  ])('after %i ms is active: %s', async (elapsedMs, isActive) => {
    const store = await startPlaying({ tables: createRestTables() });

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(isResting(store)).toBe(isActive);
  });

  test('resets the used time when it elapses', async () => {
    const store = await startPlaying({ tables: createRestTables() });

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(getUsedSeconds(store)).toBe(0);
  });

  test('ends at the gate and resets the used time', async () => {
    const store = await startStore({ tables: createRestTables() });
    const question = store.gate.createQuestion();

    store.gate.submitAnswer(question, question.product);

    expect([isResting(store), getUsedSeconds(store)]).toEqual([false, 0]);
  });

  test('elapses while the app is closed', async () => {
    const tables = createRestTables();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    const store = await startStore({ tables });

    expect(isResting(store)).toBe(false);
  });

  test('has at most the limit remaining at a launch after a backward clock change', async () => {
    const tables = createRestTables();
    jest.setSystemTime(START_TIME - DAY_MS);

    const store = await startPlaying({ tables });

    expect(store.timer.table.getState().rest.endsAt - Date.now()).toBe(10 * MINUTE_MS);
  });

  test('ends within the limit of the first tick after a backward clock change', async () => {
    const store = await startPlaying({ tables: createRestTables() });

    jest.setSystemTime(START_TIME - DAY_MS);
    await jest.advanceTimersByTimeAsync(5000 + 10 * MINUTE_MS);

    expect(isResting(store)).toBe(false);
  });
});
