import { parseArgs } from 'node:util';

import { createIndexSource } from './createIndexSource';
import { LANGUAGES, type Language } from '../../store/i18n/languages';
import { parseLanguage } from './languages';
import { loadClips } from './loadClips';
import { getLanguagePaths } from './paths';
import { renderClips } from './renderClips';
import { updateClips } from './updateClips';
import { VOICES } from './voices';
import { writeFormattedFile } from './writeFormattedFile';

const rootDirectory = process.cwd();

function printPhonemes(language: Language, keyPattern: RegExp): void {
  const { transcribe } = VOICES[language];
  if (!transcribe) console.log(`${language}: the engine has no phoneme output; its input follows.`);
  const clips = loadClips(rootDirectory, language).filter(({ key }) => keyPattern.test(key));
  const lines = transcribe ? transcribe(clips) : clips.map(({ pronunciation }) => pronunciation);
  clips.forEach(({ key }, index) => console.log(`${key}\t${lines[index]}`));
}

async function buildLanguage(language: Language): Promise<void> {
  const voice = VOICES[language];
  const { keys, generatedKeys, recordedKeys, outdatedRecordingKeys } = updateClips({
    rootDirectory,
    language,
    voiceRevision: voice.revision,
    renderClips: (clips) => renderClips(clips, voice),
  });
  const indexPath = getLanguagePaths(rootDirectory, language).index;
  await writeFormattedFile(indexPath, createIndexSource(language, keys, recordedKeys));

  console.log(`${language}: generated ${generatedKeys.length} of ${keys.length} clips`);
  recordedKeys.forEach((key) => console.log(`${language}: kept the studio recording ${key}`));
  if (outdatedRecordingKeys.length > 0) {
    throw new Error(
      `The text of these recordings changed; replace or delete them: ${outdatedRecordingKeys.join(', ')}`,
    );
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { phonemes: { type: 'boolean' }, filter: { type: 'string', default: '' } },
});

for (const argument of positionals.length > 0 ? positionals : LANGUAGES) {
  try {
    if (values.phonemes) {
      printPhonemes(parseLanguage(argument), new RegExp(values.filter));
    } else {
      await buildLanguage(parseLanguage(argument));
    }
  } catch (error) {
    console.error(`${argument} failed:\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
