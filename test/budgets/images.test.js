import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { createFakeBilling } from '../../dev/billing.fake';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { LANGUAGE_LOADERS } from '../../store/i18n/languageLoaders';
import { advanceTime, listImageSources, PHONE_PORTRAIT, pressButton, renderApp } from '../support/renderApp';
import { HERCULES } from '../support/rows';
import { HEAVY_USE_TABLES } from './heavyUse';

const MAX_SCREEN_COUNT = 3;
const PHONE_LANDSCAPE = { width: 844, height: 390 };
/** Longer than a list takes to render every batch of its window. */
const LIST_SETTLE_MS = 1000;

function listBeetleImages(root) {
  return listImageSources(root).filter((source) => /^images\/(large|thumbnail|silhouette)\//.test(source));
}

function isLargeImage(source) {
  return source.startsWith('images/large/');
}

describe('before Home is interactive', () => {
  test('the only large image is the one on the Encyclopedia tile', async () => {
    await renderApp({ tables: HEAVY_USE_TABLES });

    expect(listBeetleImages().filter(isLargeImage)).toEqual([`images/large/${HERCULES}.webp`]);
    expect(listBeetleImages(screen.getByLabelText('Encyclopedia'))).toEqual([`images/large/${HERCULES}.webp`]);
  });

  test.each(['en', 'ar'])('only the language %s is loaded', async (language) => {
    const spies = Object.entries(LANGUAGE_LOADERS).flatMap(([name, loader]) =>
      Object.keys(loader).map((method) => ({ name, spy: jest.spyOn(loader, method).mockClear() })),
    );

    await renderApp({ tables: { settings: { language } } });

    const loadedLanguages = spies.filter(({ spy }) => spy.mock.calls.length > 0).map(({ name }) => name);
    expect(new Set(loadedLanguages)).toEqual(new Set([language]));
  });

  test('nothing waits for billing', async () => {
    await renderApp({ billing: createFakeBilling({ delayMs: 3_600_000 }) });

    await pressButton('Encyclopedia');

    expect(screen).toHavePathname('/encyclopedia');
  });
});

describe.each([
  ['grid', '/encyclopedia', 'species-grid', 'species-tile'],
  ['Collection', '/collection', 'collection-tray', 'collection-slot'],
])('the %s', (_name, initialUrl, listTestId, itemTestId) => {
  /** Jest runs no layout, so this reports the mounted rows at the height that their styles give. */
  function layOutRows() {
    const cells = screen.getByTestId(listTestId).findAll(({ props }) => props.cellKey && props.item);
    const rowStyle = StyleSheet.flatten(
      screen.UNSAFE_getAllByProps({ testID: listTestId })[0].props.columnWrapperStyle,
    );
    const itemStyle = StyleSheet.flatten(screen.getAllByTestId(itemTestId)[0].props.style);
    const rowHeight = rowStyle.height ?? itemStyle.height + 2 * rowStyle.paddingVertical;
    // A list with `getItemLayout` does not measure its rows.
    for (const cell of cells.filter(({ props }) => props.onCellLayout)) {
      const layout = { x: 0, y: cell.props.index * rowHeight, width: 0, height: rowHeight };
      fireEvent(cell.findByType('View'), 'layout', { nativeEvent: { layout } });
    }
    return { rowHeight, columnCount: cells[0].props.item.length };
  }

  /** Scrolls to the end by half a screen at a time, and returns the mounted images at each offset. */
  async function scrollToEnd(windowSize) {
    const list = screen.getByTestId(listTestId);
    const { rowHeight, columnCount } = layOutRows();
    const contentSize = { width: windowSize.width, height: Math.ceil(ALL_SPECIES.length / columnCount) * rowHeight };
    const imageLists = [];
    fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...windowSize } } });
    fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);

    for (let y = 0; y < contentSize.height; y += windowSize.height / 2) {
      const nativeEvent = { contentOffset: { x: 0, y }, contentSize, layoutMeasurement: windowSize };
      fireEvent.scroll(list, { nativeEvent, timeStamp: y });
      for (let passIndex = 0; passIndex < 2; passIndex++) {
        await advanceTime(LIST_SETTLE_MS);
        layOutRows();
      }
      imageLists.push(listBeetleImages(list));
    }
    // A row that is partly on screen counts as on screen.
    return { imageLists, imagesPerScreen: Math.ceil(windowSize.height / rowHeight) * columnCount };
  }

  describe.each([
    ['portrait', PHONE_PORTRAIT],
    ['landscape', PHONE_LANDSCAPE],
  ])('scrolled to its end in %s', (_orientation, windowSize) => {
    test('mounts at most three screens of images, none of them large', async () => {
      await renderApp({ initialUrl, windowSize, tables: HEAVY_USE_TABLES });

      const { imageLists, imagesPerScreen } = await scrollToEnd(windowSize);

      const peakCount = Math.max(...imageLists.map((images) => images.length));
      expect(new Set(imageLists.flat()).size).toBe(ALL_SPECIES.length);
      expect(peakCount).toBeLessThanOrEqual(MAX_SCREEN_COUNT * imagesPerScreen);
      expect(imageLists.flat().filter(isLargeImage)).toEqual([]);
    });
  });
});
