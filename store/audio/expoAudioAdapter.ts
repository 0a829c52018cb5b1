import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import type { AudioChannel, AudioOutput } from './types';

interface Playback {
  hasStarted: boolean;
  onEnd?(): void;
}

/** Keeps one player per channel and replaces its source: Android goes silent after about 40 players. */
export function createExpoAudioOutput(): AudioOutput {
  const players = new Map<AudioChannel, AudioPlayer>();
  const playbacks = new Map<AudioChannel, Playback>();
  const interruptionListeners = new Set<() => void>();

  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix', shouldPlayInBackground: false });

  function getPlayer(channel: AudioChannel): AudioPlayer {
    let player = players.get(channel);
    if (!player) {
      // Deactivating the session after each clip would cut off the system voice.
      player = createAudioPlayer(null, { keepAudioSessionActive: true });
      player.addListener('playbackStatusUpdate', (status) => handleStatus(channel, status));
      players.set(channel, player);
    }
    return player;
  }

  function stop(channel: AudioChannel): void {
    if (playbacks.delete(channel)) getPlayer(channel).pause();
  }

  function reportInterruption(channel: AudioChannel): void {
    stop(channel);
    interruptionListeners.forEach((listener) => listener());
  }

  function handleStatus(channel: AudioChannel, status: AudioStatus): void {
    const playback = playbacks.get(channel);
    const player = getPlayer(channel);
    if (!playback) {
      // After an interruption, native code resumes even a player that the app has paused since.
      if (status.playing) player.pause();
    } else if (status.didJustFinish && channel !== 'focus') {
      playbacks.delete(channel);
      playback.onEnd?.();
    } else if (status.playing) {
      playback.hasStarted = true;
    } else if (playback.hasStarted && hasStoppedEarly(status) && hasStoppedEarly(player.currentStatus)) {
      // The event can be a late one from the previous clip, so the player's current status must agree.
      reportInterruption(channel);
    }
  }

  return {
    stop,
    play(channel, source, onEnd) {
      const player = getPlayer(channel);
      // On iOS a player that is playing during `replace` restarts once loaded, even if it has been paused since.
      stop(channel);
      playbacks.set(channel, { hasStarted: false, onEnd });
      player.replace(source);
      player.loop = channel === 'focus';
      try {
        player.play();
      } catch {
        // iOS throws when it cannot activate the audio session, as during a call. The caller finishes starting first.
        queueMicrotask(() => reportInterruption(channel));
      }
    },
    addInterruptionListener(listener) {
      interruptionListeners.add(listener);
      return () => void interruptionListeners.delete(listener);
    },
  };
}

/** expo-audio has no interruption event: an interruption is a started player that stops short of its end by itself. */
function hasStoppedEarly({
  playing,
  isLoaded,
  isBuffering,
  didJustFinish,
  duration,
  currentTime,
}: AudioStatus): boolean {
  const isAtEnd = didJustFinish || (duration > 0 && currentTime >= duration);
  // A clip that has just loaded can report that it is not playing yet.
  return isLoaded && currentTime > 0 && !playing && !isBuffering && !isAtEnd;
}
