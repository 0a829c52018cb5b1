import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import plist from 'plist';

import { INFO_PLIST_KEYS } from './allowlists';
import { listNativeLibraries } from './autolinking';
import { findFiles, readLocalizedNames } from './files';

const TARGET_NAME = 'BeetleGrove';
const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

interface PrivacyManifest {
  NSPrivacyTracking?: boolean;
  NSPrivacyTrackingDomains?: string[];
  NSPrivacyCollectedDataTypes?: unknown[];
  NSPrivacyAccessedAPITypes?: { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] }[];
}

function readPlist<Data = Record<string, unknown>>(filePath: string): Data {
  return plist.parse(readFileSync(filePath, 'utf8')) as Data;
}

function listApiReasons(manifests: PrivacyManifest[]): string[] {
  const reasons = manifests
    .flatMap((manifest) => manifest.NSPrivacyAccessedAPITypes ?? [])
    .flatMap((api) => api.NSPrivacyAccessedAPITypeReasons.map((reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`));
  return [...new Set(reasons)].sort();
}

export function checkIosProject(projectDirectory: string): void {
  const targetDirectory = path.join(projectDirectory, TARGET_NAME);
  const libraries = listNativeLibraries('ios');
  const libraryManifests = libraries
    .flatMap(({ directory }) => findFiles(directory, PRIVACY_MANIFEST_NAME))
    .map(readPlist<PrivacyManifest>);
  const privacyManifest = readPlist<PrivacyManifest>(path.join(targetDirectory, PRIVACY_MANIFEST_NAME));
  const infoPlist = readPlist(path.join(targetDirectory, 'Info.plist'));

  describe('iOS project', () => {
    test('has exactly the allowed Info.plist keys', () => {
      assert.deepEqual(Object.keys(infoPlist).sort(), INFO_PLIST_KEYS);
    });

    test('has no entitlement', () => {
      assert.deepEqual(Object.keys(readPlist(path.join(targetDirectory, `${TARGET_NAME}.entitlements`))), []);
    });

    for (const expectedName of ['expo-iap', 'expo-speech']) {
      test(`links ${expectedName}`, () => {
        assert.ok(libraries.some(({ name }) => name === expectedName));
      });
    }

    test('declares no collected data, library manifests included', () => {
      assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
      assert.deepEqual(
        libraryManifests.flatMap((manifest) => manifest.NSPrivacyCollectedDataTypes ?? []),
        [],
      );
    });

    test('declares no tracking, library manifests included', () => {
      assert.equal(privacyManifest.NSPrivacyTracking, false);
      assert.deepEqual(privacyManifest.NSPrivacyTrackingDomains, []);
      assert.deepEqual(
        libraryManifests.filter((manifest) => manifest.NSPrivacyTracking),
        [],
      );
    });

    test('declares exactly the required-reason APIs of the linked libraries', () => {
      assert.deepEqual(listApiReasons([privacyManifest]), listApiReasons(libraryManifests));
    });

    test('excludes stored data from backup', () => {
      assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
    });

    test('disables over-the-air updates', () => {
      assert.equal(readPlist(path.join(targetDirectory, 'Supporting/Expo.plist')).EXUpdatesEnabled, false);
    });

    test('allows all four orientations on iPhone and iPad', () => {
      assert.equal((infoPlist.UISupportedInterfaceOrientations as string[]).length, 4);
      assert.equal((infoPlist['UISupportedInterfaceOrientations~ipad'] as string[]).length, 4);
    });

    test("ignores the device's layout direction", () => {
      assert.equal(infoPlist.ExpoLocalization_supportsRTL, false);
    });

    test('has the icon and the splash image', () => {
      const images = ['AppIcon.appiconset/App-Icon-1024x1024@1x.png', 'SplashScreenLogo.imageset/image@3x.png'];
      assert.deepEqual(
        images.filter((image) => !existsSync(path.join(targetDirectory, 'Images.xcassets', image))),
        [],
      );
    });

    test('has the app name in every language', () => {
      for (const { language, appName } of readLocalizedNames()) {
        const strings = readFileSync(
          path.join(targetDirectory, `Supporting/${language}.lproj/InfoPlist.strings`),
          'utf8',
        );
        assert.equal(strings, `CFBundleDisplayName = "${appName}";`);
      }
    });
  });
}
