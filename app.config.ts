import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

type Environment = Record<string, string | undefined>;

const BACKGROUND_COLOR = '#215C3B';

/** The values that the publisher supplies. None has a default, so no store build can contain a placeholder. */
const PUBLISHER_VARIABLES = {
  APP_BUNDLE_IDENTIFIER: {
    // The characters that both an iOS bundle identifier and an Android application id allow.
    pattern: /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
    format: 'a reverse domain name of letters and digits',
  },
  APP_STORE_ID: { pattern: /^\d+$/, format: 'the numeric Apple ID of the app' },
  APP_SUPPORT_URL: { pattern: /^https:\/\/\S+$/, format: 'an https URL' },
};

/** The first three are in Expo's template or in library manifests. The others guard against a transitive dependency. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECORD_AUDIO',
  'com.google.android.gms.permission.AD_ID',
];

/** Apple does not read the privacy manifests of statically linked pods reliably, so the app repeats their reasons. */
const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

function readPublisherVariable(environment: Environment, name: keyof typeof PUBLISHER_VARIABLES): string {
  const { pattern, format } = PUBLISHER_VARIABLES[name];
  const value = environment[name];
  if (value && pattern.test(value)) return value;
  const problem = value ? `is "${value}"` : 'is not set';
  throw new Error(`Environment variable ${name} ${problem}; expected ${format}. See docs/release.md.`);
}

function readLocalizedNames(localeDirectory: string): NonNullable<ExpoConfig['locales']> {
  return Object.fromEntries(
    readdirSync(localeDirectory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => {
        const { appName } = JSON.parse(readFileSync(path.join(localeDirectory, fileName), 'utf8'));
        const names = { ios: { CFBundleDisplayName: appName }, android: { app_name: appName } };
        return [path.basename(fileName, '.json'), names];
      }),
  );
}

/** `repositoryPath` is the repository root, either absolute or relative to `projectRoot`. */
export function createAppConfig(environment: Environment, projectRoot: string, repositoryPath: string): ExpoConfig {
  const bundleIdentifier = readPublisherVariable(environment, 'APP_BUNDLE_IDENTIFIER');
  const appStoreId = readPublisherVariable(environment, 'APP_STORE_ID');
  const supportUrl = readPublisherVariable(environment, 'APP_SUPPORT_URL');
  const locales = readLocalizedNames(path.resolve(projectRoot, repositoryPath, 'assets/locales'));
  const imageDirectory = `${repositoryPath}/assets/images/app`;

  return {
    name: 'Beetle Grove',
    slug: 'beetle-grove',
    scheme: 'beetlegrove',
    version: '1.0.0',
    experiments: { reactCompiler: true },
    orientation: 'default',
    userInterfaceStyle: 'light',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${imageDirectory}/icon.png`,
    locales,
    updates: { enabled: false },
    ios: {
      bundleIdentifier,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: bundleIdentifier,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-foreground.png`,
        backgroundImage: `${imageDirectory}/adaptive-background.png`,
        monochromeImage: `${imageDirectory}/adaptive-monochrome.png`,
      },
    },
    web: { output: 'single', favicon: `${imageDirectory}/favicon.png` },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: `${imageDirectory}/splash.png`, imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      // The app's language sets the direction, not the device's. On iOS any value of `forcesRTL` would override this.
      ['expo-localization', { supportsRTL: false, supportedLocales: { ios: Object.keys(locales) } }],
      // Without scene support, a build made with Xcode 27 crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      'expo-iap',
      `${repositoryPath}/scripts/native/withoutAndroidBackup.ts`,
    ],
    extra: {
      supportUrl,
      appStoreReviewUrl: `https://apps.apple.com/app/id${appStoreId}?action=write-review`,
      playStoreReviewUrl: `https://play.google.com/store/apps/details?id=${bundleIdentifier}`,
      eas: { projectId: environment.EAS_PROJECT_ID },
    },
  };
}

export default function createStoreConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return createAppConfig(process.env, projectRoot, '.');
}
