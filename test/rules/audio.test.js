import koreanText from '../../assets/content/ko.json';
import koreanStrings from '../../assets/locales/ko.json';
import { VOICE_START_TIMEOUT_MS } from '../../store/audio/playUtterance';
import { selectVoice } from '../../store/audio/selectVoice';
import { createFlashcardSession } from '../../store/flashcards/createFlashcardSession';
import { LANGUAGE_LOADERS } from '../../store/i18n/languageLoaders';
import { LANGUAGES } from '../../store/i18n/languages';
import { CLIP_DURATION_MS } from '../support/fakes';
import { ATLAS, HERCULES } from '../support/rows';
import { FREE_SPECIES, getClipSource } from '../support/species';
import { startStore } from '../support/startStore';

const NAME_KEY = `names/${HERCULES}`;

function createVoice(language) {
  return { identifier: `com.apple.voice.compact.${language}`, language };
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('clips', () => {
  test.each(LANGUAGES)('every spoken phrase plays its own clip in %s', async (language) => {
    const { audio, services } = await startStore({ tables: { settings: { language } } });
    const clipKeys = Object.keys(koreanStrings.speech).map((key) => `phrases/${key}`);

    audio.speak(clipKeys);
    await jest.advanceTimersByTimeAsync(clipKeys.length * CLIP_DURATION_MS);

    expect(services.audio.playedSources).toEqual(clipKeys.map((clipKey) => getClipSource(clipKey, language)));
  });

  test('the newest speech replaces the current one and what was queued after it', async () => {
    const { audio, services } = await startStore();
    audio.speak(['phrases/quiz', `prompts/${ATLAS}`]);

    audio.speak([NAME_KEY]);
    await jest.advanceTimersByTimeAsync(5 * CLIP_DURATION_MS);

    expect(services.audio.playedSources).toEqual([getClipSource('phrases/quiz'), getClipSource(NAME_KEY)]);
  });

  test.each([
    { cause: 'muting', apply: ({ settings }) => settings.update({ isMuted: true }) },
    { cause: 'a language change', apply: ({ localization }) => localization.setLanguage('ja') },
    { cause: 'backgrounding', apply: ({ services }) => services.setAppStatus('background') },
    { cause: 'an interruption', apply: ({ services }) => services.audio.emitInterruption() },
  ])('$cause stops the speech and the effect in progress', async ({ apply }) => {
    const store = await startStore();
    store.audio.speak([NAME_KEY, 'phrases/size']);
    store.audio.playEffect('feed');

    await apply(store);

    expect(store.services.audio.playingSources.size).toBe(0);
  });

  test('nothing plays while muted', async () => {
    const { audio, services } = await startStore({ tables: { settings: { isMuted: true } } });

    audio.speak([NAME_KEY]);
    audio.playEffect('correct');
    audio.playSpeciesEffect(HERCULES);

    expect(services.audio.playedSources).toEqual([]);
  });

  test('speech plays again after unmuting', async () => {
    const { audio, services, settings } = await startStore({ tables: { settings: { isMuted: true } } });

    settings.update({ isMuted: false });
    audio.speak([NAME_KEY]);

    expect(services.audio.playedSources).toEqual([getClipSource(NAME_KEY)]);
  });
});

describe('selectVoice', () => {
  test('uses a system voice for Korean, Arabic and both Chinese locales only', () => {
    const tags = ['ja-JP', 'en-US', 'zh-HK', 'zh-CN', 'zh-TW', 'ko-KR', 'es-ES', 'fr-FR', 'de-DE', 'pt-BR', 'ar-001'];
    const voices = tags.map(createVoice);

    const tagsByLanguage = LANGUAGES.map((language) => [language, selectVoice(voices, language)?.language]);

    expect(Object.fromEntries(tagsByLanguage)).toEqual({
      'zh-Hans': 'zh-CN',
      'zh-Hant': 'zh-TW',
      ko: 'ko-KR',
      ar: 'ar-001',
    });
  });

  test.each(['com.apple.eloquence.ko-KR.Eddy', 'com.apple.speech.synthesis.voice.Bells', 'org.example.voice'])(
    'rejects %s',
    (identifier) => {
      expect(selectVoice([{ identifier, language: 'ko-KR' }], 'ko')).toBeUndefined();
    },
  );
});

describe('the system voice', () => {
  const voice = createVoice('ko-KR');

  /** The voice reports nothing until the test calls a handler from `getEvents`. */
  async function startKoreanStore({ settings, listVoices = async () => [voice] } = {}) {
    const systemVoice = { listVoices, speak: jest.fn(), stop: jest.fn() };
    const store = await startStore({ systemVoice, tables: { settings: { language: 'ko', ...settings } } });
    return { store, systemVoice, output: store.services.audio, getEvents: () => systemVoice.speak.mock.lastCall[2] };
  }

  test.each([
    { clipKey: NAME_KEY, text: koreanText[HERCULES].name },
    { clipKey: `prompts/${HERCULES}`, text: koreanText[HERCULES].quizPrompt },
    { clipKey: 'phrases/locked', text: koreanStrings.speech.locked },
  ])('speaks the text of $clipKey instead of its clip', async ({ clipKey, text }) => {
    const { store, systemVoice, output, getEvents } = await startKoreanStore();

    store.audio.speak([clipKey]);
    getEvents().onStart();
    await jest.advanceTimersByTimeAsync(2 * VOICE_START_TIMEOUT_MS);

    expect(systemVoice.speak).toHaveBeenCalledWith(text, voice, expect.anything());
    expect(output.playedSources).toEqual([]);
  });

  test('is replaced by the clip when it does not start', async () => {
    const { store, systemVoice, output } = await startKoreanStore();

    store.audio.speak([NAME_KEY]);
    await jest.advanceTimersByTimeAsync(VOICE_START_TIMEOUT_MS);

    expect(systemVoice.stop).toHaveBeenCalled();
    expect(output.playingSources.get('voice')).toBe(getClipSource(NAME_KEY, 'ko'));
  });

  test('does not cut off the fallback clip by reporting its end late', async () => {
    const { store, output, getEvents } = await startKoreanStore();
    store.audio.speak([NAME_KEY]);
    await jest.advanceTimersByTimeAsync(VOICE_START_TIMEOUT_MS);

    getEvents().onEnd();

    expect(output.playingSources.has('voice')).toBe(true);
  });

  test('is replaced by the clip when it ends without having started', async () => {
    const { store, output, getEvents } = await startKoreanStore();
    store.audio.speak([NAME_KEY]);

    getEvents().onEnd();

    expect(output.playingSources.get('voice')).toBe(getClipSource(NAME_KEY, 'ko'));
  });

  test.each([
    { cause: 'is not installed', listVoices: async () => [] },
    { cause: 'cannot be listed', listVoices: () => Promise.reject(new Error('listVoices failed')) },
  ])('is replaced by the clip at once when it $cause', async ({ listVoices }) => {
    const { store, output } = await startKoreanStore({ listVoices });

    store.audio.speak([NAME_KEY]);

    expect(output.playedSources).toEqual([getClipSource(NAME_KEY, 'ko')]);
  });

  test('is not used for a clip that has a studio recording', async () => {
    const { clips } = LANGUAGE_LOADERS.ko.loadClips();
    jest.spyOn(LANGUAGE_LOADERS.ko, 'loadClips').mockReturnValue({ clips, recordedClipKeys: [NAME_KEY] });
    const { store, systemVoice, output } = await startKoreanStore();

    store.audio.speak([NAME_KEY]);

    expect(output.playedSources).toEqual([getClipSource(NAME_KEY, 'ko')]);
    expect(systemVoice.speak).not.toHaveBeenCalled();
  });

  test('says nothing while muted', async () => {
    const { store, systemVoice } = await startKoreanStore({ settings: { isMuted: true } });

    store.audio.speak([NAME_KEY]);

    expect(systemVoice.speak).not.toHaveBeenCalled();
  });

  test.each([
    { cause: 'muting', apply: ({ settings }) => settings.update({ isMuted: true }) },
    { cause: 'an interruption', apply: ({ services }) => services.audio.emitInterruption() },
    { cause: 'backgrounding', apply: ({ services }) => services.setAppStatus('background') },
  ])('is stopped by $cause, with no fallback clip afterwards', async ({ apply }) => {
    const { store, systemVoice, output } = await startKoreanStore();
    store.audio.speak([NAME_KEY]);

    apply(store);
    await jest.advanceTimersByTimeAsync(2 * VOICE_START_TIMEOUT_MS);

    expect(systemVoice.stop).toHaveBeenCalledTimes(1);
    expect(output.playedSources).toEqual([]);
  });

  test('does not continue replaced speech when it reports the end of it', async () => {
    const { store, systemVoice, getEvents } = await startKoreanStore();
    store.audio.speak(['phrases/quiz', `prompts/${ATLAS}`]);
    const replacedEvents = getEvents();
    replacedEvents.onStart();
    store.audio.speak([NAME_KEY]);

    replacedEvents.onEnd();

    expect(systemVoice.speak).toHaveBeenCalledTimes(2);
  });

  test('holds auto mode on a card until it has finished', async () => {
    const { store, getEvents } = await startKoreanStore({ settings: { autoIntervalSeconds: 3 } });
    const session = createFlashcardSession(store, FREE_SPECIES);
    session.startAuto();
    getEvents().onStart();

    await jest.advanceTimersByTimeAsync(4000);
    expect(session.state.getState().species.id).toBe(HERCULES);
    getEvents().onEnd();
    await jest.advanceTimersByTimeAsync(0);

    expect(session.state.getState().species.id).toBe(ATLAS);
  });

  test('does not keep auto mode running through an interruption', async () => {
    const { store, output, getEvents } = await startKoreanStore();
    const session = createFlashcardSession(store, FREE_SPECIES);
    session.startAuto();
    getEvents().onStart();

    output.emitInterruption();
    getEvents().onEnd();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(session.state.getState()).toMatchObject({ isAutoRunning: false, species: { id: HERCULES } });
  });
});
