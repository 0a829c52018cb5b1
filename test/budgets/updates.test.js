import { screen } from 'expo-router/testing-library';
import { getTableKey } from '../../store/storage/createDatabase';
import { IDLE_TIMEOUT_MS } from '../../store/input/createInput';
import { advanceTime, pressButton, pressElement, renderApp } from '../support/renderApp';
import { HERCULES } from '../support/rows';
import { HEAVY_USE_TABLES } from './heavyUse';

const MAX_WRITE_BYTES = 40_000;
const TICK_INTERVAL_MS = 5000;

/** A render creates new props objects, so the elements whose props changed identity are the re-rendered ones. */
async function listRenderedElements(action) {
  const listElements = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(listElements().map((element) => [element, element.props]));
  await action();
  return listElements().filter((element) => element.props !== previousProps.get(element));
}

function findAncestor(element, isMatch) {
  return element && (isMatch(element) ? element : findAncestor(element.parent, isMatch));
}

/** The distinct names of the routes that hold `elements`. */
function listRouteNames(elements) {
  const getRouteName = (element) => findAncestor(element, ({ props }) => props.route?.name)?.props.route.name;
  return [...new Set(elements.map(getRouteName))];
}

/** The distinct labels of the tiles that hold `elements`. */
function listTileLabels(elements, testID) {
  const findTile = (element) => findAncestor(element, ({ props }) => props.testID === testID && props.label);
  return [...new Set(elements.map((element) => findTile(element)?.props.label))].filter(Boolean);
}

async function countWrittenBytes({ storage }, action) {
  storage.setItem.mockClear();
  await action();
  return storage.setItem.mock.calls.reduce((sum, [, value]) => sum + Buffer.byteLength(value), 0);
}

async function openDetailFromGrid() {
  const app = await renderApp({ tables: HEAVY_USE_TABLES });
  await pressButton('Encyclopedia');
  await pressButton('Hercules Beetle');
  await advanceTime(2000);
  return app;
}

async function openQuiz(label) {
  const app = await renderApp({ tables: HEAVY_USE_TABLES });
  await pressButton(label);
  return app;
}

function pressChoice() {
  return pressElement(screen.getAllByTestId('quiz-choice')[0]);
}

describe('a feed', () => {
  test('re-renders only the Detail screen', async () => {
    await openDetailFromGrid();

    const elements = await listRenderedElements(() => pressButton('Feed'));

    expect(listRouteNames(elements)).toEqual(['beetle/[id]']);
  });

  test('re-renders no slot of the Collection behind it', async () => {
    await renderApp({ tables: HEAVY_USE_TABLES });
    await pressButton('Collection');
    await pressElement(screen.getAllByTestId('collection-slot')[0]);

    const elements = await listRenderedElements(() => pressButton('Feed'));

    expect(listRouteNames(elements)).toEqual(['beetle/[id]']);
  });
});

describe('a favourite', () => {
  test('re-renders only its own tile in the grid', async () => {
    await openDetailFromGrid();

    const elements = await listRenderedElements(() => pressButton('Favourite'));

    expect(listTileLabels(elements, 'species-tile')).toEqual(['Hercules Beetle']);
  });

  test('re-renders no screen but Detail and the grid', async () => {
    await openDetailFromGrid();

    const elements = await listRenderedElements(() => pressButton('Favourite'));

    expect(listRouteNames(elements)).toEqual(['encyclopedia', 'beetle/[id]']);
  });
});

test.each(['Feed', 'Favourite'])('a press on %s writes at most 40 KB', async (label) => {
  const app = await openDetailFromGrid();

  const byteCount = await countWrittenBytes(app, () => pressButton(label));

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_WRITE_BYTES);
});

describe.each(['Quiz', 'Silhouette Quiz'])('an answer in the %s', (label) => {
  test('re-renders only the quiz screen', async () => {
    await openQuiz(label);

    const elements = await listRenderedElements(pressChoice);

    expect(listRouteNames(elements)).toEqual(['quiz/[mode]']);
  });

  test('writes at most 40 KB', async () => {
    const app = await openQuiz(label);

    const byteCount = await countWrittenBytes(app, pressChoice);

    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThanOrEqual(MAX_WRITE_BYTES);
  });
});

test('the end of a round writes at most 40 KB', async () => {
  const app = await renderApp({ tables: HEAVY_USE_TABLES });

  const byteCount = await countWrittenBytes(app, async () => {
    app.store.activity.recordRound({ mode: 'picture', startedAt: Date.now(), questions: 10, correct: 10 });
    await advanceTime(0);
  });

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_WRITE_BYTES);
});

describe('a timer tick', () => {
  test.each([
    '/',
    '/encyclopedia',
    `/beetle/${HERCULES}`,
    '/flashcards',
    '/quiz/picture',
    '/quiz/silhouette',
    '/results?mode=picture&stars=3',
    '/collection',
  ])('re-renders nothing on %s', async (initialUrl) => {
    const { storage } = await renderApp({ initialUrl, tables: HEAVY_USE_TABLES });
    await advanceTime(IDLE_TIMEOUT_MS + 1000);
    storage.setItem.mockClear();

    const elements = await listRenderedElements(() => advanceTime(TICK_INTERVAL_MS));

    expect(storage.setItem).toHaveBeenCalledWith(getTableKey('timer'), expect.any(String));
    expect(listRouteNames(elements)).toEqual([]);
  });

  test('writes at most 40 KB', async () => {
    const app = await renderApp({ tables: HEAVY_USE_TABLES });

    const byteCount = await countWrittenBytes(app, () => advanceTime(TICK_INTERVAL_MS));

    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThanOrEqual(MAX_WRITE_BYTES);
  });
});
