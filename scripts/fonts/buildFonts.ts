import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

import { writeFormattedFile } from '../scenery/writeFormattedFile';
import { readLicense, readSourceFont } from './fontPackages';
import { FONT_DIRECTORY, getFontFile, listFontSubsets, type FontSubset } from './fontSubsets';
import { createIndexModule } from './indexModule';
import { renameFont } from './renameFont';
import { setLineMetrics } from './setLineMetrics';

const LICENSE_DIRECTORY = `${FONT_DIRECTORY}/licenses`;

/** The features that text engines apply by default, plus tabular digits. The rest only add alternate glyphs. */
const LAYOUT_FEATURES = 'calt ccmp clig curs fina init isol kern liga locl mark medi mkmk rclt rlig rvrn tnum'.split(
  ' ',
);

const SUBSET_OPTIONS = { targetFormat: 'truetype', keepFeatures: LAYOUT_FEATURES } as const;

async function createSubset({ family, typeface, text }: FontSubset): Promise<Buffer> {
  const sourceFont = setLineMetrics(readSourceFont(typeface), typeface.packageName);
  const { copyright } = create(sourceFont) as Font;
  return subsetFont(renameFont(sourceFont, family, copyright), text, SUBSET_OPTIONS);
}

function removeOrphanedFonts(families: string[]): void {
  for (const file of readdirSync(FONT_DIRECTORY).map((name) => `${FONT_DIRECTORY}/${name}`)) {
    if (file.endsWith('.ttf') && !families.map(getFontFile).includes(file)) rmSync(file);
  }
}

const subsets = listFontSubsets();
const families = subsets.map(({ family }) => family);
let byteCount = 0;

mkdirSync(LICENSE_DIRECTORY, { recursive: true });
for (const subset of subsets) {
  const font = await createSubset(subset);
  writeFileSync(getFontFile(subset.family), font);
  writeFileSync(`${LICENSE_DIRECTORY}/${subset.typeface.packageName}.txt`, readLicense(subset.typeface));
  byteCount += font.length;
}
removeOrphanedFonts(families);
await writeFormattedFile(`${FONT_DIRECTORY}/index.ts`, createIndexModule(families));

console.log(`Wrote ${subsets.length} fonts, ${Math.round(byteCount / 1000)} kB in total.`);
