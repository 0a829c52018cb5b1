import type { SystemVoice } from './types';

/** Android cannot tell whether a voice works offline, so only iOS has system voices: see systemVoice.ios.ts. */
export const systemVoice: SystemVoice = {
  listVoices: () => Promise.resolve([]),
  speak() {},
  stop() {},
};
