import { meshRightHalf } from '../../scripts/illustration/geometry/mesh';
import { createTube } from '../../scripts/illustration/geometry/tube';
import { findExcessiveOverlaps, measureOverlap } from '../../scripts/illustration/output/overlap';
import { createBasis, fitCamera, measureBounds, TOP_VIEW } from '../../scripts/illustration/render/camera';
import { renderHalo } from '../../scripts/illustration/render/halo';
import { getShadowCasters, rasterizeLayers } from '../../scripts/illustration/render/layers';
import { paintLayers } from '../../scripts/illustration/render/paint';
import {
  createGlowingMaterial,
  createMatteMaterial,
  createTransparentMaterial,
} from '../../scripts/illustration/surface/material';

const SIZE = 64;
const RED = createMatteMaterial('#ff0000');
const CLEAR = createTransparentMaterial('#0000ff', 0.3);

function createBall(z, material) {
  return { mesh: meshRightHalf(createTube({ path: [[50, 0, z, 20]] }), 2), finish: { material } };
}

function createCamera(parts) {
  return fitCamera(
    createBasis(TOP_VIEW),
    parts.map(({ mesh }) => mesh),
    SIZE,
    0.5,
  );
}

function paintParts(parts) {
  const camera = createCamera(parts);
  return paintLayers(rasterizeLayers(parts, camera), camera, { basis: camera, keyMaps: [], ambientMaps: [] });
}

/** The channels of the pixel on the middle row at the fraction `u` of the width. */
function getPixel({ size, channelCount, pixels }, u = 0.5) {
  const offset = ((size / 2) * size + Math.floor(u * size)) * channelCount;
  return [...pixels.slice(offset, offset + channelCount)];
}

test('bounds are fractions of the image', () => {
  const ball = createBall(0, RED);
  const [near, far] = [expect.closeTo(0.25), expect.closeTo(0.75)];
  expect(measureBounds(createCamera([ball]), [ball.mesh])).toEqual({ left: near, top: near, right: far, bottom: far });
});

describe('transparency', () => {
  test('the background shows through a transparent part', () => {
    const [, , , alpha] = getPixel(paintParts([createBall(0, CLEAR)]).beetle);
    expect(alpha / 255).toBeCloseTo(0.3, 1);
  });

  test('an opaque part shows through a transparent one', () => {
    const [red, , blue] = getPixel(paintParts([createBall(50, CLEAR), createBall(0, RED)]).beetle);
    expect(red).toBeGreaterThan(blue);
    expect(blue).toBeGreaterThan(50);
  });

  test('an opaque part hides a transparent one behind it', () => {
    const expected = getPixel(paintParts([createBall(0, RED)]).beetle);
    expect(getPixel(paintParts([createBall(-50, CLEAR), createBall(0, RED)]).beetle)).toEqual(expected);
  });

  test('a transparent part is solid in the silhouette', () => {
    expect(getPixel(paintParts([createBall(0, CLEAR)]).coverage)).toEqual([255]);
  });

  test('a transparent part casts no shadow', () => {
    expect(getShadowCasters(createBall(0, CLEAR))).toEqual([]);
  });
});

describe('glow', () => {
  const glowingBall = createBall(0, createGlowingMaterial('#00ff00'));

  test('the halo extends beyond the silhouette', () => {
    const { coverage, emissionMap } = paintParts([glowingBall]);
    expect(getPixel(coverage, 0.22)).toEqual([0]);
    expect(getPixel(renderHalo(emissionMap).behind, 0.22)[0]).toBeGreaterThan(50);
  });

  test('the halo has the colour of the emission', () => {
    expect(renderHalo(paintParts([glowingBall]).emissionMap).color).toEqual({ r: 0, g: 255, b: 0 });
  });

  test('there is no halo without a glowing material', () => {
    expect(renderHalo(paintParts([createBall(0, RED)]).emissionMap)).toBeUndefined();
  });
});

describe('silhouette overlap', () => {
  function createSilhouette(groupId, area) {
    return { speciesId: `area-${area}`, groupId, mask: new Uint8Array(100).fill(1, 0, area) };
  }

  test('is the intersection over the union', () => {
    expect(measureOverlap(Uint8Array.of(1, 1, 0, 0), Uint8Array.of(0, 1, 1, 0))).toBeCloseTo(1 / 3);
  });

  test.each([
    [80, 'another', 0],
    [81, 'another', 1],
    [90, 'the same', 0],
    [91, 'the same', 1],
  ])('%i percent with a species of %s group gives %i excessive pairs', (area, groupId, expectedCount) => {
    const silhouettes = [createSilhouette('the same', 100), createSilhouette(groupId, area)];
    expect(findExcessiveOverlaps(silhouettes)).toHaveLength(expectedCount);
  });
});
