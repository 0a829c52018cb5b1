import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TAP_GUARD_MS } from '../../store/input/createInput';
import { FEEDBACK_DURATION_MS } from '../../store/quiz/createQuizSession';
import {
  getCardName,
  getLabel,
  getPictureTarget,
  getSilhouetteTarget,
  getWrongChoice,
  listLabels,
  PHONE_LANDSCAPE,
  playPictureRound,
} from '../support/childScreens';
import { CLIP_DURATION_MS } from '../support/fakes';
import {
  advanceTime,
  listImageSources,
  pressButton,
  pressElement,
  pressSystemBack,
  renderApp,
  setWindowSize,
} from '../support/renderApp';
import { ATLAS, HERCULES, UNLOCKED } from '../support/rows';
import { FREE_SPECIES, getClipSource, getEnglishName, readProgressRow } from '../support/species';

describe('Flashcards', () => {
  async function swipeCard(translationX) {
    await advanceTime(TAP_GUARD_MS);
    await act(async () =>
      fireGestureHandler(getByGestureTestId('flashcard-swipe'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX },
      ]),
    );
    await advanceTime(0);
  }

  test.each([
    { language: 'en', translationX: -120, expectedId: ATLAS },
    { language: 'en', translationX: 120, expectedId: FREE_SPECIES.at(-1).id },
    { language: 'ar', translationX: 120, expectedId: ATLAS },
    { language: 'ar', translationX: -120, expectedId: FREE_SPECIES.at(-1).id },
  ])('in $language a swipe of $translationX dp shows $expectedId', async ({ language, translationX, expectedId }) => {
    await renderApp({ initialUrl: '/flashcards', tables: { settings: { language } } });

    await swipeCard(translationX);

    expect(listImageSources()).toContain(`images/large/${expectedId}.webp`);
  });

  test('a short drag keeps the card', async () => {
    await renderApp({ initialUrl: '/flashcards' });

    await swipeCard(-30);

    expect(getCardName()).toBe('Hercules Beetle');
  });

  test('lifting the finger after a swipe does not flip the new card', async () => {
    await renderApp({ initialUrl: '/flashcards' });
    await swipeCard(-120);

    fireEvent.press(screen.getByLabelText('Flip the card'));

    expect(screen.queryByText('Atlas Beetle')).toBeNull();
  });

  test.each([
    { label: 'Next beetle', expectedName: 'Atlas Beetle' },
    { label: 'Previous beetle', expectedName: 'Giraffe Weevil' },
  ])('the $label arrow shows $expectedName', async ({ label, expectedName }) => {
    await renderApp({ initialUrl: '/flashcards' });

    await pressButton(label);

    expect(getCardName()).toBe(expectedName);
  });

  test('a tap flips the card to its name', async () => {
    await renderApp({ initialUrl: '/flashcards' });
    expect(screen.queryByText('Hercules Beetle')).toBeNull();

    await pressButton('Flip the card');

    expect(screen.getByText('Hercules Beetle')).toBeOnTheScreen();
  });

  test('rotation keeps the card flipped and does not count it again', async () => {
    const app = await renderApp({ initialUrl: '/flashcards' });
    await pressButton('Flip the card');

    setWindowSize(PHONE_LANDSCAPE);
    await advanceTime(0);

    expect(screen.getByText('Hercules Beetle')).toBeOnTheScreen();
    expect(readProgressRow(app.storage, HERCULES).seenCount).toBe(1);
  });

  test('without the unlock, Auto asks for a grown-up and does not start', async () => {
    const app = await renderApp({ initialUrl: '/flashcards' });

    await pressButton('Auto, locked');

    expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
    expect(app.setKeepAwake).not.toHaveBeenCalled();
  });

  test('leaving with the system back button ends Auto', async () => {
    const app = await renderApp({ initialUrl: '/flashcards', tables: { entitlement: UNLOCKED } });
    await pressButton('Auto');

    await pressSystemBack();
    await advanceTime(10_000);

    expect(app.audio.playingSources.size).toBe(0);
    expect(app.setKeepAwake).toHaveBeenLastCalledWith(false);
    expect(readProgressRow(app.storage, ATLAS)).toBeUndefined();
  });
});

describe('the picture quiz', () => {
  test('the speaker replays the written prompt', async () => {
    const app = await renderApp({ initialUrl: '/quiz/picture' });
    await advanceTime(2 * CLIP_DURATION_MS);

    await pressButton('Listen again');

    expect(app.audio.playingSources.get('voice')).toBe(getClipSource(`prompts/${getPictureTarget().id}`));
  });

  test('a wrong choice dims, and the question stays', async () => {
    await renderApp({ initialUrl: '/quiz/picture' });
    const wrongChoice = getWrongChoice(getPictureTarget());
    const name = getLabel(wrongChoice);

    await pressElement(wrongChoice);
    await advanceTime(2 * FEEDBACK_DURATION_MS);

    const dimmedChoice = screen.getByLabelText(`${name}, not this one`);
    expect(listImageSources(dimmedChoice)).toContain('images/scenery/wood-slice-muted.webp');
    expect(screen.getByLabelText('Question 1 of 10')).toBeOnTheScreen();
  });

  test('a correct choice gets a tick as well as a colour', async () => {
    await renderApp({ initialUrl: '/quiz/picture' });
    const name = getEnglishName(getPictureTarget());

    await pressButton(name);

    expect(within(screen.getByLabelText(`${name}, correct`)).getByTestId('icon-check')).toBeOnTheScreen();
  });

  test('two simultaneous touches record one answer', async () => {
    const app = await renderApp({ initialUrl: '/quiz/picture' });
    const target = getPictureTarget();

    await pressElement(getWrongChoice(target));
    fireEvent.press(screen.getByLabelText(getEnglishName(target)));
    await advanceTime(0);

    expect(readProgressRow(app.storage, target.id)).toMatchObject({ quizAsked: 1, quizCorrect: 0 });
    expect(screen.queryByLabelText(/, correct$/)).toBeNull();
  });

  test('a tap in the first 300 ms of a new question is ignored', async () => {
    const app = await renderApp({ initialUrl: '/quiz/picture' });
    await pressButton(getEnglishName(getPictureTarget()));
    await advanceTime(FEEDBACK_DURATION_MS + 299);
    const target = getPictureTarget();

    fireEvent.press(screen.getByLabelText(getEnglishName(target)));
    await advanceTime(0);

    expect(screen.getByLabelText('Question 2 of 10')).toBeOnTheScreen();
    expect(readProgressRow(app.storage, target.id)).toBeUndefined();
  });

  test('when muted, the silhouette of the target is added', async () => {
    await renderApp({ initialUrl: '/quiz/picture', tables: { settings: { isMuted: true } } });

    expect(listImageSources()).toContain(`images/silhouette/${getPictureTarget().id}.webp`);
  });

  test('rotation keeps the question and its wrong choice', async () => {
    await renderApp({ initialUrl: '/quiz/picture' });
    await pressElement(getWrongChoice(getPictureTarget()));
    const labels = listLabels('quiz-choice');

    setWindowSize(PHONE_LANDSCAPE);

    expect(listLabels('quiz-choice')).toEqual(labels);
  });

  test('leaving early keeps the answer and writes no round', async () => {
    const app = await renderApp({ initialUrl: '/quiz/picture' });
    const target = getPictureTarget();
    await pressButton(getEnglishName(target));

    await pressButton('Home');
    await advanceTime(2 * FEEDBACK_DURATION_MS);

    expect(readProgressRow(app.storage, target.id)).toMatchObject({ quizAsked: 1, quizCorrect: 1 });
    expect(app.storage.readTable('quizRounds')).toBeUndefined();
  });

  test('leaving during the praise speaks no further prompt', async () => {
    const app = await renderApp({ initialUrl: '/quiz/picture' });
    await pressButton(getEnglishName(getPictureTarget()));
    await pressButton('Home');
    const playedCount = app.audio.playedSources.length;

    await advanceTime(2 * FEEDBACK_DURATION_MS);

    expect(app.audio.playedSources).toHaveLength(playedCount);
  });
});

describe('the silhouette quiz', () => {
  test('names the target only where it names the other choices', async () => {
    await renderApp({ initialUrl: '/quiz/silhouette' });
    const target = getSilhouetteTarget();
    const options = { exact: false, includeHiddenElements: true };
    const countMentions = (name) =>
      screen.queryAllByText(name, options).length + screen.queryAllByLabelText(name, options).length;

    expect(countMentions(getEnglishName(target))).toBe(countMentions(getLabel(getWrongChoice(target))));
  });

  test("a choice's speaker says its name without answering", async () => {
    const app = await renderApp({ initialUrl: '/quiz/silhouette' });
    const target = getSilhouetteTarget();

    await pressButton(`Hear the name: ${getEnglishName(target)}`);

    expect(app.audio.playingSources.get('voice')).toBe(getClipSource(`names/${target.id}`));
    expect(readProgressRow(app.storage, target.id)).toBeUndefined();
  });
});

describe('Results', () => {
  test('shows and says two stars after eight correct answers', async () => {
    const app = await renderApp({ initialUrl: '/quiz/picture' });

    await playPictureRound({ wrongCount: 2 });

    expect(screen.getByLabelText('Stars: 2 of 3')).toBeOnTheScreen();
    expect(app.audio.playingSources.get('voice')).toBe(getClipSource('phrases/results2'));
  });

  test('Play Again starts a round of the same quiz', async () => {
    await renderApp({ initialUrl: '/results?mode=silhouette&stars=1' });

    await pressButton('Play Again');

    expect(screen).toHavePathname('/quiz/silhouette');
    expect(screen.getByLabelText('Question 1 of 10')).toBeOnTheScreen();
  });

  test('Home returns to Home', async () => {
    await renderApp({ initialUrl: '/results?mode=picture&stars=3' });

    await pressButton('Home');

    expect(screen).toHavePathname('/');
  });
});
