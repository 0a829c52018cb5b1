import { screen } from 'expo-router/testing-library';
import { queryHeading, renderParentScreen } from '../support/parent';
import {
  advanceTime,
  answerGate,
  openDeepLink,
  pressButton,
  pressElement,
  pressSystemBack,
  renderApp,
} from '../support/renderApp';
import { HERCULES } from '../support/rows';
import { createRestTables, createTimerTables, MINUTE_MS } from '../support/timer';

const REST_TITLE = 'Time to rest';
const REST_CLIP = 'audio/phrases/en/rest.mp3';
const CHILD_URLS = ['/encyclopedia', `/beetle/${HERCULES}`, '/flashcards', '/quiz/picture', '/collection'];

describe('one-minute warning', () => {
  test('is shown and spoken when one minute remains', async () => {
    const { audio } = await renderApp({ tables: createTimerTables(538) });

    await advanceTime(2000);

    expect(screen.getByText('One more minute')).toBeOnTheScreen();
    expect(audio.playingSources.get('voice')).toBe('audio/phrases/en/oneMinute.mp3');
  });

  test('disappears after 5 s', async () => {
    await renderApp({ tables: createTimerTables(538) });

    await advanceTime(7000);

    expect(screen.queryByText('One more minute')).toBeNull();
  });

  test('does not stop auto mode', async () => {
    await renderApp({ initialUrl: '/flashcards', tables: createTimerTables(538) });
    await pressButton('Auto');

    await advanceTime(10_000);

    expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
  });
});

describe('when Rest starts', () => {
  test('its speech replaces the clip in progress', async () => {
    const { audio } = await renderApp({ initialUrl: `/beetle/${HERCULES}`, tables: createTimerTables(599.5) });
    await pressButton('Sound');

    await advanceTime(200);

    expect([...audio.playingSources.values()]).toEqual([REST_CLIP]);
  });

  test('auto mode stops', async () => {
    const { audio, setKeepAwake } = await renderApp({ initialUrl: '/flashcards', tables: createTimerTables(598) });
    await pressButton('Auto');

    await advanceTime(2000);
    await advanceTime(20_000);

    expect(audio.playedSources.at(-1)).toBe(REST_CLIP);
    expect(audio.playingSources.size).toBe(0);
    expect(setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  test('quiz answers already given are kept', async () => {
    const { storage } = await renderApp({ initialUrl: '/quiz/picture', tables: createTimerTables(599) });
    await pressElement(screen.getAllByTestId('quiz-choice')[0]);

    await advanceTime(1000);

    expect(queryHeading(REST_TITLE)).toBeOnTheScreen();
    expect(storage.readTable('dailyStats')[0].quizAsked).toBe(1);
  });

  test('an open dialog closes', async () => {
    await renderApp({ tables: createTimerTables(599) });
    await pressButton(/^Language/);

    await advanceTime(1000);

    expect(screen.queryByLabelText('Deutsch')).toBeNull();
  });

  test('nothing is spoken when muted', async () => {
    const tables = { ...createTimerTables(539), settings: { timerMinutes: 10, isMuted: true } };
    const { audio } = await renderApp({ tables });

    await advanceTime(61_000);

    expect(queryHeading(REST_TITLE)).toBeOnTheScreen();
    expect(audio.playedSources).toEqual([]);
  });
});

describe('during Rest', () => {
  test('the remaining minutes count down', async () => {
    await renderApp({ tables: createRestTables() });

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('7 min')).toBeOnTheScreen();
  });

  test.each(CHILD_URLS)('a launch at %s shows only Rest', async (initialUrl) => {
    const { audio } = await renderApp({ initialUrl, tables: createRestTables() });

    expect(queryHeading(REST_TITLE)).toBeOnTheScreen();
    expect(audio.playedSources).toEqual([REST_CLIP]);
  });

  test('a link to a child screen is blocked', async () => {
    await renderApp({ tables: createRestTables() });

    await openDeepLink('/flashcards');

    expect(queryHeading(REST_TITLE)).toBeOnTheScreen();
  });

  test('the system back button is blocked', async () => {
    await renderApp({ tables: createTimerTables(599) });
    await pressButton('Flashcards');
    await advanceTime(1000);

    await pressSystemBack();

    expect(queryHeading(REST_TITLE)).toBeOnTheScreen();
  });

  test('a wrong answer at the gate returns to Rest', async () => {
    await renderApp({ tables: createRestTables() });
    await pressButton('For grown-ups');

    await answerGate({ error: 1 });

    expect(queryHeading(REST_TITLE)).toBeOnTheScreen();
  });
});

describe('when Rest ends', () => {
  test('by itself, Home opens', async () => {
    await renderApp({ tables: createTimerTables(599) });
    await pressButton('Flashcards');
    await advanceTime(1000);

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByLabelText('Encyclopedia')).toBeOnTheScreen();
  });

  test('at the gate, play resumes and the parent screens stay closed', async () => {
    await renderApp({ tables: createTimerTables(599) });
    await pressButton('Flashcards');
    await advanceTime(1000);
    await pressButton('For grown-ups');
    await answerGate();

    await openDeepLink('/parent');

    expect(screen.getByLabelText('Encyclopedia')).toBeOnTheScreen();
  });
});

test('time in the Parent Area does not count', async () => {
  await renderParentScreen(undefined, { tables: createTimerTables(590) });

  await advanceTime(MINUTE_MS);
  await pressButton('Back to play');

  expect(queryHeading(REST_TITLE)).toBeNull();
});
