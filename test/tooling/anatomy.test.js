import { createAntennaClub } from '../../scripts/illustration/anatomy/antenna';
import { createLegs } from '../../scripts/illustration/anatomy/legs';
import { createProp } from '../../scripts/illustration/anatomy/prop';
import { tiltParts } from '../../scripts/illustration/anatomy/tilt';
import { cutSolid } from '../../scripts/illustration/geometry/cut';
import { meshFur } from '../../scripts/illustration/geometry/fur';
import { meshRightHalf } from '../../scripts/illustration/geometry/mesh';
import { createTransform, meshWholeSolid, transformSolid } from '../../scripts/illustration/geometry/transform';
import { createTube } from '../../scripts/illustration/geometry/tube';
import { coccinellaSeptempunctata as ladybird } from '../../scripts/illustration/species/coccinella-septempunctata';

const sphere = createTube({ path: [[0, 0, 0, 40]] });

function getCoordinates(mesh, axis) {
  return Array.from(mesh.positions).filter((_, index) => index % 3 === axis);
}

function isInsideLegs(legs, point) {
  return createLegs(legs).some(({ solids }) => solids.some((solid) => solid.getDistance(...point) < 0));
}

describe('geometry', () => {
  test('a cut removes only the side that its normal points to', () => {
    const solid = cutSolid(sphere, { point: [0, -10, 0], normal: [0, -1, 0] });
    expect(solid.getDistance(0, -20, 0)).toBeCloseTo(10);
    expect(solid.getDistance(0, 20, 0)).toBeLessThan(0);
  });

  test('a pitch of 90 degrees points the front end up', () => {
    const solid = transformSolid(createTube({ path: [[0, -100, 0, 10]] }), createTransform({ pitch: 90 }));
    expect(solid.getDistance(0, 0, 100)).toBeCloseTo(-10);
  });

  test('meshWholeSolid covers both sides of the midline', () => {
    const xs = getCoordinates(meshWholeSolid(sphere, 4), 0);
    expect(Math.min(...xs)).toBeLessThan(-38);
    expect(Math.max(...xs)).toBeGreaterThan(38);
  });

  test('fur grows only where its coverage is positive', () => {
    const fur = meshFur(meshRightHalf(sphere, 4), { length: 8, density: 2 }, ([, , z]) => (z > 20 ? 1 : 0));
    const zs = getCoordinates(fur, 2);
    expect(zs.length).toBeGreaterThan(0);
    expect(Math.min(...zs)).toBeGreaterThan(10);
  });
});

describe('anatomy', () => {
  test('femur radii swell only their own pair of legs', () => {
    const legs = { ...ladybird.legs, shapes: { hind: { femur: { radii: [20, 80, 20] } } } };
    const aboveHindFemur = [198, 332, 15];
    const aboveMiddleFemur = [208, 145, 15];
    expect(isInsideLegs(legs, aboveHindFemur)).toBe(true);
    expect(isInsideLegs(legs, aboveMiddleFemur)).toBe(false);
  });

  test("a leg with tarsus 'none' has no toe", () => {
    const toe = ladybird.legs.front[3];
    expect(isInsideLegs(ladybird.legs, toe)).toBe(true);
    expect(isInsideLegs({ ...ladybird.legs, shapes: { front: { tarsus: 'none' } } }, toe)).toBe(false);
  });

  test('a flabellate antenna has leafCount leaves', () => {
    expect(createAntennaClub({ ...ladybird.antenna, kind: 'flabellate', club: { leafCount: 5 } })).toHaveLength(5);
  });

  test('markings follow a tilted body', () => {
    const { material } = ladybird.elytra;
    const finish = { material, markings: [[({ y }) => (y < -30 ? 1 : 0), material]] };
    const [tilted] = tiltParts([{ mesh: meshRightHalf(sphere, 8), finish }], 90);
    const [[mask]] = tilted.finish.markings;
    expect(mask({ x: 0, y: 0, z: 40 })).toBe(1);
    expect(mask({ x: 0, y: -40, z: 0 })).toBe(0);
  });

  test('lumpiness displaces the surface of a prop', () => {
    const path = [[0, 0, 0, 60]];
    expect(createProp({ path }).getDistance(36, 48, 0)).toBeCloseTo(0);
    expect(createProp({ path, lumpiness: 10 }).getDistance(36, 48, 0)).not.toBeCloseTo(0);
  });
});
