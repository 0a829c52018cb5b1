import type { Locale } from '../i18n/createLocale';
import { LANGUAGE_LOADERS } from '../i18n/languageLoaders';
import type { Services } from '../services';
import type { ClipKey, PhraseKey, Voice } from './types';

/** A system voice reports no errors, so one that has not started by now is replaced by the clip. */
export const VOICE_START_TIMEOUT_MS = 1500;
/** Longer than any clip. An utterance that has not reported its end by now counts as ended. */
export const UTTERANCE_TIMEOUT_MS = 10_000;

interface Utterance {
  clipKey: ClipKey;
  locale: Locale;
  voice: Voice | undefined;
  onEnd(): void;
}

/** Plays a studio recording, else the system voice, else the synthesised clip. Returns a function that stops it. */
export function playUtterance(
  { audio, systemVoice }: Services,
  { clipKey, locale, voice, onEnd }: Utterance,
): () => void {
  const { clips, recordedClipKeys } = LANGUAGE_LOADERS[locale.language].loadClips();
  const endTimeout = setTimeout(finishUtterance, UTTERANCE_TIMEOUT_MS);
  let startTimeout: ReturnType<typeof setTimeout> | undefined;
  let activeOutput: 'clip' | 'systemVoice' | 'none' = 'none';
  let hasVoiceStarted = false;

  function stopUtterance(): void {
    clearTimeout(startTimeout);
    clearTimeout(endTimeout);
    if (activeOutput === 'clip') audio.stop('voice');
    if (activeOutput === 'systemVoice') systemVoice.stop();
    activeOutput = 'none';
  }

  function finishUtterance(): void {
    stopUtterance();
    onEnd();
  }

  function playClip(): void {
    clearTimeout(startTimeout);
    if (activeOutput === 'systemVoice') systemVoice.stop();
    activeOutput = 'clip';
    audio.play('voice', clips[clipKey], finishUtterance);
  }

  function handleVoiceStart(): void {
    hasVoiceStarted = true;
    clearTimeout(startTimeout);
  }

  function handleVoiceEnd(): void {
    // iOS also reports an end after a stop.
    if (activeOutput !== 'systemVoice') return;
    if (hasVoiceStarted) finishUtterance();
    else playClip();
  }

  if (voice && !recordedClipKeys.includes(clipKey)) {
    activeOutput = 'systemVoice';
    startTimeout = setTimeout(playClip, VOICE_START_TIMEOUT_MS);
    systemVoice.speak(getClipText(clipKey, locale), voice, { onStart: handleVoiceStart, onEnd: handleVoiceEnd });
  } else {
    playClip();
  }
  return stopUtterance;
}

function getClipText(clipKey: ClipKey, { t, getSpeciesText }: Locale): string {
  const [kind, id] = clipKey.split('/');
  if (kind === 'phrases') return t(`speech.${id as PhraseKey}`);
  return getSpeciesText(id, kind === 'names' ? 'name' : 'quizPrompt');
}
