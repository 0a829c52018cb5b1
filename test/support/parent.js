import { act, screen } from 'expo-router/testing-library';
import { openDeepLink, pressButton, renderApp } from './renderApp';

/** Opens the Parent Area without the gate's keypad, then the row whose label is `rowLabel`, if given. */
export async function renderParentScreen(rowLabel, options) {
  const app = await renderApp(options);
  act(() => app.store.gate.authorize());
  await openDeepLink('/parent');
  if (rowLabel) await pressButton(rowLabel);
  return app;
}

export function renderPurchaseScreen(options) {
  return renderParentScreen('Unlock all 100 beetles', options);
}

/** The visible heading whose text is `name`, or `null`. */
export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}
