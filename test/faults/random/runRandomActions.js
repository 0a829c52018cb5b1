import { BILLING_TIMEOUT_MS } from '../../../store/billing/withActiveTimeout';
import { ALL_SPECIES } from '../../../store/catalog/catalog';
import { pickRandom, shuffleItems } from '../../../store/random/random';
import { createSeededRandom } from '../../../dev/seededRandom';
import { createDriver } from './createDriver';
import { readGate } from './readScreen';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const GATE_LOCKOUT_MS = 30_000;
/** Far more taps than a round of random choices takes. */
const MAX_ROUND_TAP_COUNT = 100;
/** The last two controls of the Purchase screen. Their labels change with its state. */
const BUY_INDEX = -2;
const RESTORE_INDEX = -1;

const DURATIONS_MS = [100, 2000, 8000, 16_000, MINUTE_MS];
const CLOCK_OFFSETS_MS = [MINUTE_MS, 60 * MINUTE_MS, DAY_MS, 400 * DAY_MS].flatMap((offsetMs) => [offsetMs, -offsetMs]);
const BILLING_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed', 'offline'];
const BILLING_DELAYS_MS = [0, 2000, 20_000];
const PARENT_URLS = ['', '/purchase', '/timer', '/report', '/settings', '/privacy', '/credits'].map(
  (path) => `/parent${path}`,
);
const CHILD_URLS = ['/', '/encyclopedia', '/flashcards', '/collection', '/quiz/picture', '/quiz/silhouette'];
const GATE_URLS = ['/gate', '/gate?destination=purchase', '/gate?destination=play'];
const INVALID_URLS = [
  '/unknown',
  '/beetle/unknown',
  '/quiz/unknown',
  '/results?mode=picture&stars=9',
  '/parent/unknown',
];
const SPECIES_URLS = ALL_SPECIES.map(({ id }) => `/beetle/${id}`);

/**
 * Runs at least `actionCount` actions in shuffled batches, and resolves to a summary of what they reached.
 * Uniform taps almost never pass the gate or finish a round, so each batch also has flows that do.
 */
export async function runRandomActions({ seed, actionCount }) {
  const driver = await createDriver(seed);
  const random = createSeededRandom(seed);
  const pickItem = (items) => pickRandom(items, random);
  const pickUrl = () =>
    pickItem(pickItem([PARENT_URLS, CHILD_URLS, CHILD_URLS, GATE_URLS, INVALID_URLS, SPECIES_URLS]));

  function tapLabel(label) {
    return driver.tapControl((controls) => controls.find((control) => control.label === label));
  }

  /** Answers a gate on screen half of the time. */
  function tapAnyControl() {
    return readGate(driver.getView()) && random() < 0.5 ? answerGate() : driver.tapControl(pickItem);
  }

  async function answerGate() {
    const { product, digits } = readGate(driver.getView());
    for (let index = 0; index < digits.length; index++) await tapLabel(driver.translate('gate.delete'));
    for (const label of [...product, driver.translate('gate.confirm')]) await tapLabel(label);
  }

  async function openParentScreen(url) {
    if (!driver.getView().pathname.startsWith('/parent')) {
      await driver.openLink('/gate');
      if (!readGate(driver.getView())) await driver.waitFor(GATE_LOCKOUT_MS + 1000);
      if (readGate(driver.getView())) await answerGate();
    }
    await driver.openLink(url);
  }

  async function browseParentScreen() {
    await openParentScreen(pickItem(PARENT_URLS));
    for (let index = 0; index < 3; index++) await tapAnyControl();
  }

  function changeBillingOutcome() {
    return driver.setBillingOptions({ outcome: pickItem(BILLING_OUTCOMES), delayMs: pickItem(BILLING_DELAYS_MS) });
  }

  async function tapPurchaseControl(controlIndex) {
    await driver.emitBillingEvent('revoked');
    await openParentScreen('/parent/purchase');
    // Buy is disabled until the price request has ended.
    await driver.waitFor(BILLING_TIMEOUT_MS);
    await driver.tapControl((controls) => controls.at(controlIndex));
  }

  async function attemptPurchase() {
    await changeBillingOutcome();
    await tapPurchaseControl(pickItem([BUY_INDEX, BUY_INDEX, RESTORE_INDEX]));
    await driver.suspendApp('background', pickItem(DURATIONS_MS));
  }

  async function toggleMute() {
    await openParentScreen('/parent/settings');
    await tapLabel(driver.translate('settings.mute'));
    await driver.openLink(pickItem(CHILD_URLS));
  }

  async function buyAndPlayUntilRest() {
    await driver.setBillingOptions({ outcome: 'purchased', delayMs: 0 });
    await tapPurchaseControl(BUY_INDEX);
    await driver.openLink('/parent/report');
    await driver.openLink('/parent/timer');
    await tapLabel(driver.translate('units.minutes', { value: 10 }));
    await driver.openLink(pickItem(CHILD_URLS));
    await driver.waitFor(10 * MINUTE_MS);
  }

  async function playRound() {
    // Passing the gate ends Rest.
    await openParentScreen('/parent');
    await driver.openLink(pickItem(['/quiz/picture', '/quiz/silhouette']));
    for (let index = 0; index < MAX_ROUND_TAP_COUNT && driver.getView().pathname.startsWith('/quiz'); index++) {
      const isSolved = driver.getView().visibleImageSources.some((source) => source.includes('wood-slice-correct'));
      if (isSolved) await driver.waitFor(2000);
      else await driver.tapControl((controls) => pickItem(controls.filter(({ testID }) => testID === 'quiz-choice')));
    }
  }

  const repeatCountsByStep = [
    [tapAnyControl, 70],
    [() => driver.doubleTapControl(pickItem), 10],
    [driver.pressBack, 6],
    [() => driver.openLink(pickUrl()), 12],
    [() => driver.waitFor(pickItem(DURATIONS_MS)), 5],
    [() => driver.suspendApp(pickItem(['background', 'inactive']), pickItem(DURATIONS_MS)), 4],
    [() => driver.relaunchApp(pickItem(['/', pickUrl()])), 2],
    [() => driver.changeClock(pickItem(CLOCK_OFFSETS_MS)), 3],
    [changeBillingOutcome, 2],
    [() => driver.emitBillingEvent(pickItem(['purchased', 'revoked'])), 1],
    [driver.interruptAudio, 1],
    [browseParentScreen, 1],
    [attemptPurchase, 1],
    [toggleMute, 1],
    [buyAndPlayUntilRest, 1],
    [playRound, 1],
  ];
  const batch = repeatCountsByStep.flatMap(([step, repeatCount]) => Array(repeatCount).fill(step));

  while (driver.getActionCount() < actionCount) {
    for (const runStep of shuffleItems(batch, random)) await runStep();
  }
  return driver.getSummary();
}
