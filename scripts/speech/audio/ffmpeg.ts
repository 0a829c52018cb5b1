import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../runCommand';
import { withTemporaryDirectory } from '../withTemporaryDirectory';
import { SAMPLE_RATE } from './samples';

const RAW_FORMAT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
const BIT_EXACT = ['-map_metadata', '-1', '-id3v2_version', '0', '-fflags', '+bitexact', '-flags:a', '+bitexact'];
/** The limit of -3 dBFS leaves room for the encoder's overshoot below a true peak of -1 dB. */
const LIMITER = ['-af', 'alimiter=limit=0.7:level=disabled'];
const MP3_FORMAT = [...LIMITER, '-f', 'mp3', '-c:a', 'libmp3lame', '-b:a', '32k', ...BIT_EXACT];

/** Converts every file in one process, because starting ffmpeg takes longer than converting a clip. */
function convertFiles(inputPaths: string[], inputOptions: string[], outputOptions: string[]): Buffer[] {
  if (inputPaths.length === 0) return [];
  return withTemporaryDirectory((directory) => {
    const outputPaths = inputPaths.map((_, index) => path.join(directory, String(index)));
    runCommand('ffmpeg', [
      ...['-nostdin', '-loglevel', 'error', '-filter_threads', '1'],
      ...inputPaths.flatMap((inputPath) => [...inputOptions, '-i', inputPath]),
      ...outputPaths.flatMap((outputPath, index) => ['-map', `${index}:a`, ...outputOptions, outputPath]),
    ]);
    return outputPaths.map((outputPath) => readFileSync(outputPath));
  });
}

export function decodeFiles(filePaths: string[]): Float32Array[] {
  return convertFiles(filePaths, [], RAW_FORMAT).map((bytes) => new Float32Array(Uint8Array.from(bytes).buffer));
}

export function encodeMp3Files(sounds: Float32Array[]): Buffer[] {
  return withTemporaryDirectory((directory) => {
    const inputPaths = sounds.map((_, index) => path.join(directory, String(index)));
    sounds.forEach((samples, index) => writeFileSync(inputPaths[index], samples));
    return convertFiles(inputPaths, RAW_FORMAT, MP3_FORMAT);
  });
}
