import { screen } from 'expo-router/testing-library';
import { queryHeading, renderParentScreen } from '../support/parent';
import { advanceTime, answerGate, pressButton, renderApp, restartApp } from '../support/renderApp';
import { UNLOCKED } from '../support/rows';
import { createTimerTables, MINUTE_MS } from '../support/timer';

async function playUntilRest() {
  const app = await renderApp({ tables: createTimerTables() });
  await advanceTime(10 * MINUTE_MS);
  return app;
}

test('shows Rest exactly 10 foreground minutes after a parent sets the timer to 10 min', async () => {
  await renderParentScreen('Timer', { tables: { entitlement: UNLOCKED } });
  await pressButton('10 min');
  await pressButton('Parent Area');
  await pressButton('Back to play');

  await advanceTime(10 * MINUTE_MS - 1);
  const headingBeforeLimit = queryHeading('Time to rest');
  await advanceTime(1);

  expect(headingBeforeLimit).toBeNull();
  expect(queryHeading('Time to rest')).toBeOnTheScreen();
});

test('still shows Rest after a restart', async () => {
  const app = await playUntilRest();

  await restartApp(app);

  expect(queryHeading('Time to rest')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Encyclopedia')).toBeNull();
});

test('returns to play when the gate is passed after a restart', async () => {
  await restartApp(await playUntilRest());

  await pressButton('For grown-ups');
  await answerGate();

  expect(queryHeading('Time to rest')).toBeNull();
  expect(screen.getByLabelText('Encyclopedia')).toBeOnTheScreen();
});
