import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { StoreProvider } from '../../components/providers/StoreProvider';
import { TAP_GUARD_MS } from '../../store/input/createInput';
import { startStore, stopStore } from './startStore';

export const PHONE_PORTRAIT = { width: 390, height: 844 };

/** Renders the real routes on `startStore(options)`, and resolves to its services plus `store`. */
export async function renderApp({ initialUrl = '/', windowSize = PHONE_PORTRAIT, ...options } = {}) {
  const store = await startStore(options);
  setWindowSize(windowSize);
  // renderRouter reinstalls the fake timers, which would drop the store's and rewind the monotonic clock.
  const useFakeTimers = jest.spyOn(jest, 'useFakeTimers').mockImplementation(() => jest);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <StoreProvider store={store}>{children}</StoreProvider>,
  });
  useFakeTimers.mockRestore();
  await advanceTime(0);
  return { ...store.services, store };
}

/** Kills `app` without warning, and launches it again on the same storage and store account. */
export async function restartApp(app, options = {}) {
  act(() => stopStore(app.store));
  screen.unmount();
  return renderApp({ storage: app.storage, billing: app.billing, ...options });
}

export function setWindowSize(size) {
  const metrics = { scale: 3, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppStatus(app, status) {
  await act(async () => app.setAppStatus(status));
}

/** Waits out the tap guard, then presses `element`. */
export async function pressElement(element) {
  await advanceTime(TAP_GUARD_MS);
  fireEvent.press(element);
  await advanceTime(0);
}

/** Presses the control whose accessibility label is `label`. */
export async function pressButton(label, { pressCount = 1 } = {}) {
  for (let index = 0; index < pressCount; index++) await pressElement(screen.getByLabelText(label));
}

export async function openDeepLink(url) {
  await act(async () => router.navigate(url));
}

/** Does what the Android back button does to the navigator. */
export async function pressSystemBack() {
  await act(async () => router.canGoBack() && router.back());
}

/** Answers the gate on screen: correctly, or off by `error`. */
export async function answerGate({ error = 0, confirmLabel = 'Confirm' } = {}) {
  const [left, right] = screen.getByTestId('gate-equation').props['aria-label'].match(/\d/g);
  for (const digit of String(left * right + error)) await pressButton(digit);
  await pressButton(confirmLabel);
}

export async function openParentArea() {
  await pressButton('For grown-ups');
  await answerGate();
}

/** The paths under assets/ of the images inside `root`, on screens behind the current one too. */
export function listImageSources(root = screen.UNSAFE_root) {
  return root
    .findAll((node) => typeof node.type === 'string' && node.type.includes('ExpoImage'))
    .map((node) => node.props.source[0].uri);
}
