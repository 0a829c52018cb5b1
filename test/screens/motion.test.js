import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { getAnimationStartStyle } from '../support/animations';
import { pressButton, renderApp } from '../support/renderApp';
import { HERCULES } from '../support/rows';

const DETAIL_URL = `/beetle/${HERCULES}`;

/** The native views inside `root` whose flattened style satisfies `isMatch`. */
function listViews(isMatch, root = screen.UNSAFE_root) {
  return root.findAll(({ type, props }) => typeof type === 'string' && isMatch(StyleSheet.flatten(props.style) ?? {}));
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

describe('a press', () => {
  function getFaceTransform(label) {
    return getStyle(listViews((style) => style.transform, screen.getByLabelText(label))[0]).transform;
  }

  test.each([
    ['Encyclopedia', '/', [{ scale: 0.95 }]],
    ['Feed', DETAIL_URL, [{ translateY: 7 }]],
    ['Flip the card', '/flashcards', [{ translateY: 6 }]],
  ])('moves %s as the finger lands', async (label, initialUrl, expectedTransform) => {
    await renderApp({ initialUrl });

    fireEvent(screen.getByLabelText(label), 'pressIn');

    expect(getFaceTransform(label)).toEqual(expectedTransform);
  });

  test('returns the control to rest as the finger lifts', async () => {
    await renderApp();
    fireEvent(screen.getByLabelText('Encyclopedia'), 'pressIn');

    fireEvent(screen.getByLabelText('Encyclopedia'), 'pressOut');

    expect(getFaceTransform('Encyclopedia')).toEqual([{ scale: 1 }]);
  });
});

test('a question that fades in is opaque once its animation ends', async () => {
  await renderApp({ initialUrl: '/quiz/picture' });

  const [question] = listViews((style) => style.animationName);

  expect(getAnimationStartStyle(question).opacity).toBe(0);
  expect(getStyle(question).opacity).toBe(1);
});

test('a second feed restarts the nod with different keyframes', async () => {
  const getNodKeyframes = () => getStyle(listViews((style) => style.animationDuration === 900)[0]).animationName;
  await renderApp({ initialUrl: DETAIL_URL });
  await pressButton('Feed');
  const firstKeyframes = getNodKeyframes();

  await pressButton('Feed');

  expect(getNodKeyframes()).not.toEqual(firstKeyframes);
});

describe('with reduced motion', () => {
  test('the beetle stops breathing', async () => {
    const listLoopingViews = () => listViews((style) => style.animationIterationCount === 'infinite');
    const app = await renderApp({ initialUrl: DETAIL_URL });
    expect(listLoopingViews()).toHaveLength(1);

    act(() => app.setReducedMotion(true));

    expect(listLoopingViews()).toHaveLength(0);
  });

  test.each([DETAIL_URL, '/flashcards'])('only opacity has a transition on %s', async (initialUrl) => {
    const app = await renderApp({ initialUrl });

    act(() => app.setReducedMotion(true));

    expect(listViews(({ transitionProperty = 'opacity' }) => transitionProperty !== 'opacity')).toHaveLength(0);
  });
});
