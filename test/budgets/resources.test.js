import { createAudioPlayer } from 'expo-audio';
import { act, screen } from 'expo-router/testing-library';
import { createExpoAudioOutput } from '../../store/audio/expoAudioAdapter';
import { advanceTime, pressButton, pressElement, renderApp } from '../support/renderApp';
import { UNLOCKED } from '../support/rows';

const mockStoreListeners = new Set();

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: async () => {} }));

// Every listener in the app, other than a player's, is a subscription to a zustand store.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createStore(initializer) {
    const store = zustand.createStore(initializer);
    function subscribe(listener) {
      const unsubscribe = store.subscribe(listener);
      mockStoreListeners.add(unsubscribe);
      return () => {
        mockStoreListeners.delete(unsubscribe);
        unsubscribe();
      };
    }
    return { ...store, subscribe };
  }
  return { ...zustand, createStore };
});

function createSilentPlayer() {
  const listeners = new Set();
  return {
    listeners,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    replace() {},
    play() {},
    pause() {},
  };
}

function listPlayers() {
  return createAudioPlayer.mock.results.map(({ value }) => value);
}

function countResources() {
  return {
    playerCount: listPlayers().length,
    playerListenerCount: listPlayers().reduce((sum, { listeners }) => sum + listeners.size, 0),
    storeListenerCount: mockStoreListeners.size,
    timerCount: jest.getTimerCount(),
  };
}

/** Every tenth card is flipped and heard to its end. The others are cut off by the next. */
async function showCards(cardCount) {
  const nextButton = screen.getByLabelText('Next beetle');
  for (let cardNumber = 1; cardNumber <= cardCount; cardNumber++) {
    await pressElement(nextButton);
    if (cardNumber % 10 > 0) continue;
    await pressButton('Flip the card');
    act(() =>
      listPlayers().forEach(({ listeners }) => listeners.forEach((listener) => listener({ didJustFinish: true }))),
    );
  }
  await advanceTime(100);
}

test('there are as many audio players, timers and listeners after 1,000 cards as after 10', async () => {
  createAudioPlayer.mockImplementation(createSilentPlayer);
  const tables = { entitlement: UNLOCKED, settings: { timerMinutes: 45 } };
  const { storage } = await renderApp({ initialUrl: '/flashcards', audio: createExpoAudioOutput(), tables });
  await showCards(10);
  const expectedCounts = countResources();

  await showCards(990);

  expect(storage.readTable('dailyStats')[0].cardsViewed).toBe(1001);
  expect(countResources()).toEqual(expectedCounts);
});
