import { readdirSync, statSync } from 'node:fs';

import sharp from 'sharp';

import species from '../../assets/content/species.json';
import regionCenters from '../../assets/images/scenery/regionCenters.json';
import { findChangedSources, getImageFile, SCENERY_DIRECTORY } from '../../scripts/scenery/sceneryImages';
import { createSvgSource, readSvgSources } from '../../scripts/scenery/svgSources';

const MAP_WIDTH = 358;
const OPAQUE = 255;
const MAX_TOTAL_BYTES = 3_000_000;

const regions = [...new Set(species.flatMap((entry) => entry.regions))].sort();

/** Returns a function from a point in viewBox units to the map's alpha value there. */
async function loadMapAlpha(name) {
  const { data, info } = await sharp(getImageFile(`map-${name}`))
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scale = info.width / MAP_WIDTH;
  return ({ x, y }) => data[Math.floor(y * scale) * info.width + Math.floor(x * scale)];
}

async function findRegionsAt(point) {
  const alphaGetters = await Promise.all(regions.map(loadMapAlpha));
  return regions.filter((_region, index) => alphaGetters[index](point) > 0);
}

function interpolatePoints(start, end, count) {
  return Array.from({ length: count }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / count,
    y: start.y + ((end.y - start.y) * index) / count,
  }));
}

describe('scenery images', () => {
  test('every SVG has an up-to-date image', () => {
    expect(findChangedSources(readSvgSources()).map(({ key }) => key)).toEqual([]);
  });

  test('an edited SVG is detected as changed', () => {
    const [source] = readSvgSources();
    const editedSource = { ...source, svg: `${source.svg}\n` };

    expect(findChangedSources([editedSource])).toEqual([editedSource]);
  });

  test('keys are unique across the SVG directories', () => {
    const keys = readSvgSources().map(({ key }) => key);

    expect(keys).toEqual([...new Set(keys)]);
  });

  test('an SVG without a viewBox is rejected', () => {
    expect(() => createSvgSource('fern', '<svg/>')).toThrow('SVG "fern" needs a viewBox');
  });

  test("every species' food has a pictogram", () => {
    const foodKeys = new Set(species.map(({ foodType }) => `food-${foodType}`));

    expect(readSvgSources().map(({ key }) => key)).toEqual(expect.arrayContaining([...foodKeys]));
  });

  test('the images total at most 3 MB', () => {
    const sizes = readdirSync(SCENERY_DIRECTORY).map((file) => statSync(`${SCENERY_DIRECTORY}/${file}`).size);

    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });
});

describe('maps', () => {
  test.each(regions)('the center of %s is inside its overlay only', async (region) => {
    expect(await findRegionsAt(regionCenters[region])).toEqual([region]);
  });

  test.each([
    ['Greenland', { x: 142, y: 17 }, []],
    ['Siberia', { x: 255, y: 30 }, []],
    ['Arctic Canada', { x: 96, y: 26 }, []],
    ['French Guiana', { x: 111.5, y: 101.5 }, ['south-america']],
  ])('the land of %s is highlighted by the expected regions', async (_name, point, expectedRegions) => {
    const getWorldAlpha = await loadMapAlpha('world');

    expect(getWorldAlpha(point)).toBe(OPAQUE);
    expect(await findRegionsAt(point)).toEqual(expectedRegions);
  });

  test.each([
    ['west-asia', 'south-asia'],
    ['southeast-asia', 'east-asia'],
  ])('the overlays of %s and %s meet without a seam', async (first, second) => {
    const [getFirstAlpha, getSecondAlpha] = await Promise.all([first, second].map(loadMapAlpha));
    const transect = interpolatePoints(regionCenters[first], regionCenters[second], 500);

    expect(transect.filter((point) => Math.max(getFirstAlpha(point), getSecondAlpha(point)) < OPAQUE)).toEqual([]);
  });
});
