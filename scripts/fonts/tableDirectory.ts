// Binary layout: https://learn.microsoft.com/typography/opentype/spec/otff#table-directory
const TABLE_COUNT_OFFSET = 4;
const TABLE_DIRECTORY_OFFSET = 12;
const TABLE_RECORD_SIZE = 16;

export function findTableRecordOffset(font: Buffer, tag: string): number {
  for (let index = 0; index < font.readUInt16BE(TABLE_COUNT_OFFSET); index++) {
    const offset = TABLE_DIRECTORY_OFFSET + index * TABLE_RECORD_SIZE;
    if (font.toString('ascii', offset, offset + 4) === tag) return offset;
  }
  throw new Error(`The font has no "${tag}" table`);
}

export function findTableOffset(font: Buffer, tag: string): number {
  return font.readUInt32BE(findTableRecordOffset(font, tag) + 8);
}
