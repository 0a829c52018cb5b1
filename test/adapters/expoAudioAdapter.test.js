import { createExpoAudioOutput } from '../../store/audio/expoAudioAdapter';

jest.mock('expo-audio/build/AudioModule', () => {
  const players = [];

  /** Follows the iOS player, whose `replace` restarts a playing player once the new source has loaded. */
  class AudioPlayer {
    playing = false;
    isBuffering = false;
    volume = 1;

    constructor() {
      players.push(this);
    }
    addListener(_eventName, listener) {
      this.listener = listener;
    }
    replace(source) {
      this.source = source;
      this.playsWhenLoaded = this.playing;
      this.playing = false;
    }
    play() {
      this.playing = true;
    }
    pause() {
      this.playing = false;
      this.wasPausedByApp = true;
    }
    get currentStatus() {
      return { isLoaded: true, isBuffering: this.isBuffering, playing: this.playing, duration: 2, currentTime: 1 };
    }
    finishLoading() {
      if (this.playsWhenLoaded) this.playing = true;
    }
    emitStatus(status) {
      this.listener({
        isLoaded: true,
        isBuffering: false,
        didJustFinish: false,
        duration: 2,
        currentTime: 1,
        ...status,
      });
    }
    changeState(status) {
      this.playing = status.playing;
      this.emitStatus(status);
    }
  }

  return { __esModule: true, default: { players, AudioPlayer, AudioRecorder: class {}, setAudioModeAsync: jest.fn() } };
});

const ExpoAudio = jest.requireMock('expo-audio/build/AudioModule').default;
const FINISHED = { playing: false, didJustFinish: true, currentTime: 2 };

function startClip(channel = 'voice') {
  const output = createExpoAudioOutput();
  const onEnd = jest.fn();
  const onInterruption = jest.fn();
  output.addInterruptionListener(onInterruption);
  output.play(channel, 'first.mp3', onEnd);
  const [player] = ExpoAudio.players;
  player.changeState({ playing: true });
  return { output, player, onEnd, onInterruption };
}

beforeEach(() => {
  ExpoAudio.players.length = 0;
});

test('plays with the silent switch on, takes the audio focus, and does not play in the background', () => {
  createExpoAudioOutput();

  expect(ExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'doNotMix', shouldPlayInBackground: false }),
  );
});

test('plays the source', () => {
  createExpoAudioOutput().play('voice', 'first.mp3');

  expect(ExpoAudio.players).toMatchObject([{ source: { uri: 'first.mp3' }, playing: true, loop: false }]);
});

test('keeps one player per channel, however many clips play', () => {
  const output = createExpoAudioOutput();

  for (let index = 0; index < 50; index++) {
    output.play('voice', `${index}.mp3`);
    output.play('effect', `${index}.mp3`);
  }

  expect(ExpoAudio.players).toHaveLength(2);
});

test('stops by pausing, and leaves the volume alone', () => {
  const { output, player } = startClip();

  output.stop('voice');

  expect(player).toMatchObject({ playing: false, volume: 1 });
});

test('a clip that replaced another stays stopped when it finishes loading', () => {
  const { output, player } = startClip('effect');
  output.play('effect', 'second.mp3');

  output.stop('effect');
  player.finishLoading();

  expect(player.playing).toBe(false);
});

test('reports the end of a clip once', () => {
  const { player, onEnd } = startClip();

  player.changeState(FINISHED);
  player.changeState(FINISHED);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('does not report the end of a stopped clip', () => {
  const { output, player, onEnd } = startClip();

  output.stop('voice');
  player.changeState(FINISHED);

  expect(onEnd).not.toHaveBeenCalled();
});

test('loops the focus channel', () => {
  expect(startClip('focus').player.loop).toBe(true);
});

describe('an interruption', () => {
  test('is reported when a started clip pauses by itself', () => {
    const { player, onInterruption } = startClip();

    player.changeState({ playing: false });

    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test('pauses the player, so that it does not resume after the call', () => {
    const { player } = startClip();

    player.changeState({ playing: false });

    expect(player.wasPausedByApp).toBe(true);
  });

  test('is reported on the focus channel after it has looped', () => {
    const { player, onInterruption } = startClip('focus');
    player.emitStatus(FINISHED);

    player.changeState({ playing: false });

    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test.each([
    { state: 'buffering', status: { isBuffering: true } },
    { state: 'loading', status: { isLoaded: false } },
    { state: 'at its end', status: { currentTime: 2 } },
    { state: 'finished', status: FINISHED },
  ])('is not reported for a clip that is $state', ({ status }) => {
    const { player, onInterruption } = startClip();

    player.changeState({ playing: false, ...status });

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test('is not reported for a clip that has loaded and not yet advanced', () => {
    const { player, onInterruption } = startClip();

    player.changeState({ playing: false, currentTime: 0 });

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test('is not reported when the app stops the clip', () => {
    const { output, player, onInterruption } = startClip();

    output.stop('voice');
    player.changeState({ playing: false });

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test('is not reported for the late statuses of a replaced clip', () => {
    const { output, player, onInterruption } = startClip();

    output.play('voice', 'second.mp3');
    player.emitStatus({ playing: true });
    player.emitStatus({ playing: false });

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test('is not reported for late statuses that arrive while the new clip buffers', () => {
    const { output, player, onInterruption } = startClip();

    output.play('voice', 'second.mp3');
    Object.assign(player, { playing: false, isBuffering: true });
    player.emitStatus({ playing: true });
    player.emitStatus({ playing: false });

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test('is reported when the audio session cannot be activated', async () => {
    const { output, player, onInterruption } = startClip();
    player.play = () => {
      throw new Error('Session activation failed');
    };

    output.play('voice', 'second.mp3');
    await Promise.resolve();

    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test('leaves the clip stopped when the system resumes its player', () => {
    const { player } = startClip();
    player.changeState({ playing: false });

    player.changeState({ playing: true });

    expect(player.playing).toBe(false);
  });
});
