import { findTableRecordOffset } from './tableDirectory';

// Binary layout: https://learn.microsoft.com/typography/opentype/spec/name
const NAME_HEADER_SIZE = 6;
const NAME_RECORD_SIZE = 12;
const WINDOWS_PLATFORM_ID = 3;
const UNICODE_ENCODING_ID = 1;
const ENGLISH_LANGUAGE_ID = 0x409;

function encodeUint16s(values: number[]): Buffer {
  const buffer = Buffer.alloc(values.length * 2);
  values.forEach((value, index) => buffer.writeUInt16BE(value, index * 2));
  return buffer;
}

/** The index of an entry in `names` is its name ID. */
function encodeNameTable(names: string[]): Buffer {
  const strings = names.map((name) => Buffer.from(name, 'utf16le').swap16());
  const header = [0, names.length, NAME_HEADER_SIZE + names.length * NAME_RECORD_SIZE];
  const records = strings.flatMap(({ length }, nameId) => {
    const offset = Buffer.concat(strings.slice(0, nameId)).length;
    return [WINDOWS_PLATFORM_ID, UNICODE_ENCODING_ID, ENGLISH_LANGUAGE_ID, nameId, length, offset];
  });
  return Buffer.concat([encodeUint16s([...header, ...records]), ...strings]);
}

/**
 * iOS registers a font by its PostScript name, so two subsets of one typeface collide unless they are renamed.
 * The result has stale checksums; subsetting it recomputes them.
 */
export function renameFont(font: Buffer, family: string, copyright: string): Buffer {
  const nameTable = encodeNameTable([copyright, family, 'Regular', family, family, 'Version 1.0', family]);
  const renamedFont = Buffer.concat([font, nameTable]);
  const recordOffset = findTableRecordOffset(font, 'name');
  renamedFont.writeUInt32BE(font.length, recordOffset + 8);
  renamedFont.writeUInt32BE(nameTable.length, recordOffset + 12);
  return renamedFont;
}
