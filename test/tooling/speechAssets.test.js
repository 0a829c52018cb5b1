import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import voiceCredits from '../../assets/content/voiceCredits.json';
import { readJson } from '../../scripts/speech/files';
import { LANGUAGES } from '../../store/i18n/languages';
import { loadClips } from '../../scripts/speech/loadClips';
import { getClipStatus } from '../../scripts/speech/manifest';
import { getLanguagePaths } from '../../scripts/speech/paths';
import { VOICES } from '../../scripts/speech/voices';

const rootDirectory = path.join(__dirname, '../..');
const audioDirectory = path.join(rootDirectory, 'assets/audio');
const MAX_AUDIO_BYTES = 21_000_000;

/** The Node project has no transformer for MP3 files, so an index is read as text. */
function readIndex(indexPath) {
  const [clipSource, recordingSource] = readFileSync(indexPath, 'utf8').split('recordedClipKeys');
  const entries = [...clipSource.matchAll(/'(.+)': require\(\s*'(.+)'/g)];
  return {
    clips: Object.fromEntries(entries.map(([, key, assetPath]) => [key, path.join(indexPath, '..', assetPath)])),
    recordedClipKeys: [...recordingSource.matchAll(/'(.+?)'/g)].map(([, key]) => key),
  };
}

describe.each(LANGUAGES)('speech in %s', (language) => {
  const paths = getLanguagePaths(rootDirectory, language);

  test('has no clip that is absent, empty or out of date', () => {
    const manifest = readJson(paths.manifest);

    const invalidClips = loadClips(rootDirectory, language)
      .map((clip) => ({
        key: clip.key,
        status: getClipStatus(clip, paths.getClipPath(clip.key), manifest[clip.key], VOICES[language].revision),
      }))
      .filter(({ status }) => status !== 'current' && status !== 'currentRecording');

    expect(invalidClips).toEqual([]);
  });

  test('indexes the file of every clip', () => {
    const expectedEntries = loadClips(rootDirectory, language).map(({ key }) => [key, paths.getClipPath(key)]);

    expect(readIndex(paths.index).clips).toEqual(Object.fromEntries(expectedEntries));
  });

  test('lists every studio recording in the index', () => {
    const manifest = readJson(paths.manifest);
    const expectedKeys = Object.keys(manifest).filter((key) => manifest[key].inputHash === null);

    expect(new Set(readIndex(paths.index).recordedClipKeys)).toEqual(new Set(expectedKeys));
  });

  test('credits its voice', () => {
    expect(voiceCredits.filter(({ languages }) => languages.includes(language))).toHaveLength(1);
  });
});

test('all audio totals at most 21 MB', () => {
  const byteCounts = readdirSync(audioDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.mp3'))
    .map((fileName) => statSync(path.join(audioDirectory, fileName)).size);

  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThanOrEqual(MAX_AUDIO_BYTES);
});
