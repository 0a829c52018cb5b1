import { UTTERANCE_TIMEOUT_MS } from '../../store/audio/playUtterance';
import { createFlashcardSession } from '../../store/flashcards/createFlashcardSession';
import { CLIP_DURATION_MS } from '../support/fakes';
import { ATLAS, createProgressRow, HERCULES } from '../support/rows';
import { FREE_SPECIES, getClipSource, getEffectSource, readProgressRow } from '../support/species';
import { startStore } from '../support/startStore';

const DEFAULT_INTERVAL_MS = 5000;

async function openDeck(tables) {
  const store = await startStore({ tables });
  const session = createFlashcardSession(store, FREE_SPECIES);
  session.resume();
  await jest.advanceTimersByTimeAsync(2 * CLIP_DURATION_MS);
  return { ...store.services, session, getCardId: () => session.state.getState().species.id };
}

describe('the deck', () => {
  test('speaks the first card after its own name', async () => {
    const { audio } = await openDeck();

    expect(audio.playedSources).toEqual([getClipSource('phrases/flashcards'), getClipSource(`names/${HERCULES}`)]);
  });

  test('opens on the least seen card', async () => {
    const { getCardId } = await openDeck({ progress: [createProgressRow(HERCULES, { seenCount: 1 })] });

    expect(getCardId()).toBe(ATLAS);
  });

  test('speaks a card on arrival', async () => {
    const { audio, session } = await openDeck();

    session.moveCard(1);

    expect(audio.playingSources.get('voice')).toBe(getClipSource(`names/${ATLAS}`));
  });

  test('speaks a card when it is flipped to its name', async () => {
    const { audio, session } = await openDeck();

    session.flipCard();

    expect(audio.playingSources.get('voice')).toBe(getClipSource(`names/${HERCULES}`));
  });

  test('does not speak a card when it is flipped back', async () => {
    const { audio, session } = await openDeck();
    session.flipCard();
    await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS);

    session.flipCard();

    expect(audio.playingSources.has('voice')).toBe(false);
  });

  test('shows the picture side of a new card', async () => {
    const { session } = await openDeck();
    session.flipCard();

    session.moveCard(1);

    expect(session.state.getState().isFlipped).toBe(false);
  });

  test('wraps after the last card', async () => {
    const { session, getCardId } = await openDeck();

    FREE_SPECIES.forEach(() => session.moveCard(1));

    expect(getCardId()).toBe(HERCULES);
  });

  test('counts each arrival as seen, and no flip', async () => {
    const { session, storage } = await openDeck();

    session.flipCard();
    session.moveCard(1);
    session.moveCard(-1);
    await jest.advanceTimersByTimeAsync(0);

    expect(readProgressRow(storage, HERCULES).seenCount).toBe(2);
    expect(readProgressRow(storage, ATLAS).seenCount).toBe(1);
  });

  test('does not count the card again when its screen regains focus', async () => {
    const { session, storage } = await openDeck();

    session.pause();
    session.resume();
    await jest.advanceTimersByTimeAsync(0);

    expect(readProgressRow(storage, HERCULES).seenCount).toBe(1);
  });
});

describe('auto mode', () => {
  test.each([3, 5, 8])('advances after an interval of %i s', async (autoIntervalSeconds) => {
    const { session, getCardId } = await openDeck({ settings: { autoIntervalSeconds } });
    session.startAuto();

    await jest.advanceTimersByTimeAsync(autoIntervalSeconds * 1000 - 1);
    expect(getCardId()).toBe(HERCULES);
    await jest.advanceTimersByTimeAsync(1);

    expect(getCardId()).toBe(ATLAS);
  });

  test('waits for a clip that is longer than the interval', async () => {
    const { audio, session, getCardId } = await openDeck();
    jest.spyOn(audio, 'play').mockImplementation((channel, _source, onEnd) => {
      if (channel === 'voice') setTimeout(onEnd, DEFAULT_INTERVAL_MS + 2000);
    });
    session.startAuto();

    await jest.advanceTimersByTimeAsync(DEFAULT_INTERVAL_MS + 1999);
    expect(getCardId()).toBe(HERCULES);
    await jest.advanceTimersByTimeAsync(2);

    expect(getCardId()).toBe(ATLAS);
  });

  test('still advances when the clip never reports its end', async () => {
    const { audio, session, getCardId } = await openDeck();
    audio.reportsEnd = false;
    session.startAuto();

    await jest.advanceTimersByTimeAsync(UTTERANCE_TIMEOUT_MS + 1);

    expect(getCardId()).toBe(ATLAS);
  });

  test('advances silently when muted', async () => {
    const { audio, session, getCardId } = await openDeck({ settings: { isMuted: true } });
    session.startAuto();

    await jest.advanceTimersByTimeAsync(DEFAULT_INTERVAL_MS);

    expect(getCardId()).toBe(ATLAS);
    expect(audio.playedSources).toEqual([]);
  });

  test('stops after speaking each card once', async () => {
    const { audio, session } = await openDeck();
    audio.playedSources.length = 0;
    session.startAuto();

    await jest.advanceTimersByTimeAsync(2 * FREE_SPECIES.length * DEFAULT_INTERVAL_MS);

    const names = audio.playedSources.filter((source) => source.includes('/names/'));
    expect(names).toEqual(FREE_SPECIES.map(({ id }) => getClipSource(`names/${id}`)));
    expect(session.state.getState().isAutoRunning).toBe(false);
  });

  test('keeps the screen awake until it stops', async () => {
    const { session, setKeepAwake } = await openDeck();

    session.startAuto();
    expect(setKeepAwake.mock.calls).toEqual([[true]]);
    await jest.advanceTimersByTimeAsync(FREE_SPECIES.length * DEFAULT_INTERVAL_MS);

    expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('holds the audio focus between cards, until it stops', async () => {
    const { audio, session } = await openDeck();

    session.startAuto();
    await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS);
    expect(Object.fromEntries(audio.playingSources)).toEqual({ focus: getEffectSource('silence') });
    session.stopAuto();

    expect(audio.playingSources.size).toBe(0);
  });

  test('does not flip the card after it is stopped', async () => {
    const { session } = await openDeck();
    session.startAuto();

    session.stopAuto();
    await jest.advanceTimersByTimeAsync(DEFAULT_INTERVAL_MS);

    expect(session.state.getState().isFlipped).toBe(false);
  });

  test.each([
    { cause: 'an audio interruption', interrupt: ({ audio }) => audio.emitInterruption() },
    { cause: 'an incoming call', interrupt: ({ setAppStatus }) => setAppStatus('inactive') },
    { cause: 'backgrounding', interrupt: ({ setAppStatus }) => setAppStatus('background') },
  ])('is paused by $cause', async ({ interrupt }) => {
    const deck = await openDeck();
    deck.session.startAuto();

    interrupt(deck);
    deck.setAppStatus('active');
    await jest.advanceTimersByTimeAsync(2 * DEFAULT_INTERVAL_MS);

    expect(deck.session.state.getState().isAutoRunning).toBe(false);
    expect(deck.getCardId()).toBe(HERCULES);
  });
});
