import { screen } from 'expo-router/testing-library';
import { createSpiedBilling } from '../support/billing';
import { renderPurchaseScreen } from '../support/parent';
import { advanceTime, pressButton, setAppStatus } from '../support/renderApp';

const BUY_LABEL = 'Buy for $4.99';
const OWNED_TITLE = 'All 100 beetles are unlocked';

/** Loads the price, then applies `billingOptions` to the calls that follow. */
async function renderReadyScreen(billingOptions = {}) {
  const app = await renderPurchaseScreen({ billing: createSpiedBilling() });
  app.billing.options.setState(billingOptions);
  return app;
}

test('disables Buy while the price loads', async () => {
  await renderPurchaseScreen({ billing: createSpiedBilling({ delayMs: 10_000 }) });

  expect(screen.getByLabelText('Getting the price…')).toBeDisabled();
});

test("shows the store's price", async () => {
  const billing = createSpiedBilling();
  billing.getProduct.mockResolvedValue({ outcome: 'available', price: '5,49 €' });

  await renderPurchaseScreen({ billing });

  expect(screen.getByLabelText('Buy for 5,49 €')).toBeEnabled();
});

test.each([
  ['fails', { outcome: 'failed' }],
  ['times out', { delayMs: 60_000 }],
])('keeps Buy tappable, without a price, when the price query %s', async (_name, billingOptions) => {
  await renderPurchaseScreen({ billing: createSpiedBilling(billingOptions) });

  await advanceTime(15_000);

  expect(screen.getByLabelText('Buy')).toBeEnabled();
});

test.each([
  [BUY_LABEL, 'Purchasing…'],
  ['Restore purchase', 'Restoring…'],
])('replaces "%s" with a disabled "%s" while it runs', async (label, busyLabel) => {
  await renderReadyScreen({ delayMs: 5000 });

  await pressButton(label);

  expect(screen.getByLabelText(busyLabel)).toBeDisabled();
});

test('replaces the buttons with thanks once purchased', async () => {
  await renderReadyScreen();

  await pressButton(BUY_LABEL);

  expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Buy|Restore)/)).toBeNull();
});

test('returns to ready silently when cancelled', async () => {
  await renderReadyScreen({ outcome: 'cancelled' });

  await pressButton(BUY_LABEL);

  expect(screen.getByLabelText(BUY_LABEL)).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [BUY_LABEL, 'pending', 'Waiting for approval'],
  [BUY_LABEL, 'failed', 'The purchase did not finish'],
  ['Restore purchase', 'failed', 'The restore did not finish'],
])('"%s" with the outcome %s says "%s"', async (label, outcome, message) => {
  await renderReadyScreen({ outcome });

  await pressButton(label);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('says so when there is nothing to restore', async () => {
  await renderReadyScreen();

  await pressButton('Restore purchase');

  expect(screen.getByText('No purchase found')).toBeOnTheScreen();
});

test('unlocks on a retry after a failure', async () => {
  const { billing } = await renderReadyScreen({ outcome: 'failed' });
  await pressButton(BUY_LABEL);
  billing.options.setState({ outcome: 'purchased' });

  await pressButton('Try again');

  expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
});

test('still waits for approval when the screen is reopened', async () => {
  await renderReadyScreen({ outcome: 'pending' });
  await pressButton(BUY_LABEL);

  await pressButton('Parent Area');
  await pressButton('Unlock all 100 beetles');

  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
});

test('shows the result after the payment sheet sent the app to the background', async () => {
  const app = await renderReadyScreen({ delayMs: 40_000 });
  await pressButton(BUY_LABEL);

  await setAppStatus(app, 'background');
  await advanceTime(40_000);
  await setAppStatus(app, 'active');

  expect(screen).toHavePathname('/parent/purchase');
  expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
});
