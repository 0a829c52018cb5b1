import { findTableOffset } from './tableDirectory';

/** In ems. The sum must not exceed the smallest line height that the app uses with the font. */
const LINE_METRICS = {
  latin: { ascent: 0.88, descent: 0.24 },
  arabic: { ascent: 1, descent: 0.48 },
  cjk: { ascent: 1.04, descent: 0.28 },
};

/**
 * iOS takes a line height below the font's own out of the ascent alone, which clips capitals and accents, and Baloo's
 * own is 1.6 em. The result has stale checksums; subsetting it recomputes them.
 */
export function setLineMetrics(font: Buffer, packageName: string): Buffer {
  const { ascent, descent } = LINE_METRICS[getScript(packageName)];
  const result = Buffer.from(font);
  const unitsPerEm = font.readUInt16BE(findTableOffset(font, 'head') + 18);
  // Both tables hold the ascender, the descender and the line gap in that order.
  for (const offset of [findTableOffset(font, 'hhea') + 4, findTableOffset(font, 'OS/2') + 68]) {
    [ascent, -descent, 0].forEach((value, index) =>
      result.writeInt16BE(Math.round(value * unitsPerEm), offset + 2 * index),
    );
  }
  return result;
}

function getScript(packageName: string): keyof typeof LINE_METRICS {
  if (packageName === 'baloo-bhaijaan-2') return 'arabic';
  return ['baloo-2', 'nunito'].includes(packageName) ? 'latin' : 'cjk';
}
