import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import configPlugins, { type AndroidManifest } from 'expo/config-plugins';

import { ANDROID_PERMISSIONS } from './allowlists';
import { listNativeLibraries } from './autolinking';
import { findFiles, readLocalizedNames } from './files';

const { AndroidConfig, XML } = configPlugins;

type Manifest = AndroidManifest['manifest'];
type ExclusionRules = { exclude: { $: { domain: string } }[] }[];

/** Library manifests can lack the elements that Expo's own manifest reader requires. */
async function readManifest(filePath: string): Promise<Manifest> {
  const { manifest } = await XML.readXMLAsync({ path: filePath });
  return (manifest || {}) as Manifest;
}

/** The result of Gradle's manifest merger: every requested permission, less those that the app removes. */
function mergePermissions(appManifest: Manifest, libraryManifests: Manifest[]): string[] {
  const removedNames = (appManifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const requestedNames = [appManifest, ...libraryManifests]
    .flatMap((manifest) => [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])])
    .map(({ $ }) => $['android:name']);
  return [...new Set(requestedNames)].filter((name) => !removedNames.includes(name)).sort();
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'app/src/main');
  const libraries = listNativeLibraries('android');
  const libraryManifests = await Promise.all(
    libraries
      .flatMap(({ directory }) => findFiles(directory, 'AndroidManifest.xml'))
      .filter((filePath) => /\/src\/(main|release)\//.test(filePath))
      .map(readManifest),
  );
  const manifest = await readManifest(path.join(sourceDirectory, 'AndroidManifest.xml'));
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow({ manifest });

  function getResourcePath(resource: string): string {
    return path.join(sourceDirectory, 'res', resource);
  }

  describe('Android project', () => {
    test('requests exactly the allowed permissions, library manifests included', () => {
      assert.deepEqual(mergePermissions(manifest, libraryManifests), ANDROID_PERMISSIONS);
    });

    test('declares no service, library manifests included', () => {
      const applications = [manifest, ...libraryManifests].flatMap(({ application: elements = [] }) => elements);
      assert.deepEqual(
        applications.flatMap(({ service = [] }) => service),
        [],
      );
    });

    test('links expo-iap', () => {
      assert.ok(libraries.some(({ name }) => name === 'expo-iap'));
    });

    test('does not link expo-speech', () => {
      assert.ok(!libraries.some(({ name }) => name === 'expo-speech'));
    });

    test('disables backup', () => {
      assert.equal(application.$['android:allowBackup'], 'false');
    });

    for (const section of ['cloud-backup', 'device-transfer']) {
      test(`excludes all storage from ${section}`, async () => {
        const resource = application.$['android:dataExtractionRules']?.replace('@', '');
        const document = await XML.readXMLAsync({ path: getResourcePath(`${resource}.xml`) });
        const [rules] = (document['data-extraction-rules'] as Record<string, ExclusionRules>)[section];
        assert.deepEqual(
          rules.exclude.map(({ $ }) => $.domain),
          ['root', 'file', 'database', 'sharedpref', 'external'],
        );
      });
    }

    test('disables over-the-air updates', () => {
      const value = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
        { manifest },
        'expo.modules.updates.ENABLED',
      );
      assert.equal(value, 'false');
    });

    test('allows every orientation', () => {
      const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
      assert.equal(activity.$['android:screenOrientation'], 'unspecified');
    });

    test("ignores the device's layout direction", () => {
      assert.match(
        readFileSync(getResourcePath('values/strings.xml'), 'utf8'),
        /"ExpoLocalization_supportsRTL"[^>]*>false</,
      );
    });

    test('has the adaptive icon layers and the splash image', () => {
      const resources = [
        'mipmap-anydpi-v26/ic_launcher.xml',
        'mipmap-xxxhdpi/ic_launcher_background.webp',
        'mipmap-xxxhdpi/ic_launcher_foreground.webp',
        'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
        'drawable-xxxhdpi/splashscreen_logo.png',
      ];
      assert.deepEqual(
        resources.filter((resource) => !existsSync(getResourcePath(resource))),
        [],
      );
    });

    test('has the app name in every language', () => {
      for (const { language, appName } of readLocalizedNames()) {
        const strings = readFileSync(getResourcePath(`values-b+${language.replace('-', '+')}/strings.xml`), 'utf8');
        assert.ok(strings.includes(`name="app_name">"${appName}"<`), `app_name for ${language} is not "${appName}"`);
      }
    });
  });
}
