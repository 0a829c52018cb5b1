import Constants from 'expo-constants';
import { loadAsync } from 'expo-font';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';
import { createExpoAudioOutput } from '../audio/expoAudioAdapter';
import { systemVoice } from '../audio/systemVoice';
import type { AppStatus, Services } from '../services';
import { asyncStorageAdapter } from '../storage/asyncStorageAdapter';
import { openLink } from './webBrowserAdapter';

const KEEP_AWAKE_TAG = 'autoReadAloud';

/** The real services, except billing, which each entry point chooses. */
export function createDeviceServices(): Omit<Services, 'billing'> {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    audio: createExpoAudioOutput(),
    clock: { getWallTime: () => Date.now(), getMonotonicTime: () => performance.now() },
    random: Math.random,
    storage: asyncStorageAdapter,
    systemVoice,
    openLink,
    getDeviceLocales: getLocales,
    loadFonts: (fonts) => loadAsync(Object.fromEntries(fonts.map(({ family, source }) => [family, source]))),
    playHaptic(kind) {
      ignoreFailure(
        kind === 'tap'
          ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
          : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      );
    },
    setKeepAwake(isEnabled) {
      ignoreFailure(isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG));
    },
    watchAppStatus(listener) {
      listener(toAppStatus(AppState.currentState));
      const subscription = AppState.addEventListener('change', (status) => listener(toAppStatus(status)));
      return () => subscription.remove();
    },
    watchReducedMotion(listener) {
      ignoreFailure(AccessibilityInfo.isReduceMotionEnabled().then(listener));
      const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
      return () => subscription.remove();
    },
  };
}

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

/** For requests that play works without, such as a vibration on a device that has no motor. */
function ignoreFailure(request: Promise<unknown>): void {
  request.catch(() => undefined);
}
