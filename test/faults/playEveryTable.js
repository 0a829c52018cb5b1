import { screen } from 'expo-router/testing-library';
import {
  advanceTime,
  answerGate,
  openParentArea,
  pressButton,
  pressElement,
  pressSystemBack,
} from '../support/renderApp';

/** Plays a fresh install through its screens until every table has data. Ends in Rest, with the gate locked out. */
export async function playEveryTable() {
  await pressButton('Encyclopedia');
  await pressButton('Hercules Beetle');
  await pressButton('Feed', { pressCount: 4 });
  await pressButton('Favourite');
  await pressSystemBack();
  await pressButton('Home');

  for (const quizLabel of ['Quiz', 'Silhouette Quiz']) {
    await pressButton(quizLabel);
    await playRound();
    await pressButton('Home');
  }

  await openParentArea();
  await pressButton('Timer, Unlock required');
  await pressButton('Buy for $4.99');
  await pressSystemBack();
  await pressButton('Timer');
  await pressButton('10 min');
  await pressSystemBack();
  await pressButton('Settings');
  await pressButton('8 s');
  await pressButton('Mute all app sounds');
  await pressSystemBack();
  await pressButton('Back to play');

  await pressButton('Flashcards');
  await pressButton('Next beetle', { pressCount: 11 });
  await pressButton('Home');
  await pressButton('Language: English');
  await pressButton('English');
  await advanceTime(10 * 60_000);

  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
    await pressButton('For grown-ups');
    await answerGate({ error: 1 });
  }
}

/** Presses the choices in screen order, so that some first answers are wrong. */
async function playRound() {
  for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
    for (const choice of screen.getAllByTestId('quiz-choice')) await pressElement(choice);
    await advanceTime(2500);
  }
}
