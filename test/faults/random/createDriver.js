import { act } from 'expo-router/testing-library';
import { createFakeBilling } from '../../../dev/billing.fake';
import { TAP_GUARD_MS } from '../../../store/input/createInput';
import { createSeededRandom } from '../../../dev/seededRandom';
import { createSilentAudio } from '../../support/fakes';
import {
  advanceTime,
  openDeepLink,
  pressSystemBack,
  renderApp,
  restartApp,
  setAppStatus,
} from '../../support/renderApp';
import { createMonitor } from './createMonitor';
import { readGate, readScreen } from './readScreen';

const DOUBLE_TAP_GAP_MS = 80;
const MAX_HISTORY_LENGTH = 25;

/** Launches the app. Each method of the result is one action, after which the monitor checks the invariants. */
export async function createDriver(seed) {
  const billing = createFakeBilling();
  const audio = createSilentAudio();
  const monitor = createMonitor({ billing, audio });
  const services = { billing, audio, random: createSeededRandom(seed), openLink: async () => monitor.closeGate() };
  const history = [];
  const actionCounts = {};
  let actionCount = 0;
  let app = await renderApp(services);
  let view;
  inspectScreen();

  function inspectScreen() {
    view = readScreen();
    monitor.checkInvariants(app, view);
  }

  function translate(key, options) {
    return app.store.localization.getLocale().t(key, options);
  }

  async function runAction(kind, detail, action) {
    actionCount++;
    actionCounts[kind] = (actionCounts[kind] ?? 0) + 1;
    history.push(`${actionCount}. ${view.pathname}: ${kind} ${detail}`);
    try {
      await action();
      inspectScreen();
    } catch (error) {
      const lastActions = history.slice(-MAX_HISTORY_LENGTH).join('\n');
      throw new Error(`Action ${actionCount} failed with seed ${seed}:\n${lastActions}`, { cause: error });
    }
    // Mock functions retain every call's arguments, which exhausts the heap in a long run.
    jest.clearAllMocks();
  }

  async function waitAndInspect(durationMs) {
    await advanceTime(durationMs);
    inspectScreen();
  }

  async function pressControl(control) {
    const gate = readGate(view);
    if (gate && gate.digits === gate.product && control.label === translate('gate.confirm')) monitor.openGate();
    await act(async () => {
      control.press();
      await jest.advanceTimersByTimeAsync(0);
    });
  }

  /** Selects the control after the tap guard has elapsed, because the screen can change meanwhile. */
  async function tapSelectedControl(selectControl) {
    await waitAndInspect(TAP_GUARD_MS);
    const control = selectControl(view.controls);
    const index = view.controls.indexOf(control);
    history[history.length - 1] += `"${control?.label}"`;
    if (control) await pressControl(control);
    return index;
  }

  return {
    translate,
    getView: () => view,
    getActionCount: () => actionCount,
    getSummary: () => ({ seed, actionCount, actionCounts, visitCounts: monitor.visitCounts }),
    tapControl: (selectControl) => runAction('tap', '', () => tapSelectedControl(selectControl)),
    /** The second tap lands on the control that has the same index by then. */
    doubleTapControl: (selectControl) =>
      runAction('doubleTap', '', async () => {
        const index = await tapSelectedControl(selectControl);
        await waitAndInspect(DOUBLE_TAP_GAP_MS);
        if (view.controls[index]) await pressControl(view.controls[index]);
      }),
    pressBack: () =>
      runAction('back', '', () => (view.closeDialog ? act(async () => view.closeDialog()) : pressSystemBack())),
    openLink: (url) => runAction('deepLink', url, () => openDeepLink(url)),
    waitFor: (durationMs) => runAction('wait', `${durationMs} ms`, () => advanceTime(durationMs)),
    changeClock: (offsetMs) =>
      runAction('clockChange', `${offsetMs} ms`, () => jest.setSystemTime(Date.now() + offsetMs)),
    setBillingOptions: (options) =>
      runAction('billingOutcome', JSON.stringify(options), () => billing.options.setState(options)),
    emitBillingEvent: (state) => runAction('billingEvent', state, () => act(async () => billing.emitEvent(state))),
    interruptAudio: () => runAction('audioInterruption', '', () => act(async () => audio.emitInterruption())),
    suspendApp: (status, durationMs) =>
      runAction(status, `${durationMs} ms`, async () => {
        if (status === 'background' && !monitor.isBillingBusy()) monitor.closeGate();
        await setAppStatus(app, status);
        await waitAndInspect(durationMs);
        await setAppStatus(app, 'active');
      }),
    relaunchApp: (initialUrl) =>
      runAction('restart', initialUrl, async () => {
        monitor.closeGate();
        app = await restartApp(app, { ...services, initialUrl });
      }),
  };
}
