import { createSampleDailyStats, createSampleProgress } from '../../dev/sampleActivity';
import { getLocalDate } from '../../store/activity/dates';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { NATIVE_LANGUAGE_NAMES, type Language } from '../../store/i18n/languages';
import type { AppDriver, Tables } from '../preview/openApp';

export interface FlowContext extends AppDriver {
  language: Language;
  /** Inspects the screen as it is now, under the name `state`. */
  capture(state: string): Promise<void>;
  /** Scrolls the current screen to `fraction` of its length. */
  scrollTo(fraction: number): Promise<void>;
  /** Stops console errors from counting as faults for the rest of the flow. */
  allowErrors(): void;
}

type Flow = (context: FlowContext) => Promise<void>;

const UNLOCKED: Tables = { entitlement: { isUnlocked: true } };

function createPlayedTables(): Tables {
  const now = Date.now();
  return {
    ...UNLOCKED,
    progress: createSampleProgress(ALL_SPECIES.slice(0, 18), now),
    dailyStats: createSampleDailyStats(now),
  };
}

/** The ids of the species with the longest names in the current language, longest first. */
function rankByNameLength({ speciesText }: FlowContext): string[] {
  return Object.keys(speciesText).sort((a, b) => speciesText[b].name.length - speciesText[a].name.length);
}

async function solveQuestion({ page, tap }: FlowContext, onWrongAnswer?: () => Promise<void>): Promise<void> {
  const choices = page.getByTestId('quiz-choice');
  for (const choice of await choices.all()) {
    await tap(choice);
    if ((await choices.getByTestId('icon-check').count()) > 0) return;
    await onWrongAnswer?.();
  }
}

async function showRuler({ page }: FlowContext): Promise<void> {
  await page.getByTestId('size-ruler').evaluate((ruler) => ruler.scrollIntoView({ block: 'center' }));
}

const visitHomeAndGrid: Flow = async ({ launch, tap, capture, scrollTo, strings, language, page }) => {
  await launch('/');
  await capture('home');
  await tap(`${strings.common.language}: ${NATIVE_LANGUAGE_NAMES[language]}`);
  await capture('language');
  await tap(strings.common.close);
  await tap(strings.home.encyclopedia);
  await capture('encyclopedia');
  await scrollTo(0.5);
  await capture('encyclopedia-locked');
  await tap(
    page
      .getByTestId('species-tile')
      .filter({ has: page.getByTestId('icon-padlock') })
      .last(),
  );
  await capture('locked-hint');
  await tap(strings.common.close);
  await tap(strings.encyclopedia.favourites);
  await capture('favourites-empty');
};

const visitDetail: Flow = async (context) => {
  const { launch, tap, capture, scrollTo, strings } = context;
  await launch('/beetle/dynastes-hercules', createPlayedTables());
  await capture('detail');
  await showRuler(context);
  await capture('detail-size');
  await scrollTo(0.55);
  await capture('detail-map');
  await scrollTo(1);
  await capture('detail-facts');

  const [speciesId] = rankByNameLength(context);
  const [row] = createSampleProgress(ALL_SPECIES, Date.now());
  await launch(`/beetle/${speciesId}`, {
    ...UNLOCKED,
    progress: [{ ...row, speciesId, feedCount: 8, dailyFeedCount: 9, lastFeedDate: getLocalDate(Date.now()) }],
  });
  await tap(strings.detail.feed);
  await capture('detail-full');
  await showRuler(context);
  await capture('detail-long-name');
  await launch('/beetle/coccinella-septempunctata');
  await showRuler(context);
  await capture('detail-magnified');
};

const visitFlashcards: Flow = async (context) => {
  const { launch, tap, capture, strings } = context;
  await launch('/flashcards');
  await capture('flashcard-front');
  const seenSpecies = ALL_SPECIES.filter(({ id }) => id !== rankByNameLength(context)[0]);
  await launch('/flashcards', {
    ...UNLOCKED,
    progress: createSampleProgress(seenSpecies, Date.now()),
    settings: { autoIntervalSeconds: 8 },
  });
  await tap(strings.flashcards.flip);
  await capture('flashcard-back');
  await tap(strings.flashcards.auto);
  await capture('flashcard-auto');
};

const visitQuizzes: Flow = async (context) => {
  const { launch, capture } = context;
  // The species with the longest names were missed, so the round asks for them.
  const longIds = rankByNameLength(context).slice(0, 5);
  const progress = createSampleProgress(
    ALL_SPECIES.filter(({ id }) => longIds.includes(id)),
    Date.now(),
  ).map((row) => ({ ...row, quizAsked: 1, quizCorrect: 0 }));
  await launch('/quiz/picture', { ...UNLOCKED, progress });
  await capture('quiz');
  await solveQuestion(context, () => capture('quiz-wrong'));
  await capture('quiz-correct');
  await launch('/quiz/picture', { settings: { isMuted: true } });
  await capture('quiz-muted');
  await launch('/quiz/silhouette', { ...UNLOCKED, progress });
  await capture('silhouette');
  await solveQuestion(context);
  await capture('silhouette-reveal');
  await launch('/results?mode=picture&stars=2');
  await capture('results');
};

const visitCollection: Flow = async ({ launch, capture, scrollTo }) => {
  await launch('/collection');
  await capture('collection-empty');
  await launch('/collection', createPlayedTables());
  await capture('collection');
  await scrollTo(0.4);
  await capture('collection-slots');
};

const visitRest: Flow = async ({ launch, capture, page, strings }) => {
  const tables = { ...UNLOCKED, settings: { timerMinutes: 10 } };
  await launch('/', { ...tables, timer: { usedSeconds: 539, lastPlayedAt: Date.now() } });
  await page.getByText(strings.rest.warning).waitFor();
  await capture('rest-warning');
  await launch('/', {
    ...tables,
    timer: { usedSeconds: 600, rest: { endsAt: Date.now() + 360_000, durationMs: 600_000 } },
  });
  await page.waitForTimeout(600);
  await capture('rest');
};

const visitError: Flow = async ({ launch, tap, capture, page, allowErrors, strings, speciesText }) => {
  await launch('/encyclopedia');
  allowErrors();
  // Detail formats the beetle's size with this method.
  await page.evaluate('Number.prototype.toLocaleString = () => { throw new Error("Injected fault"); }; undefined');
  await tap(speciesText['dynastes-hercules'].name);
  await page.getByText(strings.error.title).waitFor();
  await capture('error');
};

const visitFreeParentArea: Flow = async ({ launch, tap, capture, scrollTo, answerGate, strings }) => {
  await launch('/gate', { gate: { wrongAnswerCount: 2 } });
  await tap('0');
  await tap(strings.gate.confirm);
  await tap(strings.common.forGrownUps);
  await capture('parent-gate-lockout');
  await launch('/gate');
  await capture('parent-gate');
  await answerGate();
  await capture('parent-area');
  for (const page of ['privacy', 'credits'] as const) {
    await tap(strings[page].title);
    await capture(`parent-${page}`);
    await tap(strings.parent.title);
  }
  await tap(strings.settings.title);
  await capture('parent-settings');
  await tap(strings.settings.reset);
  await capture('parent-reset');
  await tap(strings.settings.resetConfirm);
  await scrollTo(1);
  await capture('parent-reset-done');
};

const visitPurchase: Flow = async ({
  launch,
  tap,
  findControl,
  capture,
  scrollTo,
  answerGate,
  pressDeveloperControls,
  strings,
}) => {
  const { purchase } = strings;
  const buyLabel = purchase.buyFor.replace('{{price}}', '$4.99');

  async function captureFooter(state: string): Promise<void> {
    await scrollTo(1);
    await capture(`parent-purchase-${state}`);
  }

  await launch('/gate?destination=purchase');
  await pressDeveloperControls('5 s');
  await answerGate();
  await capture('parent-purchase-loading');
  await pressDeveloperControls('0 s');
  await findControl(buyLabel).waitFor();
  await captureFooter('ready');
  await tap(purchase.restore);
  await captureFooter('nothing-to-restore');
  for (const outcome of ['pending', 'offline', 'failed']) {
    await pressDeveloperControls(outcome);
    await tap(buyLabel);
    await captureFooter(outcome);
  }
  await pressDeveloperControls('5 s');
  await tap(purchase.retry);
  await captureFooter('purchasing');
  await pressDeveloperControls('Approve');
  await captureFooter('owned');
};

const visitPaidParentArea: Flow = async ({
  launch,
  tap,
  capture,
  scrollTo,
  answerGate,
  pressDeveloperControls,
  strings,
}) => {
  await launch('/gate', UNLOCKED);
  await answerGate();
  await capture('parent-area-unlocked');
  await tap(strings.timer.title);
  await capture('parent-timer-off');
  await tap(strings.units.minutes.replace('{{value}}', '20'));
  await capture('parent-timer');
  await tap(strings.parent.title);
  await tap(strings.report.title);
  await capture('parent-report-empty');
  await pressDeveloperControls('Load sample activity');
  await capture('parent-report');
  await scrollTo(1);
  await capture('parent-report-charts');
};

/** Together these reach every screen and state. A state whose name starts with `parent-` has the smaller targets. */
export const FLOWS: Record<string, Flow> = {
  home: visitHomeAndGrid,
  detail: visitDetail,
  flashcards: visitFlashcards,
  quiz: visitQuizzes,
  collection: visitCollection,
  rest: visitRest,
  error: visitError,
  parent: visitFreeParentArea,
  purchase: visitPurchase,
  report: visitPaidParentArea,
};
