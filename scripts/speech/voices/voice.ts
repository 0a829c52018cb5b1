import type { Clip } from '../resolveClips';

export interface Voice {
  /** Increment after a change to the voice or the encoding, to regenerate its clips. */
  revision: number;
  synthesise: (clips: Clip[]) => Float32Array[];
  /** Returns one line of phonemes per clip. Absent if the engine has no phoneme output. */
  transcribe?: (clips: Clip[]) => string[];
}
