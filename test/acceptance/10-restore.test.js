import { screen } from 'expo-router/testing-library';
import { createFakeBilling } from '../../dev/billing.fake';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { renderPurchaseScreen } from '../support/parent';
import { pressButton, renderApp, restartApp, setWindowSize } from '../support/renderApp';

/** The grid is virtualized, and mounts only the tiles that fit. */
const WINDOW_FOR_ALL_TILES = { width: 1800, height: 2800 };

async function restoreAfterReinstall() {
  const app = await renderPurchaseScreen({ billing: createFakeBilling({ isOwned: true, isSignedOut: true }) });
  await pressButton('Restore purchase');
  return app;
}

test('Restore unlocks all 100 species', async () => {
  await restoreAfterReinstall();

  await pressButton('Parent Area');
  await pressButton('Back to play');
  setWindowSize(WINDOW_FOR_ALL_TILES);
  await pressButton('Encyclopedia');

  expect(screen.getAllByTestId('species-tile')).toHaveLength(100);
  expect(screen.queryAllByLabelText(/, locked$/)).toEqual([]);
});

test('the restored unlock survives an offline restart', async () => {
  const app = await restoreAfterReinstall();
  const initialUrl = `/beetle/${ALL_SPECIES.at(-1).id}`;

  await restartApp(app, { initialUrl, billing: createFakeBilling({ outcome: 'offline' }) });

  expect(screen).toHavePathname(initialUrl);
});

test('a reinstall that is signed in to the store unlocks without Restore', async () => {
  await renderApp({ billing: createFakeBilling({ isOwned: true }) });

  await pressButton('Flashcards');

  expect(screen.getByLabelText('Auto')).toBeOnTheScreen();
});
