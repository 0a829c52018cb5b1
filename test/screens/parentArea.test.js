import { act, screen } from 'expo-router/testing-library';
import credits from '../../assets/content/credits.json';
import voiceCredits from '../../assets/content/voiceCredits.json';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { createMemoryStorage } from '../support/fakes';
import { queryHeading, renderParentScreen } from '../support/parent';
import { pressButton } from '../support/renderApp';
import { createDailyStatRow, createProgressRow, HERCULES, UNLOCKED } from '../support/rows';

const SUPPORT_LABEL = 'Support, Opens in the browser';

describe('Parent Area', () => {
  test.each(['Timer', 'Learning Report'])('%s says "Unlock required" and leads to Purchase', async (title) => {
    await renderParentScreen();

    await pressButton(`${title}, Unlock required`);

    expect(screen).toHavePathname('/parent/purchase');
  });

  test('a refund closes a paid screen', async () => {
    const { billing } = await renderParentScreen('Timer', { tables: { entitlement: UNLOCKED } });

    await act(async () => billing.emitEvent('revoked'));

    expect(screen.getByLabelText('Timer, Unlock required')).toBeOnTheScreen();
  });

  test('says when progress is not being saved', async () => {
    const storage = createMemoryStorage();
    storage.setItem.mockRejectedValue(new Error('Disk full'));
    await renderParentScreen('Settings', { storage });

    await pressButton('Mute all app sounds');
    await pressButton('Parent Area');

    expect(screen.getByText('Progress is not being saved')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test.each([
    [SUPPORT_LABEL, 'support'],
    ['Write a review, Opens in the browser', 'review'],
  ])('"%s" opens the %s page', async (label, link) => {
    const { openLink } = await renderParentScreen();

    await pressButton(label);

    expect(openLink.mock.calls).toEqual([[link]]);
  });

  test('opening one closes the Parent Area', async () => {
    await renderParentScreen();

    await pressButton(SUPPORT_LABEL);

    expect(screen).toHavePathname('/');
  });

  test('one that fails to open says so', async () => {
    await renderParentScreen(undefined, { openLink: jest.fn().mockRejectedValue(new Error('No browser')) });

    await pressButton(SUPPORT_LABEL);

    expect(screen.getByText('The page could not be opened. Please try again.')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('Privacy is shown in the app, without the browser', async () => {
    const { openLink } = await renderParentScreen('Privacy');

    expect(screen.getByText('No data is collected')).toBeOnTheScreen();
    expect(openLink).not.toHaveBeenCalled();
  });

  test('Credits names every voice, font, map and icon source', async () => {
    const titles = [...voiceCredits, ...Object.values(credits).flat()].map(({ title }) => title);

    await renderParentScreen('Credits');

    expect(titles.filter((title) => screen.queryAllByText(title).length === 0)).toEqual([]);
  });
});

describe('Timer', () => {
  test('offers Off and five limits, and is Off by default', async () => {
    await renderParentScreen('Timer', { tables: { entitlement: UNLOCKED } });

    const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(['Off', '10 min', '15 min', '20 min', '30 min', '45 min']);
    expect(screen.getByLabelText('Off')).toBeChecked();
  });

  test.each([
    ['45 min', 45],
    ['Off', null],
  ])('saves the choice "%s"', async (label, timerMinutes) => {
    const { storage } = await renderParentScreen('Timer', {
      tables: { entitlement: UNLOCKED, settings: { timerMinutes: 10 } },
    });

    await pressButton(label);

    expect(screen.getByLabelText(label)).toBeChecked();
    expect(storage.readTable('settings')).toMatchObject({ timerMinutes });
  });
});

describe('Settings', () => {
  const progress = [createProgressRow(HERCULES, { seenCount: 2, isFavourite: true })];

  test('defaults to sound on and a 5 s interval', async () => {
    await renderParentScreen('Settings');

    expect(screen.getByLabelText('Mute all app sounds')).not.toBeChecked();
    expect(screen.getByLabelText('5 s')).toBeChecked();
  });

  test.each([
    ['Mute all app sounds', { isMuted: true }],
    ['3 s', { autoIntervalSeconds: 3 }],
    ['8 s', { autoIntervalSeconds: 8 }],
  ])('saves "%s"', async (label, expectedSettings) => {
    const { storage } = await renderParentScreen('Settings');

    await pressButton(label);

    expect(screen.getByLabelText(label)).toBeChecked();
    expect(storage.readTable('settings')).toMatchObject(expectedSettings);
  });

  test('changes the language without leaving the screen', async () => {
    await renderParentScreen('Settings');

    await pressButton('Language, English');
    await pressButton('العربية');

    expect(screen).toHavePathname('/parent/settings');
    expect(queryHeading('الإعدادات')).toBeOnTheScreen();
  });

  test('keeps progress when the reset is declined', async () => {
    const { storage } = await renderParentScreen('Settings', { tables: { progress } });

    await pressButton('Reset progress');
    await pressButton('Keep progress');

    expect(storage.readTable('progress')).toEqual(progress);
  });

  test('clears progress when the reset is confirmed', async () => {
    const { storage } = await renderParentScreen('Settings', { tables: { progress } });

    await pressButton('Reset progress');
    await pressButton('Reset');

    expect(storage.readTable('progress')).toEqual([]);
    expect(screen.getByText('Progress has been reset')).toBeOnTheScreen();
  });
});

describe('Learning Report', () => {
  const dailyStats = [createDailyStatRow('2027-01-09', { cardsViewed: 7 })];

  test('says "No activity yet" before any play', async () => {
    await renderParentScreen('Learning Report', { tables: { entitlement: UNLOCKED } });

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });

  test('lists at most five favourites', async () => {
    const progress = ALL_SPECIES.slice(0, 7).map(({ id }) => createProgressRow(id, { seenCount: 1 }));

    await renderParentScreen('Learning Report', { tables: { entitlement: UNLOCKED, progress } });

    expect(screen.getAllByLabelText(/^\d\. /)).toHaveLength(5);
  });

  test('shows the value of a tapped bar', async () => {
    await renderParentScreen('Learning Report', { tables: { entitlement: UNLOCKED, dailyStats } });

    await pressButton('Cards viewed, Sat, Jan 9: 7');

    expect(screen.getByText('Sat, Jan 9: 7')).toBeOnTheScreen();
  });

  test('is empty after a reset', async () => {
    await renderParentScreen('Settings', { tables: { entitlement: UNLOCKED, dailyStats } });
    await pressButton('Reset progress');
    await pressButton('Reset');

    await pressButton('Parent Area');
    await pressButton('Learning Report');

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });
});
