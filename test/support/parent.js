import { screen } from 'expo-router/testing-library';
import { openParentArea, pressButton, renderApp } from './renderApp';

/** Launches the app, passes the gate, and opens the Parent Area row whose label is `rowLabel`, if given. */
export async function renderParentScreen(rowLabel, options) {
  const app = await renderApp(options);
  await openParentArea();
  if (rowLabel) await pressButton(rowLabel);
  return app;
}

export function renderPurchaseScreen(options) {
  return renderParentScreen('Unlock all 100 beetles', options);
}

/** The title of the current screen, or `null` when it has another. */
export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}
