import { screen } from 'expo-router/testing-library';
import { answerGate, pressButton, renderApp } from '../support/renderApp';

test('a wrong answer closes the gate without showing the Parent Area', async () => {
  await renderApp();
  await pressButton('For grown-ups');

  await answerGate({ error: 1 });

  expect(screen).toHavePathname('/');
  expect(screen.queryByText('Parent Area')).toBeNull();
});

test('a correct answer opens the Parent Area', async () => {
  await renderApp();
  await pressButton('For grown-ups');

  await answerGate();

  expect(screen.getByRole('heading', { name: 'Parent Area' })).toBeOnTheScreen();
});
