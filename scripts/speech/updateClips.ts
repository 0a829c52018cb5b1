import { readFileSync, rmSync } from 'node:fs';

import { calculateHash, readOptionalRecord, writeFileWithDirectory } from './files';
import type { Language } from '../../store/i18n/languages';
import { loadClips } from './loadClips';
import { calculateInputHash, getClipStatus, readFileHash, type ClipStatus, type Manifest } from './manifest';
import { getLanguagePaths, type LanguagePaths } from './paths';
import type { Clip } from './resolveClips';

export interface UpdateOptions {
  rootDirectory: string;
  language: Language;
  voiceRevision: number;
  /** Returns the content of one MP3 file per clip. */
  renderClips: (clips: Clip[]) => Buffer[];
}

export interface UpdateResult {
  keys: string[];
  generatedKeys: string[];
  recordedKeys: string[];
  outdatedRecordingKeys: string[];
}

/** Deletes generated files only: a recording cannot be regenerated. */
function removeObsoleteClips(manifest: Manifest, keys: string[], paths: LanguagePaths): void {
  for (const [key, entry] of Object.entries(manifest)) {
    if (keys.includes(key)) continue;
    const filePath = paths.getClipPath(key);
    if (entry.inputHash !== null && readFileHash(filePath) === entry.fileHash) rmSync(filePath);
    delete manifest[key];
  }
}

/** Regenerates the missing and outdated clips of one language, and rewrites its manifest. */
export function updateClips({ rootDirectory, language, voiceRevision, renderClips }: UpdateOptions): UpdateResult {
  const paths = getLanguagePaths(rootDirectory, language);
  const clips = loadClips(rootDirectory, language);
  const keys = clips.map(({ key }) => key);
  const manifest: Manifest = readOptionalRecord(paths.manifest);
  const statuses = clips.map((clip) =>
    getClipStatus(clip, paths.getClipPath(clip.key), manifest[clip.key], voiceRevision),
  );
  const selectClips = (...selectedStatuses: ClipStatus[]): Clip[] =>
    clips.filter((_, index) => selectedStatuses.includes(statuses[index]));

  const pendingClips = selectClips('missing', 'outdated');
  const files = pendingClips.length > 0 ? renderClips(pendingClips) : [];
  pendingClips.forEach((clip, index) => {
    writeFileWithDirectory(paths.getClipPath(clip.key), files[index]);
    const inputHash = calculateInputHash(clip, voiceRevision);
    manifest[clip.key] = { text: clip.text, inputHash, fileHash: calculateHash(files[index]) };
  });
  for (const { key, text } of selectClips('newRecording')) {
    manifest[key] = { text, inputHash: null, fileHash: calculateHash(readFileSync(paths.getClipPath(key))) };
  }
  removeObsoleteClips(manifest, keys, paths);
  writeFileWithDirectory(paths.manifest, `${JSON.stringify(manifest, null, 2)}\n`);

  return {
    keys,
    generatedKeys: pendingClips.map(({ key }) => key),
    recordedKeys: keys.filter((key) => manifest[key].inputHash === null),
    outdatedRecordingKeys: selectClips('outdatedRecording').map(({ key }) => key),
  };
}
