import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeFileWithDirectory } from '../../scripts/speech/files';
import { getLanguagePaths } from '../../scripts/speech/paths';
import { updateClips } from '../../scripts/speech/updateClips';

const ALL_KEYS = ['names/atlas', 'prompts/atlas', 'phrases/praise'];

let rootDirectory;
let paths;
let phrasePath;

function writeJson(filePath, content) {
  writeFileWithDirectory(filePath, JSON.stringify(content));
}

function runGenerator({ voiceRevision = 1 } = {}) {
  const renderClips = (clips) => clips.map(({ pronunciation }) => Buffer.from(pronunciation));
  return updateClips({ rootDirectory, language: 'en', voiceRevision, renderClips });
}

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'speech-test-'));
  paths = getLanguagePaths(rootDirectory, 'en');
  phrasePath = paths.getClipPath('phrases/praise');
  writeJson(paths.content, { atlas: { name: 'Atlas Beetle', quizPrompt: 'Find the Atlas Beetle.' } });
  writeJson(paths.locale, { speech: { praise: 'Well done!' } });
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

test('generates every name, prompt and phrase on the first run', () => {
  expect(runGenerator().generatedKeys).toEqual(ALL_KEYS);
});

describe('change detection', () => {
  beforeEach(() => runGenerator());

  test('generates nothing when nothing changed', () => {
    expect(runGenerator().generatedKeys).toEqual([]);
  });

  test('regenerates only the clip whose text changed', () => {
    writeJson(paths.locale, { speech: { praise: 'Great!' } });

    expect(runGenerator().generatedKeys).toEqual(['phrases/praise']);
    expect(readFileSync(phrasePath, 'utf8')).toBe('Great!');
  });

  test('regenerates a name and its prompt when the pronunciation of the name changed', () => {
    writeJson(paths.pronunciations, { 'names/atlas': ['Atlas Beetle', 'At lass Beetle'] });

    expect(runGenerator().generatedKeys).toEqual(['names/atlas', 'prompts/atlas']);
  });

  test('regenerates every clip when the voice revision changed', () => {
    expect(runGenerator({ voiceRevision: 2 }).generatedKeys).toEqual(ALL_KEYS);
  });

  test('regenerates an empty file', () => {
    writeFileSync(phrasePath, '');

    expect(runGenerator().generatedKeys).toEqual(['phrases/praise']);
  });

  test('deletes a generated clip whose text was removed', () => {
    writeJson(paths.locale, { speech: {} });

    runGenerator();

    expect(existsSync(phrasePath)).toBe(false);
  });
});

describe('a studio recording', () => {
  beforeEach(() => {
    runGenerator();
    writeFileSync(phrasePath, 'recording');
    runGenerator();
  });

  test('is flagged', () => {
    expect(runGenerator().recordedKeys).toEqual(['phrases/praise']);
  });

  test('is not overwritten when the voice revision changed', () => {
    runGenerator({ voiceRevision: 2 });

    expect(readFileSync(phrasePath, 'utf8')).toBe('recording');
  });

  test('is reported on every run after its text changed', () => {
    writeJson(paths.locale, { speech: { praise: 'Great!' } });
    runGenerator();

    expect(runGenerator().outdatedRecordingKeys).toEqual(['phrases/praise']);
  });

  test('is up to date once it is recorded again for the new text', () => {
    writeJson(paths.locale, { speech: { praise: 'Great!' } });
    writeFileSync(phrasePath, 'second recording');

    expect(runGenerator().outdatedRecordingKeys).toEqual([]);
  });

  test('is not deleted when its text was removed', () => {
    writeJson(paths.locale, { speech: {} });

    runGenerator();

    expect(existsSync(phrasePath)).toBe(true);
  });

  test('is replaced by synthesis after it is deleted', () => {
    rmSync(phrasePath);

    expect(runGenerator()).toMatchObject({ generatedKeys: ['phrases/praise'], recordedKeys: [] });
  });
});
