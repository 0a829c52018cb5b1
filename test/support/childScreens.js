import { fireEvent, screen, within } from 'expo-router/testing-library';
import { FEEDBACK_DURATION_MS } from '../../store/quiz/createQuizSession';
import { QUESTION_COUNT } from '../../store/quiz/quizRules';
import { advanceTime, listImageSources, pressButton, pressElement } from './renderApp';
import { FREE_SPECIES, getEnglishName } from './species';

export const PHONE_LANDSCAPE = { width: 844, height: 390 };

export function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

export function listLabels(testId) {
  return screen.queryAllByTestId(testId).map(getLabel);
}

/** The host element of the first image inside `root` whose path under assets/ is `source`. */
export function getImage(source, root = screen.UNSAFE_root) {
  const [image] = root.findAll((node) => typeof node.type === 'string' && node.props.source?.[0]?.uri === source);
  if (!image) throw new Error(`No image has the source "${source}"`);
  return image;
}

/** Reports a viewport tall enough for every row, since Jest runs no layout, and waits for the list to fill it. */
export async function renderAllRows(listTestId) {
  const list = screen.getByTestId(listTestId);
  const size = { width: 390, height: 20_000 };
  fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  fireEvent(list, 'contentSizeChange', size.width, size.height);
  let itemCount;
  do {
    itemCount = listImageSources(list).length;
    await advanceTime(100);
  } while (listImageSources(list).length > itemCount);
}

export function getCardName() {
  return screen.getByLabelText('Flip the card', { includeHiddenElements: true }).props.accessibilityValue.text;
}

/** The free species that the English picture quiz asks for in writing. */
export function getPictureTarget() {
  const prompt = within(screen.getByTestId('quiz-prompt'));
  return FREE_SPECIES.find((species) => prompt.queryByText(getEnglishName(species), { exact: false }));
}

/** The free species whose silhouette the English silhouette quiz shows. */
export function getSilhouetteTarget() {
  const sources = listImageSources(screen.getByLabelText('Mystery shadow'));
  return FREE_SPECIES.find(({ id }) => sources.includes(`images/silhouette/${id}.webp`));
}

export function getWrongChoice(target) {
  return screen.getAllByTestId('quiz-choice').find((choice) => getLabel(choice) !== getEnglishName(target));
}

/** Plays the picture quiz to its end, choosing wrongly at first in `wrongCount` of the questions. */
export async function playPictureRound({ wrongCount = 0 } = {}) {
  for (let index = 0; index < QUESTION_COUNT; index++) {
    const target = getPictureTarget();
    if (index < wrongCount) await pressElement(getWrongChoice(target));
    await pressButton(getEnglishName(target));
    await advanceTime(FEEDBACK_DURATION_MS);
  }
}
