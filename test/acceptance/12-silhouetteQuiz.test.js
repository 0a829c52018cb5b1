import { screen } from 'expo-router/testing-library';
import { getSilhouetteTarget } from '../support/childScreens';
import { listImageSources, pressButton, renderApp } from '../support/renderApp';
import { getEffectSource, getEnglishName, readProgressRow } from '../support/species';

async function openQuestion() {
  const app = await renderApp({ initialUrl: '/quiz/silhouette' });
  return { app, target: getSilhouetteTarget() };
}

test('a correct answer reveals the colour image', async () => {
  const { target } = await openQuestion();
  const picture = screen.getByLabelText('Mystery shadow');
  const colourSource = `images/large/${target.id}.webp`;
  expect(listImageSources(picture)).not.toContain(colourSource);

  await pressButton(getEnglishName(target));

  expect(listImageSources(picture)).toContain(colourSource);
});

test('a correct answer plays the chime', async () => {
  const { app, target } = await openQuestion();

  await pressButton(getEnglishName(target));

  expect(app.audio.playingSources.get('effect')).toBe(getEffectSource('correct'));
});

test('a correct answer increments quizCorrect of the species', async () => {
  const { app, target } = await openQuestion();

  await pressButton(getEnglishName(target));

  expect(readProgressRow(app.storage, target.id)).toMatchObject({ quizAsked: 1, quizCorrect: 1 });
});
