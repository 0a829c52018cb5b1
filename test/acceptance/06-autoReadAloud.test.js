import { screen } from 'expo-router/testing-library';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { getCardName } from '../support/childScreens';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { UNLOCKED } from '../support/rows';
import { getClipSource, getEnglishName } from '../support/species';

const INTERVAL_MS = 3000;

async function startAuto() {
  const app = await renderApp({
    initialUrl: '/flashcards',
    tables: { entitlement: UNLOCKED, settings: { autoIntervalSeconds: 3 } },
  });
  await pressButton('Auto');
  return app;
}

test('Auto shows and speaks a new card every three seconds', async () => {
  const app = await startAuto();

  for (const species of ALL_SPECIES.slice(0, 3)) {
    expect(app.audio.playingSources.get('voice')).toBe(getClipSource(`names/${species.id}`));
    await advanceTime(INTERVAL_MS - 1);
    expect(getCardName()).toBe(getEnglishName(species));
    await advanceTime(1);
  }
});

test('a tap pauses Auto on the current card', async () => {
  await startAuto();
  await advanceTime(INTERVAL_MS);

  await pressButton('Stop');
  await advanceTime(3 * INTERVAL_MS);

  expect(getCardName()).toBe(getEnglishName(ALL_SPECIES[1]));
  expect(screen.getByRole('button', { name: 'Auto' })).toBeOnTheScreen();
});

test('Stop is the only control while Auto runs, so that the pausing tap does nothing else', async () => {
  await startAuto();

  expect(screen.getByRole('button')).toHaveAccessibleName('Stop');
  expect(screen.getByRole('button')).toHaveStyle({ position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 });
});
