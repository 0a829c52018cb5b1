import ExponentSpeech from 'expo-speech/build/ExponentSpeech';
import { Platform } from 'react-native';
import { systemVoice as iosVoice } from '../../store/audio/systemVoice.ios';

const VOICE = { identifier: 'com.apple.voice.compact.ko-KR.Yuna', language: 'ko-KR' };

jest.mock('expo-speech/build/ExponentSpeech', () => {
  const { EventEmitter } = require('node:events');
  const nativeModule = Object.assign(new EventEmitter(), { getVoices: jest.fn(), speak: jest.fn(), stop: jest.fn() });
  return { __esModule: true, default: nativeModule };
});

function speakName() {
  const events = { onStart: jest.fn(), onEnd: jest.fn() };
  iosVoice.speak('장수풍뎅이', VOICE, events);
  const [id] = ExponentSpeech.speak.mock.lastCall;
  return { ...events, emitEvent: (eventName) => ExponentSpeech.emit(`Exponent.${eventName}`, { id }) };
}

test('lists the installed voices on iOS, and none on Android', async () => {
  const { systemVoice: platformVoice } = jest.requireActual('../../store/audio/systemVoice');
  ExponentSpeech.getVoices.mockResolvedValue([VOICE]);

  expect(await platformVoice.listVoices()).toEqual(Platform.select({ ios: [VOICE], android: [] }));
});

test('speaks the text in the given voice', () => {
  speakName();

  expect(ExponentSpeech.speak).toHaveBeenLastCalledWith(
    expect.any(String),
    '장수풍뎅이',
    expect.objectContaining({ voice: VOICE.identifier, language: 'ko-KR' }),
  );
});

test('reports the start of the utterance', () => {
  const { onStart, onEnd, emitEvent } = speakName();

  emitEvent('speakingStarted');

  expect(onStart).toHaveBeenCalledTimes(1);
  expect(onEnd).not.toHaveBeenCalled();
});

test('reports the end of the utterance', () => {
  const { onEnd, emitEvent } = speakName();

  emitEvent('speakingDone');

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('stops the native synthesiser', () => {
  iosVoice.stop();

  expect(ExponentSpeech.stop).toHaveBeenCalledTimes(1);
});
