import { createStore } from 'zustand';
import { createActivity, type Activity } from './activity/createActivity';
import { createAudio, type Audio } from './audio/createAudio';
import { createEntitlement, type Entitlement } from './billing/createEntitlement';
import { createPurchase, type Purchase } from './billing/createPurchase';
import { createDevice, type Device } from './device/createDevice';
import { createGate, type Gate } from './gate/createGate';
import { createLocalization, type Localization } from './i18n/createLocalization';
import { createInput, type Input } from './input/createInput';
import { createProgress, type Progress } from './progress/createProgress';
import type { Services, Unsubscribe } from './services';
import { createSettings, type Settings } from './settings/createSettings';
import { createDatabase, type Database, type ReadonlyStore } from './storage/createDatabase';
import { createTimer, type Timer } from './timer/createTimer';

/** Each feature has its own zustand store, so a change reaches only the components that read that feature. */
export interface AppStore {
  services: Services;
  activity: Activity;
  audio: Audio;
  database: Database;
  device: Device;
  entitlement: Entitlement;
  gate: Gate;
  input: Input;
  localization: Localization;
  progress: Progress;
  purchase: Purchase;
  settings: Settings;
  timer: Timer;
  lifecycle: ReadonlyStore<{ isReady: boolean }>;
  /** Loads the tables and the language, then starts the timers and listeners. */
  startStore(): Promise<void>;
  disposeStore(): void;
}

export function createAppStore(services: Services): AppStore {
  const { clock } = services;
  const database = createDatabase(services.storage);
  const device = createDevice(services);
  const input = createInput(clock);
  const settings = createSettings(database);
  const localization = createLocalization(services, settings);
  const audio = createAudio({ services, settings, device, localization });
  const activity = createActivity(database, clock);
  const progress = createProgress(database, clock, activity);
  const entitlement = createEntitlement(services, database, device);
  const purchase = createPurchase(services, device, entitlement);
  const timer = createTimer({ activity, audio, clock, database, device, entitlement, settings });
  const gate = createGate({ services, database, device, purchase, timer });
  const lifecycle = createStore(() => ({ isReady: false }));
  let subscriptions: Unsubscribe[] = [];

  async function startStore(): Promise<void> {
    await database.loadTables();
    await localization.load();
    activity.pruneRows();
    subscriptions = [device, audio, entitlement, timer, gate].map((feature) => feature.start());
    subscriptions.push(device.addStatusListener('background', database.retryFailedWrites));
    lifecycle.setState({ isReady: true });
  }

  function disposeStore(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    input.dispose();
  }

  return {
    services,
    activity,
    audio,
    database,
    device,
    entitlement,
    gate,
    input,
    localization,
    progress,
    purchase,
    settings,
    timer,
    lifecycle,
    startStore,
    disposeStore,
  };
}
