import type { Device } from '../device/createDevice';
import type { Clock } from '../services';

export const BILLING_TIMEOUT_MS = 15_000;

/**
 * Resolves to the result of `request`, or to `undefined` when it rejects or times out.
 * The timeout runs only while the app is active, which excludes time in the store's payment sheet.
 */
export function withActiveTimeout<Result>(
  request: Promise<Result>,
  device: Device,
  clock: Clock,
): Promise<Result | undefined> {
  return new Promise((resolve) => {
    let remainingMs = BILLING_TIMEOUT_MS;
    let activeSince: number | undefined;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = device.state.subscribe(updateTimeout);

    function finishRequest(result?: Result): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve(result);
    }

    function updateTimeout(): void {
      const now = clock.getMonotonicTime();
      clearTimeout(timeout);
      if (activeSince !== undefined) remainingMs -= now - activeSince;
      activeSince = device.state.getState().appStatus === 'active' ? now : undefined;
      if (activeSince !== undefined) timeout = setTimeout(() => finishRequest(), remainingMs);
    }

    updateTimeout();
    request.then(finishRequest, () => finishRequest());
  });
}
