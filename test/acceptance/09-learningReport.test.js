import { screen } from 'expo-router/testing-library';
import { createSpiedBilling } from '../support/billing';
import { renderParentScreen } from '../support/parent';
import { advanceTime, pressButton } from '../support/renderApp';
import { ATLAS, createDailyStatRow, createProgressRow, HERCULES, UNLOCKED } from '../support/rows';

const tables = {
  entitlement: UNLOCKED,
  progress: [
    createProgressRow(HERCULES, { seenCount: 6 }),
    createProgressRow(ATLAS, { seenCount: 1, isFavourite: true }),
  ],
  dailyStats: [
    createDailyStatRow('2026-12-28', { seconds: 600, cardsViewed: 6, categoryViews: { rhinoceros: 6 } }),
    createDailyStatRow('2027-01-09', {
      seconds: 150,
      cardsViewed: 2,
      quizAsked: 10,
      quizCorrect: 8,
      categoryViews: { stag: 2 },
    }),
  ],
};

function listLabels(pattern) {
  return screen.getAllByLabelText(pattern).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

test.each([
  ['Minutes', '10', '3', '0'],
  ['Cards viewed', '6', '2', '0'],
  ['Quiz accuracy', 'No questions', '80%', 'No questions'],
])('charts 14 days of %s', async (title, firstValue, yesterdayValue, todayValue) => {
  await renderParentScreen('Learning Report', { tables });

  const labels = listLabels(new RegExp(`^${title}, `));

  expect(labels).toHaveLength(14);
  expect([labels[0], labels[12], labels[13]]).toEqual([
    `${title}, Mon, Dec 28: ${firstValue}`,
    `${title}, Sat, Jan 9: ${yesterdayValue}`,
    `${title}, Sun, Jan 10: ${todayValue}`,
  ]);
});

test('lists the favourites', async () => {
  await renderParentScreen('Learning Report', { tables });

  expect(listLabels(/^\d\. /)).toEqual(['1. Atlas Beetle', '2. Hercules Beetle']);
});

test('lists the categories that the child is drawn to', async () => {
  await renderParentScreen('Learning Report', { tables });

  expect(listLabels(/^\w+: \d+%$/)).toEqual(['Rhinoceros: 75%', 'Stag: 25%']);
});

test('causes no network or store traffic', async () => {
  const networkSpies = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => (globalThis[name] = jest.fn()));
  const billing = createSpiedBilling();
  const app = await renderParentScreen(undefined, { tables, billing });

  await pressButton('Learning Report');
  await advanceTime(60_000);

  for (const spy of [...networkSpies, app.openLink, billing.getProduct, billing.restore])
    expect(spy).not.toHaveBeenCalled();
  expect(billing.listOwnedProductIds).toHaveBeenCalledTimes(1);
});
