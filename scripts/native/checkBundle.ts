import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import type { Bundle } from './exportBundles';

const MAX_BYTECODE_BYTES = 5_700_000;
const MAX_ASSET_BYTES = 45_000_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** React Native's rule. It drops the extension, case and hyphens, so different paths can have the same name. */
function getAndroidResourceName(assetPath: string): string {
  const { dir, name } = path.parse(assetPath);
  return `${dir}/${name}`
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/[^a-z0-9_]/g, '');
}

export function checkBundle({ platform, bytecode, modulePaths, assetPaths }: Bundle): void {
  const assetBytes = assetPaths.reduce((total, assetPath) => total + statSync(assetPath).size, 0);
  const hasSpeech = modulePaths.some((modulePath) => modulePath.includes('node_modules/expo-speech/'));

  describe(`${platform} bundle`, () => {
    test('is Hermes bytecode', () => {
      assert.equal(bytecode.readBigUInt64LE(), HERMES_MAGIC_NUMBER);
    });

    test(`has at most ${formatMegabytes(MAX_BYTECODE_BYTES)} of bytecode: ${formatMegabytes(bytecode.length)}`, () => {
      assert.ok(bytecode.length <= MAX_BYTECODE_BYTES);
    });

    test(`has at most ${formatMegabytes(MAX_ASSET_BYTES)} of assets: ${formatMegabytes(assetBytes)} in ${assetPaths.length} files`, () => {
      assert.ok(assetBytes > 0 && assetBytes <= MAX_ASSET_BYTES);
    });

    test('contains the real billing adapter', () => {
      assert.ok(modulePaths.includes('store/billing/expoIapAdapter.ts'));
    });

    test('contains nothing from dev/, test/ or scripts/', () => {
      assert.deepEqual(
        modulePaths.filter((modulePath) => /^(dev|test|scripts)\//.test(modulePath)),
        [],
      );
    });

    if (platform === 'ios') {
      test('contains expo-speech', () => assert.ok(hasSpeech));
    } else {
      test('does not contain expo-speech, whose native module is not linked', () => assert.ok(!hasSpeech));

      test('has a unique resource name for every asset', () => {
        const names = assetPaths.map(getAndroidResourceName);
        assert.deepEqual(
          assetPaths.filter((_, index) => names.indexOf(names[index]) !== index),
          [],
        );
      });
    }
  });
}
