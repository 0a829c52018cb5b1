import { fireEvent, screen, within } from 'expo-router/testing-library';
import { FlatList, Modal, StyleSheet } from 'react-native';
import englishText from '../../assets/content/en.json';
import englishStrings from '../../assets/locales/en.json';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { getImageMetadata } from '../../store/catalog/images';
import { getImage, listLabels, PHONE_LANDSCAPE, renderAllRows } from '../support/childScreens';
import {
  advanceTime,
  listImageSources,
  PHONE_PORTRAIT,
  pressButton,
  renderApp,
  setWindowSize,
} from '../support/renderApp';
import { ATLAS, createProgressRow, HERCULES, PAID_SPECIES, UNLOCKED } from '../support/rows';
import { getClipSource, getEffectSource, getEnglishName, LADYBIRD, readProgressRow } from '../support/species';

const VIOLIN_BEETLE = 'mormolyce-phyllodes';

function openDetail(speciesId, progressFields) {
  const progress = progressFields ? [createProgressRow(speciesId, progressFields)] : [];
  return renderApp({ initialUrl: `/beetle/${speciesId}`, tables: { progress } });
}

function getWidth(element) {
  return StyleSheet.flatten(element.props.style).width;
}

describe('the Encyclopedia', () => {
  test('renders only the first rows, from thumbnails', async () => {
    await renderApp({ initialUrl: '/encyclopedia' });

    const sources = listImageSources(screen.getByTestId('species-grid'));

    expect(listLabels('species-tile').length).toBeLessThanOrEqual(12);
    expect(sources).toContain(`images/thumbnail/${HERCULES}.webp`);
    expect(sources).not.toContainEqual(expect.stringContaining('images/large/'));
  });

  test('a category filter shows that category alone', async () => {
    await renderApp({ initialUrl: '/encyclopedia', tables: { entitlement: UNLOCKED } });

    await pressButton('Jewel');
    await renderAllRows('species-grid');

    const jewelBeetles = ALL_SPECIES.filter(({ category }) => category === 'jewel');
    expect(listLabels('species-tile')).toEqual(jewelBeetles.map(getEnglishName));
    expect(screen.getByRole('radio', { name: 'Jewel' })).toBeChecked();
  });

  test('the favourites filter shows a beetle that was just given a heart', async () => {
    await renderApp({ initialUrl: '/encyclopedia' });
    await pressButton('Atlas Beetle');
    await pressButton('Favourite');
    await pressButton('Back');

    await pressButton('Favourites');

    expect(listLabels('species-tile')).toEqual(['Atlas Beetle']);
  });

  test('without favourites, the filter says so in writing and aloud', async () => {
    const app = await renderApp({ initialUrl: '/encyclopedia' });

    await pressButton('Favourites');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
    expect(app.audio.playingSources.get('voice')).toBe(getClipSource('phrases/noFavourites'));
  });

  test('the empty state leads back to all beetles', async () => {
    await renderApp({ initialUrl: '/encyclopedia' });
    await pressButton('Favourites');

    await pressButton('Show all beetles');

    expect(screen.getByLabelText('Hercules Beetle')).toBeOnTheScreen();
  });

  test('the filter is kept on rotation', async () => {
    await renderApp({ initialUrl: '/encyclopedia' });
    await pressButton('Stag');

    setWindowSize(PHONE_LANDSCAPE);

    expect(screen.getByRole('radio', { name: 'Stag' })).toBeChecked();
    expect(listLabels('species-tile')[0]).toBe('Giant Stag Beetle');
  });

  test('the first visible species stays in view on rotation', async () => {
    const speciesIndex = 40;
    const getRowOffset = () => {
      const { getItemLayout, numColumns } = screen.UNSAFE_getByType(FlatList).props;
      return Math.floor(speciesIndex / numColumns) * getItemLayout(ALL_SPECIES, 0).length;
    };
    await renderApp({ initialUrl: '/encyclopedia' });
    fireEvent.scroll(screen.getByTestId('species-grid'), {
      nativeEvent: {
        contentOffset: { x: 0, y: getRowOffset() },
        contentSize: { width: 390, height: 10_000 },
        layoutMeasurement: PHONE_PORTRAIT,
      },
    });

    setWindowSize(PHONE_LANDSCAPE);
    const scrollToOffset = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToOffset');
    fireEvent(screen.getByTestId('species-grid'), 'contentSizeChange', 844, 6000);

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: getRowOffset(), animated: false });
  });
});

describe('the locked hint', () => {
  async function pressLockedSpecies() {
    const app = await renderApp({ initialUrl: '/encyclopedia' });
    await pressButton('Stag');
    await pressButton(`${englishText[PAID_SPECIES].name}, locked`);
    return app;
  }

  test('asks for a grown-up, with no price or sales text', async () => {
    await pressLockedSpecies();

    const texts = within(screen.UNSAFE_getByType(Modal)).getAllByText(/./);
    expect(texts.map((text) => text.props.children)).toEqual(['Ask a grown-up', 'For grown-ups']);
  });

  test('plays the soft sound and is spoken', async () => {
    const app = await pressLockedSpecies();

    expect(Object.fromEntries(app.audio.playingSources)).toEqual({
      effect: getEffectSource('locked'),
      voice: getClipSource('phrases/locked'),
    });
  });

  test('does not count the species as seen', async () => {
    const app = await pressLockedSpecies();

    expect(readProgressRow(app.storage, PAID_SPECIES)).toBeUndefined();
  });

  test('leads to the gate', async () => {
    await pressLockedSpecies();

    await pressButton('For grown-ups');

    expect(screen).toHavePathnameWithParams('/gate?destination=purchase');
  });
});

describe('Beetle Detail', () => {
  test('the sound button plays the effect of the species', async () => {
    const app = await openDetail(HERCULES);

    await pressButton('Sound');

    expect(app.audio.playingSources.get('effect')).toBe(getEffectSource(HERCULES));
  });

  test('Next shows, speaks and counts the following species', async () => {
    const app = await openDetail(HERCULES);

    await pressButton('Next beetle');

    expect(screen.getByRole('heading', { name: 'Atlas Beetle' })).toBeOnTheScreen();
    expect(app.audio.playingSources.get('voice')).toBe(getClipSource(`names/${ATLAS}`));
    expect(readProgressRow(app.storage, ATLAS).seenCount).toBe(1);
  });

  test('Previous wraps to the last free species', async () => {
    await openDetail(HERCULES);

    await pressButton('Previous beetle');

    expect(screen.getByRole('heading', { name: 'Giraffe Weevil' })).toBeOnTheScreen();
  });

  test('Back returns to the grid in one tap after Next', async () => {
    await renderApp({ initialUrl: '/encyclopedia' });
    await pressButton('Hercules Beetle');
    await pressButton('Next beetle');

    await pressButton('Back');

    expect(screen).toHavePathname('/encyclopedia');
  });

  test('an opening counts as seen once, through re-renders and rotation', async () => {
    const app = await openDetail(HERCULES);

    await pressButton('Favourite');
    await pressButton('Feed');
    setWindowSize(PHONE_LANDSCAPE);
    await advanceTime(0);

    expect(readProgressRow(app.storage, HERCULES).seenCount).toBe(1);
  });

  test('a pet species has its lifespan, distribution and rearing tips', async () => {
    await openDetail(HERCULES);

    const { distribution, caseTip, foodTip, tempTip, careNotes, funFact } = englishText[HERCULES];
    const titles = ['Case', 'Food', 'Temperature'];
    for (const text of [...titles, '3–12 months', distribution, caseTip, foodTip, tempTip, careNotes, funFact]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a watch-only species has its life in the wild, and says not to keep it', async () => {
    await openDetail(VIOLIN_BEETLE);

    for (const text of ['Habitat', 'Food in the wild', 'Season', 'Just watch this one. Do not keep it.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Case')).toBeNull();
  });

  test('a hazard is shown', async () => {
    await openDetail(VIOLIN_BEETLE);

    expect(screen.getByText(englishStrings.hazard.spray)).toBeOnTheScreen();
  });

  test('the map highlights the regions of the species and no others', async () => {
    await openDetail(HERCULES);

    const sources = listImageSources(screen.getByRole('img', { name: englishText[HERCULES].distribution }));

    expect(sources.filter((source) => source.includes('/map-'))).toEqual([
      'images/scenery/map-world.webp',
      'images/scenery/map-central-america.webp',
      'images/scenery/map-south-america.webp',
    ]);
  });
});

describe('the ruler', () => {
  /** The distance of a numbered mark from the start of the ruler's picture. */
  function getMarkPosition(ruler, centimetres) {
    let element = within(ruler).getByText(String(centimetres));
    while (StyleSheet.flatten(element.props.style)?.start === undefined) element = element.parent;
    return StyleSheet.flatten(element.props.style).start;
  }

  test('draws an 18 cm beetle as long as 18 cm of its marks', async () => {
    await openDetail(HERCULES);
    const ruler = screen.getByRole('img', { name: 'Up to 18 cm' });
    const { head, tail } = getImageMetadata(HERCULES).bodyAxis;

    const imageWidth = getWidth(getImage(`images/large/${HERCULES}.webp`, ruler));

    const bodyLength = imageWidth * Math.hypot(tail.x - head.x, tail.y - head.y);
    const centimetreLength = (getMarkPosition(ruler, 10) - getMarkPosition(ruler, 0)) / 10;
    expect(bodyLength / centimetreLength).toBeCloseTo(18);
  });

  test('shows a large species beside the hand, without a magnifier', async () => {
    await openDetail(HERCULES);

    expect(listImageSources(screen.getByLabelText('Up to 18 cm'))).toContain('images/scenery/child-hand.webp');
    expect(screen.queryByTestId('magnifier')).toBeNull();
  });

  test('magnifies a small species', async () => {
    await openDetail(LADYBIRD);

    const magnifier = within(screen.getByLabelText('Up to 8 mm')).getByTestId('magnifier');

    expect(listImageSources(magnifier)).toEqual([`images/thumbnail/${LADYBIRD}.webp`]);
  });
});

describe('feeding', () => {
  function getBeetleScale() {
    return StyleSheet.flatten(screen.getByTestId('growing-beetle').props.style).transform[0].scale;
  }

  test('the beetle is given the food that it really eats', async () => {
    await openDetail(LADYBIRD);

    await pressButton('Feed');

    expect(listImageSources(screen.getByTestId('growing-beetle'))).toContain('images/scenery/food-aphid.webp');
  });

  test('the beetle grows when it gains a Size Level', async () => {
    await openDetail(HERCULES, { feedCount: 2 });
    const initialScale = getBeetleScale();

    await pressButton('Feed');

    expect(getBeetleScale()).toBeGreaterThan(initialScale);
  });

  test('the beetle is shown full after the tenth feed of the day', async () => {
    await openDetail(HERCULES, { feedCount: 9, lastFeedDate: '2027-01-10', dailyFeedCount: 9 });

    await pressButton('Feed');

    expect(screen.getByRole('button', { name: 'Full for today' })).toBeOnTheScreen();
  });

  test('a full beetle on screen can be fed again after midnight', async () => {
    await openDetail(HERCULES, { feedCount: 10, lastFeedDate: '2027-01-10', dailyFeedCount: 10 });

    jest.setSystemTime(new Date(2027, 0, 11));
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Feed' })).toBeOnTheScreen();
  });
});

describe('the Collection', () => {
  const progress = [
    createProgressRow(HERCULES, { seenCount: 1 }),
    createProgressRow(ATLAS, { seenCount: 2, feedCount: 12, quizAsked: 3, quizCorrect: 3 }),
  ];

  test('an empty tree leads to the Encyclopedia', async () => {
    await renderApp({ initialUrl: '/collection' });

    await pressButton('Find a beetle');

    expect(screen).toHavePathname('/encyclopedia');
  });

  test('counts seen species, mastered species and Size Levels', async () => {
    await renderApp({ initialUrl: '/collection', tables: { progress } });

    for (const label of ['Seen: 2', 'Mastered: 1', 'Size Levels: 4']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('fills the slots of seen species only', async () => {
    await renderApp({ initialUrl: '/collection', tables: { progress } });

    expect(listLabels('collection-slot').slice(0, 3)).toEqual([
      'Hercules Beetle',
      'Atlas Beetle, mastered',
      'Not seen yet',
    ]);
  });

  test('a filled slot opens Beetle Detail', async () => {
    await renderApp({ initialUrl: '/collection', tables: { progress } });

    await pressButton('Hercules Beetle');

    expect(screen).toHavePathname(`/beetle/${HERCULES}`);
  });

  test('a beetle with a higher Size Level is larger on the tree', async () => {
    await renderApp({ initialUrl: '/collection', tables: { progress } });

    const fedImage = getImage(`images/thumbnail/${ATLAS}.webp`, screen.getByLabelText(/Size Level 4 of 5/));
    const unfedImage = getImage(`images/thumbnail/${HERCULES}.webp`, screen.getByLabelText(/Size Level 0 of 5/));

    expect(getWidth(fedImage)).toBeGreaterThan(getWidth(unfedImage));
  });
});
