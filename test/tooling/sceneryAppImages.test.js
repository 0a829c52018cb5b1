import sharp from 'sharp';

import { APP_IMAGE_DIRECTORY } from '../../scripts/scenery/appImages';

const MIN_VISIBLE_ALPHA = 64;

function openImage(name) {
  return sharp(`${APP_IMAGE_DIRECTORY}/${name}.png`);
}

/** Returns the diameter of the centered circle that encloses the visible pixels, as a fraction of the width. */
async function measureContentDiameter(name) {
  const { data, info } = await openImage(name).extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  const radius = data.reduce((maxRadius, alpha, index) => {
    const distance = Math.hypot((index % info.width) - info.width / 2, index / info.width - info.height / 2);
    return alpha >= MIN_VISIBLE_ALPHA ? Math.max(maxRadius, distance) : maxRadius;
  }, 0);
  return (2 * radius) / info.width;
}

test('the icon is 1024 pixels square with no alpha channel, as the App Store requires', async () => {
  expect(await openImage('icon').metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each([
  ['adaptive-foreground', 66 / 108],
  ['adaptive-monochrome', 66 / 108],
  ['splash', 192 / 200],
])("%s fills Android's safe zone without exceeding it", async (name, safeDiameter) => {
  const diameter = await measureContentDiameter(name);

  expect(diameter).toBeGreaterThan(safeDiameter * 0.85);
  expect(diameter).toBeLessThanOrEqual(safeDiameter);
});
