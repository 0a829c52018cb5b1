import * as Speech from 'expo-speech';
import type { SystemVoice } from './types';

const SPEECH_RATE = 0.9;

export const systemVoice: SystemVoice = {
  listVoices: () => Speech.getAvailableVoicesAsync(),
  speak(text, { identifier, language }, { onStart, onEnd }) {
    Speech.speak(text, { voice: identifier, language, rate: SPEECH_RATE, onStart, onDone: onEnd });
  },
  stop: () => void Speech.stop(),
};
