// Usage: npm run -s draft:sheet -- [--silhouettes] <output.png> <speciesId>...
// Writes a labelled contact sheet from existing drafts.
import { parseArgs } from 'node:util';
import { getDraftPath, getDraftSilhouettePath } from './output/paths';
import { writeContactSheet } from './output/writeContactSheet';

const SHEET_WIDTH = 1920;
const MIN_TILE_SIZE = 280;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { silhouettes: { type: 'boolean', default: false } },
});
const [sheetPath, ...speciesIds] = positionals;
if (speciesIds.length === 0) {
  throw new Error('Usage: npm run -s draft:sheet -- [--silhouettes] <output.png> <speciesId>...');
}

const getPath = options.silhouettes ? getDraftSilhouettePath : getDraftPath;
const tiles = speciesIds.map((speciesId) => ({ imagePath: getPath(speciesId), label: speciesId }));
const columnCount = Math.ceil(Math.sqrt(tiles.length));
const tileSize = Math.max(MIN_TILE_SIZE, Math.floor(SHEET_WIDTH / columnCount));
await writeContactSheet(tiles, sheetPath, { columnCount, tileSize });
console.log(sheetPath);
