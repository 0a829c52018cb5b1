import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StoreProvider } from '../../components/providers/StoreProvider';
import { createFakeBilling } from '../../dev/billing.fake';
import { createAdjustableClock } from '../../dev/clock';
import { createDeveloperFrame } from '../../dev/DeveloperFrame';
import { listReportDays } from '../../store/activity/reportRules';
import { buyUnlock, getPurchaseStatus, isUnlocked, restoreUnlock, resumeFromBackground } from '../support/billing';
import { createFakeClock } from '../support/fakes';
import { UNLOCKED } from '../support/rows';
import { START_TIME, startStore } from '../support/startStore';
import { createRestTables, createTimerTables } from '../support/timer';

async function renderFrame(tables) {
  const standIns = { billing: createFakeBilling(), clock: createAdjustableClock(createFakeClock()) };
  const store = await startStore({ ...standIns, tables });
  const DeveloperFrame = createDeveloperFrame(standIns);
  render(
    <StoreProvider store={store}>
      <DeveloperFrame />
    </StoreProvider>,
  );
  return store;
}

async function renderControls(tables) {
  const store = await renderFrame(tables);
  await pressChip('Developer controls');
  return store;
}

async function pressChip(label) {
  fireEvent.press(screen.getByText(label));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('start collapsed', async () => {
  await renderFrame();

  expect(screen.getByText('Developer controls')).toBeOnTheScreen();
  expect(screen.queryByText('Outcome')).toBeNull();
});

test('can be hidden', async () => {
  await renderFrame();

  await pressChip('Hide until reload');

  expect(screen.queryByTestId('developer-bar')).toBeNull();
});

test.each([
  ['cancelled', 'ready'],
  ['pending', 'pending'],
  ['failed', 'failed'],
  ['offline', 'offline'],
])('the outcome "%s" ends a purchase with the status %s', async (label, status) => {
  const store = await renderControls();
  await pressChip(label);

  await buyUnlock(store);

  expect([getPurchaseStatus(store), isUnlocked(store)]).toEqual([status, false]);
});

test('the longest delay exceeds the billing timeout', async () => {
  const store = await renderControls();
  await pressChip('20 s');

  await buyUnlock(store);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(getPurchaseStatus(store)).toBe('failed');
});

test('Approve unlocks', async () => {
  const store = await renderControls();

  await pressChip('Approve');

  expect(isUnlocked(store)).toBe(true);
});

test('Refund relocks', async () => {
  const store = await renderControls({ entitlement: UNLOCKED });

  await pressChip('Refund');

  expect(isUnlocked(store)).toBe(false);
});

test('Earlier purchase is found by Restore and not by a resume', async () => {
  const store = await renderControls();
  await pressChip('Earlier purchase');

  await resumeFromBackground(store);
  const wasUnlockedOnResume = isUnlocked(store);
  await restoreUnlock(store);

  expect([wasUnlockedOnResume, isUnlocked(store)]).toEqual([false, true]);
});

test('advancing the clock during play starts Rest at the next tick', async () => {
  const store = await renderControls(createTimerTables());
  store.timer.enterChildScreen();

  await pressChip('+9 min');
  await pressChip('+1 min');
  await jest.advanceTimersByTimeAsync(5000);

  expect(store.timer.table.getState().rest).not.toBeNull();
});

test('advancing the clock during Rest ends it at the next tick', async () => {
  const store = await renderControls(createRestTables());
  store.timer.enterChildScreen();

  await pressChip('+45 min');
  await jest.advanceTimersByTimeAsync(5000);

  expect(store.timer.table.getState().rest).toBeNull();
});

test('sample activity fills the report, with two days off', async () => {
  const store = await renderControls();

  await pressChip('Load sample activity');

  const days = listReportDays(store.activity.dailyStats.getState(), START_TIME);
  expect(days.filter(({ cardsViewed }) => cardsViewed > 0)).toHaveLength(12);
});

test('sample activity passes validation at the next launch', async () => {
  const store = await renderControls({ entitlement: UNLOCKED });
  await pressChip('Load sample activity');

  const restartedStore = await startStore({ storage: store.services.storage });

  expect(restartedStore.activity.dailyStats.getState()).toEqual(store.activity.dailyStats.getState());
  expect(restartedStore.progress.table.getState()).toEqual(store.progress.table.getState());
});
