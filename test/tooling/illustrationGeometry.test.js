import { createInsetGrid, sampleGrid } from '../../scripts/illustration/geometry/grid';
import { inflateRegion } from '../../scripts/illustration/geometry/inflate';
import { meshRightHalf, mirrorMesh } from '../../scripts/illustration/geometry/mesh';
import { createBoundaryDistance, sampleOutline } from '../../scripts/illustration/geometry/outline';
import { createShell } from '../../scripts/illustration/geometry/shell';
import { uniteSolids } from '../../scripts/illustration/geometry/solid';
import { createTube } from '../../scripts/illustration/geometry/tube';

// prettier-ignore
const HALF_SQUARE = [[0, -50], [50, -50, 'corner'], [50, 50, 'corner'], [0, 50]];
const CIRCLE = Array.from({ length: 16 }, (_, index) => [
  200 + 100 * Math.cos((index * Math.PI) / 8),
  100 * Math.sin((index * Math.PI) / 8),
]);

function createSphere(x, y, radius) {
  return createTube({ path: [[x, y, 0, radius]] });
}

function splitTriples(values) {
  return Array.from({ length: values.length / 3 }, (_, index) => values.slice(3 * index, 3 * index + 3));
}

function countTrianglesPerEdge({ indices }) {
  const counts = new Map();
  for (const [a, b, c] of splitTriples(indices)) {
    for (const edge of [
      [a, b],
      [b, c],
      [c, a],
    ]) {
      const key = edge.sort().join();
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return [...counts.values()];
}

describe('outlines', () => {
  test('a half outline is mirrored across the midline', () => {
    const xs = sampleOutline(HALF_SQUARE).map(([x]) => x);
    expect([Math.min(...xs), Math.max(...xs)]).toEqual([-50, 50]);
  });

  test('an outline of two points is rejected', () => {
    expect(() => sampleOutline(HALF_SQUARE.slice(0, 2))).toThrow(RangeError);
  });

  test('the boundary distance does not depend on the previous query', () => {
    const getDistance = createBoundaryDistance(sampleOutline(HALF_SQUARE));
    getDistance(49, 0);
    expect(getDistance(-45, 10)).toBeCloseTo(5);
  });

  test.each([
    ['inside', 30, 20],
    ['outside', 60, -10],
  ])('the inset grid holds the signed distance %s the outline', (_, x, expected) => {
    expect(sampleGrid(createInsetGrid(sampleOutline(HALF_SQUARE)), x, 0)).toBeCloseTo(expected);
  });

  test('a circle inflates to a paraboloid', () => {
    const inflation = inflateRegion(createInsetGrid(sampleOutline(CIRCLE)));
    expect(sampleGrid(inflation, 250, 0)).toBeCloseTo(0.75, 2);
  });
});

describe('solids', () => {
  const straightPath = [
    [0, 0, 0, 10],
    [0, 200, 0, 10],
  ];

  test('a tube measures the distance to its side', () => {
    expect(createTube({ path: straightPath }).getDistance(25, 150, 0)).toBeCloseTo(15);
  });

  test('a section flattens a tube', () => {
    expect(createTube({ path: straightPath, section: [1, 1, 0.5] }).getDistance(0, 100, 5)).toBeCloseTo(0);
  });

  test('a shell peaks at its height above its elevation', () => {
    const shell = createShell({ outline: CIRCLE, height: 40, elevation: 10 });
    expect(shell.getDistance(200, 0, 50)).toBeCloseTo(0, 1);
  });

  test('a fillet fills the gap between two solids', () => {
    const spheres = [createSphere(0, -21, 20), createSphere(0, 21, 20)];
    expect(uniteSolids(spheres).getDistance(0, 0, 0)).toBeGreaterThan(0);
    expect(uniteSolids(spheres, 20).getDistance(0, 0, 0)).toBeLessThan(0);
  });
});

describe('meshes', () => {
  test('vertices lie on the surface', () => {
    const { positions } = meshRightHalf(createSphere(50, 0, 20), 2);
    const errors = splitTriples(positions).map(([x, y, z]) => Math.abs(Math.hypot(x - 50, y, z) - 20));
    expect(errors.length).toBeGreaterThan(1000);
    expect(Math.max(...errors)).toBeLessThan(0.2);
  });

  test('normals point outward', () => {
    const { positions, normals } = meshRightHalf(createSphere(50, 0, 20), 2);
    const errors = normals.map((value, index) => Math.abs(value - (positions[index] - (index % 3 ? 0 : 50)) / 20));
    expect(Math.max(...errors)).toBeLessThan(0.02);
  });

  test('the mesh of a curved tube has no holes', () => {
    const tube = createTube({
      path: [
        [40, 0, 0, 15],
        [70, 60, 20, 10],
        [40, 120, 0, 6],
      ],
    });
    expect(new Set(countTrianglesPerEdge(meshRightHalf(tube, 2)))).toEqual(new Set([2]));
  });

  test('a small component far from the rest is meshed', () => {
    const { positions } = meshRightHalf(uniteSolids([createSphere(50, 0, 20), createSphere(50, 300, 3)]), 2);
    expect(splitTriples(positions).some(([, y]) => y > 295)).toBe(true);
  });

  test('the right half ends within one cell beyond the midline', () => {
    const minX = Math.min(...splitTriples(meshRightHalf(createSphere(0, 0, 20), 2).positions).map(([x]) => x));
    expect(minX).toBeLessThan(0);
    expect(minX).toBeGreaterThanOrEqual(-2);
  });

  test('mirroring negates x in positions and normals', () => {
    const mirrored = mirrorMesh({ positions: [1, 2, 3], normals: [1, 0, 0], indices: [] });
    expect(mirrored).toEqual({ positions: [-1, 2, 3], normals: [-1, 0, 0], indices: [] });
  });
});
