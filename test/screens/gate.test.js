import { screen } from 'expo-router/testing-library';
import { queryHeading, renderParentScreen } from '../support/parent';
import {
  advanceTime,
  answerGate,
  openDeepLink,
  pressButton,
  pressSystemBack,
  renderApp,
  setAppStatus,
} from '../support/renderApp';
import { PAID_SPECIES, UNLOCKED } from '../support/rows';

const PARENT_SCREENS = [
  ['/parent/purchase', 'All 100 beetles are unlocked'],
  ['/parent/timer', 'Timer'],
  ['/parent/report', 'Learning Report'],
  ['/parent/settings', 'Settings'],
  ['/parent/privacy', 'Privacy'],
  ['/parent/credits', 'Credits'],
];
const PARENT_URLS = ['/parent', ...PARENT_SCREENS.map(([url]) => url)];
const tables = { entitlement: UNLOCKED };

async function renderGate(options) {
  const app = await renderApp(options);
  await pressButton('For grown-ups');
  return app;
}

function getEquation() {
  return screen.getByTestId('gate-equation').props['aria-label'];
}

function expectHome() {
  expect(screen).toHavePathname('/');
  expect(screen.getByLabelText('Encyclopedia')).toBeOnTheScreen();
}

describe('keypad', () => {
  test('asks the child aloud to fetch a grown-up', async () => {
    const { audio } = await renderGate();

    expect(audio.playingSources.get('voice')).toBe('audio/phrases/en/gate.mp3');
  });

  test('does nothing with a correct answer until it is confirmed', async () => {
    await renderGate();
    const [left, right] = getEquation().match(/\d/g);

    for (const digit of String(left * right)) await pressButton(digit);
    await advanceTime(5000);

    expect(screen).toHavePathname('/gate');
  });

  test('cannot confirm an empty answer', async () => {
    await renderGate();

    expect(screen.getByLabelText('Confirm')).toBeDisabled();
  });

  test('deletes the last digit', async () => {
    await renderGate();

    for (const key of ['4', '2', 'Delete']) await pressButton(key);

    expect(screen.getByLabelText('Answer: 4')).toBeOnTheScreen();
  });

  test('asks a new question on each attempt', async () => {
    await renderGate();
    const firstEquation = getEquation();

    await pressButton('Cancel');
    await pressButton('For grown-ups');

    expect(getEquation()).not.toBe(firstEquation);
  });

  test('does not count cancelling as a wrong answer', async () => {
    await renderGate({ tables: { gate: { wrongAnswerCount: 2 } } });

    await pressButton('Cancel');
    await pressButton('For grown-ups');

    expect(screen.getByLabelText('1')).toBeEnabled();
  });

  test('is disabled after the third wrong answer', async () => {
    await renderGate({ tables: { gate: { wrongAnswerCount: 2 } } });

    await answerGate({ error: 1 });
    await pressButton('For grown-ups');

    expect(screen.getByText('Try again in 30 s.')).toBeOnTheScreen();
    expect(screen.getByLabelText('1')).toBeDisabled();
  });

  test('works again when the lockout ends', async () => {
    await renderGate({ tables: { gate: { lockedUntil: Date.now() + 30_000 } } });

    await advanceTime(30_000);
    await answerGate();

    expect(screen).toHavePathname('/parent');
  });
});

describe('from the locked hint', () => {
  async function openGateFromLockedHint() {
    await renderApp({ initialUrl: '/flashcards' });
    await pressButton('Auto, locked');
    await pressButton('For grown-ups');
  }

  test('a correct answer opens Purchase', async () => {
    await openGateFromLockedHint();

    await answerGate();

    expect(screen).toHavePathname('/parent/purchase');
  });

  test('a wrong answer returns to the previous screen', async () => {
    await openGateFromLockedHint();

    await answerGate({ error: 1 });

    expect(screen).toHavePathname('/flashcards');
  });

  test('going back from Purchase passes the Parent Area and skips the gate', async () => {
    await openGateFromLockedHint();
    await answerGate();

    await pressButton('Parent Area');
    await pressButton('Back to play');

    expect(screen).toHavePathname('/flashcards');
  });
});

describe('deep links', () => {
  test.each([...PARENT_URLS, '/parent/unknown', '/unknown', '/beetle/unknown'])(
    'a launch at %s goes Home',
    async (initialUrl) => {
      await renderApp({ initialUrl, tables });

      expectHome();
    },
  );

  test.each(PARENT_URLS)('a link to %s during play stays on Home', async (url) => {
    await renderApp({ tables });

    await openDeepLink(url);

    expectHome();
  });

  test('a link to a paid species goes Home without the unlock', async () => {
    await renderApp({ initialUrl: `/beetle/${PAID_SPECIES}` });

    expectHome();
  });

  test.each(['/parent/timer', '/parent/report'])('a link to %s needs the unlock even after the gate', async (url) => {
    await renderParentScreen();

    await openDeepLink(url);

    expect(screen).toHavePathname('/parent');
  });

  test('a launch at the gate can be cancelled to Home', async () => {
    await renderApp({ initialUrl: '/gate?destination=purchase' });

    await pressButton('Cancel');

    expectHome();
  });

  test('a gate with an unknown destination opens the Parent Area', async () => {
    await renderApp({ initialUrl: '/gate?destination=unknown' });

    await answerGate();

    expect(screen).toHavePathname('/parent');
  });
});

describe('leaving', () => {
  async function openThroughGate(rowLabel) {
    const app = await renderGate({ tables });
    await answerGate();
    if (rowLabel) await pressButton(rowLabel);
    return app;
  }

  test.each(PARENT_SCREENS)('the back link on %s returns to the Parent Area', async (_url, rowLabel) => {
    await renderParentScreen(rowLabel, { tables });

    await pressButton('Parent Area');

    expect(screen).toHavePathname('/parent');
  });

  test.each(PARENT_SCREENS)('two system backs from %s reach Home, not the gate', async (_url, rowLabel) => {
    await openThroughGate(rowLabel);

    await pressSystemBack();
    await pressSystemBack();

    expectHome();
  });

  test('the system back button cancels the gate', async () => {
    await renderGate();

    await pressSystemBack();

    expectHome();
  });

  test('returning to play ends the authorization', async () => {
    await openThroughGate();
    await pressButton('Back to play');

    await pressButton('For grown-ups');

    expect(screen).toHavePathname('/gate');
  });

  test('a link to a child screen leaves no parent screen to go back to', async () => {
    await openThroughGate('Settings');
    await openDeepLink('/collection');

    await pressSystemBack();

    expectHome();
  });

  test('going to the background closes the parent screens', async () => {
    const app = await openThroughGate('Settings');

    await setAppStatus(app, 'background');
    await setAppStatus(app, 'active');

    expectHome();
    expect(queryHeading('Settings')).toBeNull();
  });
});
