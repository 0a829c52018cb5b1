import { screen } from 'expo-router/testing-library';
import { createFakeBilling } from '../../dev/billing.fake';
import { renderPurchaseScreen } from '../support/parent';
import { pressButton } from '../support/renderApp';

const CONNECTION_MESSAGE = 'Connect to the internet to unlock';

test('Buy shows the connection message when offline', async () => {
  await renderPurchaseScreen({ billing: createFakeBilling({ outcome: 'offline' }) });

  await pressButton('Buy');

  expect(screen.getByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
  expect(screen).toHavePathname('/parent/purchase');
});

test.each(['Buy for $4.99', 'Restore purchase'])(
  '"%s" shows the connection message when the connection drops after the price has loaded',
  async (label) => {
    const { billing } = await renderPurchaseScreen();
    billing.options.setState({ outcome: 'offline' });

    await pressButton(label);

    expect(screen.getByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
  },
);

test('Buy works once the connection returns', async () => {
  const { billing } = await renderPurchaseScreen({ billing: createFakeBilling({ outcome: 'offline' }) });
  billing.options.setState({ outcome: 'purchased' });

  await pressButton('Buy');

  expect(screen.getByText('All 100 beetles are unlocked')).toBeOnTheScreen();
});
