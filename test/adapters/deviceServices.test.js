import { AccessibilityInfo, AppState } from 'react-native';
// jest-expo mocks these native modules. They are imported by path because export maps hide them.
import ExpoFontLoader from '../../node_modules/expo-font/build/ExpoFontLoader';
import ExpoHaptics from '../../node_modules/expo-haptics/src/ExpoHaptics';
import ExpoKeepAwake from '../../node_modules/expo-keep-awake/src/ExpoKeepAwake';
import { createDeviceServices } from '../../store/device/createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio/build/AudioModule', () => ({
  __esModule: true,
  default: { AudioPlayer: class {}, AudioRecorder: class {}, setAudioModeAsync: jest.fn() },
}));

const services = createDeviceServices();

function flushPromises() {
  return new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('a tap is a light impact', () => {
  services.playHaptic('tap');

  expect(ExpoHaptics.impactAsync).toHaveBeenCalledWith('light');
});

test('a success is a success notification', () => {
  services.playHaptic('success');

  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('keep-awake is released under the tag that activated it', () => {
  services.setKeepAwake(true);
  services.setKeepAwake(false);

  expect(ExpoKeepAwake.activate).toHaveBeenCalledTimes(1);
  expect(ExpoKeepAwake.deactivate.mock.calls).toEqual(ExpoKeepAwake.activate.mock.calls);
});

test('each font is registered under its family name', async () => {
  await services.loadFonts([{ family: 'TitleFont', source: 'file:///title.ttf' }]);

  expect(ExpoFontLoader.loadAsync.mock.calls.map(([family]) => family)).toEqual(['TitleFont']);
});

test('the monotonic time ignores a change of the wall time', () => {
  jest.useFakeTimers({ now: 1000 });
  const startTime = services.clock.getMonotonicTime();

  jest.setSystemTime(5000);

  expect(services.clock.getWallTime()).toBe(5000);
  expect(services.clock.getMonotonicTime()).toBe(startTime);
  jest.useRealTimers();
});

describe('watchAppStatus', () => {
  test('reports the current status and each change, treating an unknown one as active', () => {
    const listener = jest.fn();
    AppState.currentState = 'background';
    services.watchAppStatus(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    ['active', 'inactive', 'unknown'].forEach((status) => emitChange(status));

    expect(listener.mock.calls.flat()).toEqual(['background', 'active', 'inactive', 'active']);
  });

  test('removes its native listener when unsubscribed', () => {
    const unsubscribe = services.watchAppStatus(jest.fn());

    unsubscribe();

    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
  });
});

test('watchReducedMotion reports the current setting and each change', async () => {
  const listener = jest.fn();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  services.watchReducedMotion(listener);
  await flushPromises();
  const [eventName, emitChange] = AccessibilityInfo.addEventListener.mock.lastCall;

  emitChange(false);

  expect(eventName).toBe('reduceMotionChanged');
  expect(listener.mock.calls.flat()).toEqual([true, false]);
});
