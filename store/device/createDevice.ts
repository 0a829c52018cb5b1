import { createStore } from 'zustand';
import type { AppStatus, Services, Unsubscribe } from '../services';
import type { ReadonlyStore } from '../storage/createDatabase';

interface DeviceState {
  appStatus: AppStatus;
  isReducedMotion: boolean;
}

export interface Device {
  state: ReadonlyStore<DeviceState>;
  start(): Unsubscribe;
  /** Calls `listener` each time the app's status changes to `status`. */
  addStatusListener(status: AppStatus, listener: () => void): Unsubscribe;
}

export function createDevice(services: Services): Device {
  const state = createStore<DeviceState>(() => ({ appStatus: 'active', isReducedMotion: false }));
  return {
    state,
    start() {
      const stopWatchingStatus = services.watchAppStatus((appStatus) => state.setState({ appStatus }));
      const stopWatchingMotion = services.watchReducedMotion((isReducedMotion) => state.setState({ isReducedMotion }));
      return () => {
        stopWatchingStatus();
        stopWatchingMotion();
      };
    },
    addStatusListener: (status, listener) =>
      state.subscribe(({ appStatus }, previous) => appStatus === status && previous.appStatus !== status && listener()),
  };
}
