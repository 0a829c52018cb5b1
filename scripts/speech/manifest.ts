import { existsSync, readFileSync } from 'node:fs';

import { calculateHash } from './files';
import type { Clip } from './resolveClips';

export interface ManifestEntry {
  text: string;
  /** Hash of the pronunciation and the voice revision; null for a studio recording. */
  inputHash: string | null;
  fileHash: string;
}

export type Manifest = Record<string, ManifestEntry>;

export type ClipStatus = 'missing' | 'outdated' | 'current' | 'newRecording' | 'outdatedRecording' | 'currentRecording';

export function calculateInputHash(clip: Clip, voiceRevision: number): string {
  return calculateHash(`${voiceRevision}:${clip.pronunciation}`);
}

/** Returns undefined for a file that is absent or empty. */
export function readFileHash(filePath: string): string | undefined {
  if (!existsSync(filePath)) return undefined;
  const bytes = readFileSync(filePath);
  return bytes.length > 0 ? calculateHash(bytes) : undefined;
}

export function getClipStatus(
  clip: Clip,
  filePath: string,
  entry: ManifestEntry | undefined,
  voiceRevision: number,
): ClipStatus {
  const fileHash = readFileHash(filePath);
  if (!fileHash) return 'missing';
  if (entry?.fileHash !== fileHash) return 'newRecording';
  if (entry.inputHash === null) return entry.text === clip.text ? 'currentRecording' : 'outdatedRecording';
  return entry.text === clip.text && entry.inputHash === calculateInputHash(clip, voiceRevision)
    ? 'current'
    : 'outdated';
}
