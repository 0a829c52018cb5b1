import { act, fireEvent, screen, userEvent, within } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { IDLE_TIMEOUT_MS, TAP_GUARD_MS } from '../../store/input/createInput';
import { getAnimationStartStyle } from '../support/animations';
import { getLabel } from '../support/childScreens';
import { advanceTime, listImageSources, pressButton, pressSystemBack, renderApp } from '../support/renderApp';
import { createProgressRow, HERCULES } from '../support/rows';
import { getClipSource } from '../support/species';

const DETAIL_URL = `/beetle/${HERCULES}`;
const RESULTS_URL = '/results?mode=picture&stars=3';
const CHILD_URLS = [
  '/',
  '/encyclopedia',
  DETAIL_URL,
  '/flashcards',
  '/quiz/picture',
  '/quiz/silhouette',
  RESULTS_URL,
  '/collection',
];

describe('speech', () => {
  test.each([
    { label: 'Encyclopedia', phraseKey: 'encyclopedia' },
    { label: 'Flashcards', phraseKey: 'flashcards' },
    { label: 'Quiz', phraseKey: 'quiz' },
    { label: 'Silhouette Quiz', phraseKey: 'silhouetteQuiz' },
    { label: 'Collection', phraseKey: 'collection' },
  ])('$label says its name as it opens', async ({ label, phraseKey }) => {
    const app = await renderApp({ tables: { progress: [createProgressRow(HERCULES, { seenCount: 1 })] } });

    await pressButton(label);

    expect(app.audio.playingSources.get('voice')).toBe(getClipSource(`phrases/${phraseKey}`));
  });

  test('an empty Collection says how to fill it', async () => {
    const app = await renderApp({ initialUrl: '/collection' });

    expect(app.audio.playingSources.get('voice')).toBe(getClipSource('phrases/emptyCollection'));
  });

  test('leaving a screen stops its speech', async () => {
    const app = await renderApp({ initialUrl: '/encyclopedia' });
    await pressButton('Hercules Beetle');

    await pressButton('Back');

    expect(app.audio.playingSources.size).toBe(0);
  });
});

describe('taps', () => {
  test('a double tap navigates once', async () => {
    await renderApp();
    const tile = screen.getByLabelText('Flashcards');
    await advanceTime(TAP_GUARD_MS);

    act(() => {
      fireEvent.press(tile);
      fireEvent.press(tile);
    });
    await pressSystemBack();

    expect(screen).toHavePathname('/');
  });

  test('the second half of a double tap does not press the new screen', async () => {
    await renderApp();
    await pressButton('Encyclopedia');

    await advanceTime(150);
    fireEvent.press(screen.getByLabelText('Hercules Beetle'));

    expect(screen).toHavePathname('/encyclopedia');
  });

  test('a long press counts as a tap', async () => {
    await renderApp();

    await userEvent.longPress(screen.getByLabelText('Flashcards'), { duration: 2000 });

    expect(screen).toHavePathname('/flashcards');
  });

  test('a tap gives a light haptic', async () => {
    const app = await renderApp();

    await pressButton('Language: English');

    expect(app.playHaptic.mock.calls).toEqual([['tap']]);
  });

  test('the primary controls of Detail are at least 96 dp on the smallest phone', async () => {
    await renderApp({ initialUrl: DETAIL_URL, windowSize: { width: 320, height: 568 } });

    for (const label of ['Name', 'Feed', 'Sound']) {
      const { width, height } = StyleSheet.flatten(screen.getByLabelText(label).props.style);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(96);
    }
  });
});

describe('the idle cue', () => {
  test('appears on a Home tile after seven seconds without input', async () => {
    await renderApp();
    await advanceTime(6999);
    expect(screen.queryByTestId('idle-cue')).toBeNull();

    await advanceTime(1);

    expect(within(screen.getByLabelText('Encyclopedia')).getByTestId('idle-cue')).toBeOnTheScreen();
  });

  test('disappears on a touch anywhere', async () => {
    await renderApp();
    await advanceTime(IDLE_TIMEOUT_MS);

    fireEvent(screen.getByTestId('layout-direction'), 'touchStart');

    expect(screen.queryByTestId('idle-cue')).toBeNull();
  });

  test.each([
    { initialUrl: '/encyclopedia', label: 'Hercules Beetle' },
    { initialUrl: DETAIL_URL, label: 'Feed' },
    { initialUrl: '/flashcards', label: 'Flip the card' },
    { initialUrl: RESULTS_URL, label: 'Play Again' },
    { initialUrl: '/collection', label: 'Find a beetle' },
  ])('points at $label alone on $initialUrl', async ({ initialUrl, label }) => {
    await renderApp({ initialUrl });

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(screen.getByLabelText(label)).toContainElement(screen.getByTestId('idle-cue'));
  });

  test('does not give away the answer to a question', async () => {
    await renderApp({ initialUrl: '/quiz/picture' });

    await advanceTime(IDLE_TIMEOUT_MS);

    const choices = screen.getAllByTestId('quiz-choice');
    expect(choices.map((choice) => within(choice).queryAllByTestId('idle-cue').length)).toEqual([1, 1, 1]);
  });
});

describe('accessibility', () => {
  test.each(CHILD_URLS)('every control on %s has a role and a label', async (initialUrl) => {
    await renderApp({ initialUrl });

    const controls = screen.UNSAFE_root.findAll(
      (node) => typeof node.type === 'string' && node.props.accessible && node.props.onClick,
    );

    expect(controls.length).toBeGreaterThan(0);
    for (const control of controls) {
      expect(['button', 'radio', 'switch']).toContain(control.props.role);
      expect(getLabel(control)).toMatch(/\S/);
    }
  });

  test('reduced motion removes the confetti', async () => {
    const app = await renderApp({ initialUrl: RESULTS_URL });
    expect(listImageSources()).toContain('images/scenery/confetti.webp');

    act(() => app.setReducedMotion(true));

    expect(listImageSources()).not.toContain('images/scenery/confetti.webp');
  });

  test('with reduced motion a new flashcard does not slide in', async () => {
    const app = await renderApp({ initialUrl: '/flashcards' });
    const getSlideOffset = () => {
      let element = screen.getByLabelText('Flip the card');
      while (!StyleSheet.flatten(element.props.style)?.animationName) element = element.parent;
      return getAnimationStartStyle(element).transform[0].translateX;
    };
    expect(getSlideOffset()).toBeGreaterThan(0);

    act(() => app.setReducedMotion(true));

    expect(getSlideOffset()).toBe(0);
  });

  test('child text follows the system text size, up to 120%', async () => {
    await renderApp({ initialUrl: DETAIL_URL, windowSize: { width: 390, height: 844, fontScale: 2 } });

    const text = screen.getByText('3–12 months');

    expect(text).not.toHaveProp('allowFontScaling', false);
    expect(text).toHaveProp('maxFontSizeMultiplier', 1.2);
  });
});

describe('the error boundary', () => {
  async function openFailingScreen() {
    const app = await renderApp();
    jest.spyOn(app.store.services, 'random').mockImplementation(() => {
      throw new Error('random failed');
    });
    await pressButton('Quiz');
  }

  beforeEach(() => {
    // React reports every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => {
    console.error.mockRestore();
  });

  test('replaces a screen that throws with a friendly one', async () => {
    await openFailingScreen();

    expect(screen.getByRole('heading', { name: 'Oops! We tripped' })).toBeOnTheScreen();
  });

  test('returns to a working Home', async () => {
    await openFailingScreen();

    await pressButton('Home');
    await pressButton('Flashcards');

    expect(screen.getByLabelText('Flip the card')).toBeOnTheScreen();
  });
});
