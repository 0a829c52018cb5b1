import { screen } from 'expo-router/testing-library';
import { getTableKey } from '../../store/storage/createDatabase';
import { answerGate, advanceTime, pressButton, renderApp } from '../support/renderApp';
import fixture from './fixtures/storedData-1.0.0.json';
import { createStorageFromItems, startObservedStore } from './tables';

// The fixture is the storage of version 1.0.0 after playEveryTable. Installed apps hold such data, so never edit or
// regenerate it: a schema change needs a migration, and a second fixture.
const FIXTURE_TABLE_NAMES = [
  'settings',
  'progress',
  'dailyStats',
  'sessions',
  'quizRounds',
  'entitlement',
  'timer',
  'gate',
];

let storage;

beforeEach(() => {
  jest.setSystemTime(fixture.savedAt);
  storage = createStorageFromItems(Object.entries(fixture.items));
});

async function endRest() {
  await advanceTime(30_000);
  await pressButton('For grown-ups');
  await answerGate();
}

test.each(FIXTURE_TABLE_NAMES)('the %s table of version 1.0.0 loads whole', async (name) => {
  const { data } = JSON.parse(fixture.items[getTableKey(name)]);

  const store = await startObservedStore({ storage });

  expect(store.readTables()[name]).toMatchObject(data);
});

test('the data of version 1.0.0 opens in Rest', async () => {
  await renderApp({ storage });

  expect(screen.getByText('Time to rest')).toBeOnTheScreen();
});

test('the data of version 1.0.0 keeps the gate locked out', async () => {
  await renderApp({ storage });

  await pressButton('For grown-ups');

  expect(screen.getByText('Too many wrong answers')).toBeOnTheScreen();
});

test('the data of version 1.0.0 fills the Collection', async () => {
  await renderApp({ storage });
  await endRest();

  await pressButton('Collection');

  expect(screen.getByLabelText('Seen: 13')).toBeOnTheScreen();
  expect(screen.getByLabelText('Size Levels: 1')).toBeOnTheScreen();
});
