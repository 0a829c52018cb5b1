import { act, screen } from 'expo-router/testing-library';
import { createSampleDailyStats, createSampleProgress } from '../../dev/sampleActivity';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { LANGUAGE_LOADERS } from '../../store/i18n/languageLoaders';
import { LANGUAGES } from '../../store/i18n/languages';
import { queryHeading } from '../support/parent';
import { advanceTime, answerGate, pressButton, renderApp } from '../support/renderApp';
import { START_TIME } from '../support/startStore';
import { createTimerTables, MINUTE_MS } from '../support/timer';

// The fake services throw on a missing translation, so each screen that renders has all of its strings.
describe.each(LANGUAGES)('in %s', (language) => {
  const { strings } = LANGUAGE_LOADERS[language].loadText();

  function expectScreen(title) {
    expect(queryHeading(title)).toBeOnTheScreen();
    expect(screen.queryAllByText(/\{\{|undefined|NaN/)).toEqual([]);
  }

  test('the gate and every parent screen render', async () => {
    const tables = {
      settings: { language, timerMinutes: 10 },
      dailyStats: createSampleDailyStats(START_TIME),
      progress: createSampleProgress(ALL_SPECIES.slice(0, 10), START_TIME),
    };
    const { billing } = await renderApp({ initialUrl: '/gate', tables });
    expectScreen(strings.gate.title);

    await answerGate({ confirmLabel: strings.gate.confirm });
    expectScreen(strings.parent.title);

    await pressButton(strings.purchase.title);
    expectScreen(strings.purchase.title);
    await act(async () => billing.emitEvent('purchased'));

    for (const name of ['timer', 'report', 'settings', 'privacy', 'credits']) {
      await pressButton(strings.parent.title);
      await pressButton(strings[name].title);
      expectScreen(strings[name].title);
    }
  });

  test('the warning, Rest and the gate are spoken', async () => {
    const { audio } = await renderApp({
      tables: { ...createTimerTables(539), settings: { language, timerMinutes: 10 } },
    });

    await advanceTime(MINUTE_MS + 1000);
    await pressButton(strings.common.forGrownUps);

    expect(audio.playedSources).toEqual(
      ['oneMinute', 'rest', 'gate'].map((key) => `audio/phrases/${language}/${key}.mp3`),
    );
  });
});
