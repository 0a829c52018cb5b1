import { createFakeBilling } from '../../dev/billing.fake';
import { createSeededRandom } from '../../dev/seededRandom';
import { getTableKey } from '../../store/storage/createDatabase';

/** How long every clip plays in the fake audio output. */
export const CLIP_DURATION_MS = 1000;

/** `tables` maps a table name to its data. */
export function createMemoryStorage(tables = {}) {
  const items = new Map(
    Object.entries(tables).map(([name, data]) => [getTableKey(name), JSON.stringify({ version: 1, data })]),
  );
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    readTable: (name) => JSON.parse(items.get(getTableKey(name)) ?? '{}').data,
  };
}

/** Sources are paths under assets/. `playedSources` lists all of them, and `playingSources` the current one per channel. */
export function createSilentAudio() {
  const endTimeouts = new Map();
  const listeners = new Set();
  const audio = {
    playedSources: [],
    playingSources: new Map(),
    reportsEnd: true,
    play(channel, source, onEnd) {
      audio.stop(channel);
      audio.playedSources.push(source);
      audio.playingSources.set(channel, source);
      if (channel === 'focus' || !audio.reportsEnd) return;
      const finishClip = () => {
        audio.playingSources.delete(channel);
        onEnd?.();
      };
      endTimeouts.set(channel, setTimeout(finishClip, CLIP_DURATION_MS));
    },
    stop(channel) {
      clearTimeout(endTimeouts.get(channel));
      audio.playingSources.delete(channel);
    },
    addInterruptionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitInterruption: () => listeners.forEach((listener) => listener()),
  };
  return audio;
}

/** Follows Jest's fake timers. `jest.setSystemTime` changes the wall time only, as a user can. */
export function createFakeClock() {
  return { getWallTime: () => Date.now(), getMonotonicTime: () => performance.now() };
}

function createWatchedValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    watchValue(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** `Services`, plus `setAppStatus` and `setReducedMotion` for the test to call. */
export function createFakeServices(overrides = {}) {
  const appStatus = createWatchedValue('active');
  const reducedMotion = createWatchedValue(false);
  return {
    appVersion: '1.0.0',
    audio: createSilentAudio(),
    billing: createFakeBilling(),
    clock: createFakeClock(),
    random: createSeededRandom(1),
    storage: createMemoryStorage(),
    systemVoice: { listVoices: async () => [], speak: jest.fn(), stop: jest.fn() },
    getDeviceLocales: () => [{ languageCode: 'en', languageScriptCode: null, regionCode: 'GB' }],
    loadFonts: jest.fn(async () => {}),
    openLink: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    setKeepAwake: jest.fn(),
    watchAppStatus: appStatus.watchValue,
    watchReducedMotion: reducedMotion.watchValue,
    onMissingTranslation(language, key) {
      throw new Error(`Missing translation: language "${language}", key "${key}"`);
    },
    setAppStatus: appStatus.setValue,
    setReducedMotion: reducedMotion.setValue,
    ...overrides,
  };
}
