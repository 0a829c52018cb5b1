import path from 'node:path';

import { decodeFiles } from '../audio/ffmpeg';
import type { Clip } from '../resolveClips';
import { withTemporaryDirectory } from '../withTemporaryDirectory';

/** Adapts an engine that writes one WAV file per invocation. */
export function synthesiseEach(
  clips: Clip[],
  writeWave: (pronunciation: string, wavePath: string) => void,
): Float32Array[] {
  return withTemporaryDirectory((directory) => {
    const wavePaths = clips.map((_, index) => path.join(directory, `${index}.wav`));
    clips.forEach(({ pronunciation }, index) => writeWave(pronunciation, wavePaths[index]));
    return decodeFiles(wavePaths);
  });
}
