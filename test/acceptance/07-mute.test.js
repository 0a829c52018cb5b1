import { screen } from 'expo-router/testing-library';
import { playPictureRound } from '../support/childScreens';
import { pressButton, renderApp } from '../support/renderApp';

// The device volume is covered in test/adapters/expoAudioAdapter.test.js, since `Services` has no way to change it.
test('a whole quiz plays no audio when all sounds are muted', async () => {
  const app = await renderApp({ tables: { settings: { isMuted: true } } });
  await pressButton('Quiz');

  await playPictureRound({ wrongCount: 1 });

  expect(screen).toHavePathname('/results');
  expect(app.audio.playedSources).toEqual([]);
  expect(app.systemVoice.speak).not.toHaveBeenCalled();
});
