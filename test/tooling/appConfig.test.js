import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import createStoreConfig, { createAppConfig } from '../../app.config';
import japanese from '../../assets/locales/ja.json';
import { LANGUAGES } from '../../store/i18n/languages';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PUBLISHER = {
  APP_BUNDLE_IDENTIFIER: 'org.example.grove',
  APP_STORE_ID: '1234567890',
  APP_SUPPORT_URL: 'https://example.org/help',
};

function createConfig(overrides) {
  return createAppConfig({ ...PUBLISHER, ...overrides }, REPOSITORY_ROOT, '.');
}

afterEach(() => jest.restoreAllMocks());

describe('store configuration', () => {
  test.each(Object.keys(PUBLISHER))('throws an error that names %s when it is not set', (name) => {
    jest.replaceProperty(process, 'env', { ...PUBLISHER, [name]: undefined });

    expect(() => createStoreConfig({ projectRoot: REPOSITORY_ROOT })).toThrow(`${name} is not set`);
  });

  test.each([
    ['APP_BUNDLE_IDENTIFIER', 'grove'],
    ['APP_BUNDLE_IDENTIFIER', 'org.example.beetle-grove'],
    ['APP_BUNDLE_IDENTIFIER', 'org.example.beetle_grove'],
    ['APP_STORE_ID', 'id1234567890'],
    ['APP_SUPPORT_URL', 'http://example.org/help'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => createConfig({ [name]: value })).toThrow(`${name} is "${value}"`);
  });

  test('uses the bundle identifier on both platforms', () => {
    const { ios, android } = createConfig();

    expect([ios.bundleIdentifier, android.package]).toEqual(['org.example.grove', 'org.example.grove']);
  });

  test("derives the Parent Area's links from the publisher's values", () => {
    expect(createConfig().extra).toMatchObject({
      supportUrl: 'https://example.org/help',
      appStoreReviewUrl: 'https://apps.apple.com/app/id1234567890?action=write-review',
      playStoreReviewUrl: 'https://play.google.com/store/apps/details?id=org.example.grove',
    });
  });

  test('links the EAS project when EAS_PROJECT_ID is set', () => {
    expect(createConfig({ EAS_PROJECT_ID: 'project-id' }).extra.eas.projectId).toBe('project-id');
  });

  test('has an app name for every language', () => {
    expect(Object.keys(createConfig().locales).sort()).toEqual([...LANGUAGES].sort());
  });

  test("takes a language's app name from its interface strings", () => {
    expect(createConfig().locales.ja).toEqual({
      ios: { CFBundleDisplayName: japanese.appName },
      android: { app_name: japanese.appName },
    });
  });
});

describe('development configuration', () => {
  const projectRoot = path.join(REPOSITORY_ROOT, 'dev');
  let config;

  // In a child process, because Jest's module loader replaces the one that the configuration depends on.
  beforeAll(() => {
    const expoCli = require.resolve('expo/bin/cli');
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    config = JSON.parse(
      execFileSync(process.execPath, [expoCli, 'config', projectRoot, '--json'], { env, stdio: 'pipe' }),
    );
  });

  test('uses example.com values', () => {
    expect(config.ios.bundleIdentifier).toBe('com.example.beetlegrove');
    expect(config.extra.supportUrl).toBe('https://example.com/support');
  });

  test('refers to images that exist', () => {
    const imagePaths = [config.icon, config.web.favicon, ...Object.values(config.android.adaptiveIcon)];

    expect(imagePaths.filter((imagePath) => !existsSync(path.resolve(projectRoot, imagePath)))).toEqual([]);
  });
});
