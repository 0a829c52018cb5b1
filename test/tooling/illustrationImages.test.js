import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import roster from '../../assets/content/species.json';
import metadata from '../../assets/images/metadata.json';
import { findExcessiveOverlaps, readSilhouetteMask } from '../../scripts/illustration/output/overlap';
import { getImagePath, IMAGE_DIRECTORY, IMAGE_INDEX_PATH, IMAGE_KINDS } from '../../scripts/illustration/output/paths';
import { getSilhouetteGroupId, SILHOUETTE_GROUPS } from '../../scripts/illustration/silhouetteGroups';

const MAX_TOTAL_BYTES = 16_000_000;
const rosterIds = roster.map(({ id }) => id);
const renderedIds = Object.keys(metadata);

test.each(IMAGE_KINDS)('every species has a %s image', (kind) => {
  expect(rosterIds.filter((id) => !existsSync(getImagePath(kind, id)))).toEqual([]);
});

test('the metadata lists exactly the species of the roster', () => {
  expect([...renderedIds].sort()).toEqual([...rosterIds].sort());
});

test.each(IMAGE_KINDS)('the index requires every %s image', (kind) => {
  const index = readFileSync(IMAGE_INDEX_PATH, 'utf8');
  expect(renderedIds.filter((id) => !index.includes(`'${id}': require('./${kind}/${id}.webp')`))).toEqual([]);
});

test.each([
  ['large', 1024],
  ['thumbnail', 384],
  ['silhouette', 512],
])('every %s image is %i px square with alpha', async (kind, size) => {
  for (const id of renderedIds) {
    const { width, height, hasAlpha } = await sharp(getImagePath(kind, id)).metadata();
    expect({ id, width, height, hasAlpha }).toEqual({ id, width: size, height: size, hasAlpha: true });
  }
});

test('body bounds are non-empty rectangles inside the image', () => {
  const isValid = ({ left, top, right, bottom }) =>
    0 < left && left < right && right < 1 && 0 < top && top < bottom && bottom < 1;
  expect(renderedIds.filter((id) => !isValid(metadata[id].bodyBounds))).toEqual([]);
});

test('the metadata agrees with the table of silhouette groups', () => {
  expect(renderedIds.filter((id) => metadata[id].silhouetteGroupId !== getSilhouetteGroupId(id))).toEqual([]);
});

test('silhouette groups name only species of the roster, each once', () => {
  const groupedIds = Object.values(SILHOUETTE_GROUPS).flat();
  expect(groupedIds.sort()).toEqual(rosterIds.filter((id) => groupedIds.includes(id)).sort());
});

test('silhouettes overlap by at most 0.80 between groups and 0.90 within one', async () => {
  const silhouettes = await Promise.all(
    renderedIds.map(async (speciesId) => ({
      speciesId,
      groupId: metadata[speciesId].silhouetteGroupId,
      mask: await readSilhouetteMask(getImagePath('silhouette', speciesId)),
    })),
  );
  expect(findExcessiveOverlaps(silhouettes)).toEqual([]);
});

test('the beetle images total at most 16 MB', () => {
  const sizes = IMAGE_KINDS.flatMap((kind) =>
    readdirSync(join(IMAGE_DIRECTORY, kind)).map((fileName) => statSync(join(IMAGE_DIRECTORY, kind, fileName)).size),
  );
  expect(sizes.reduce((sum, size) => sum + size, 0)).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
