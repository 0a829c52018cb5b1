const MIN_FONT_SIZE = 12;
/** Text shrinks to this fraction of its size before it wraps. */
const SINGLE_LINE_SCALE = 0.75;
/** Small text wraps instead of shrinking below this, so that neighbouring labels look alike. */
const COMFORTABLE_FONT_SIZE = 17;

export const FULL_WIDTH_PATTERN = /[\u2E80-\uD7FF\uFF00-\uFFEF]/;
/** A full-width character, or a word with the space or hyphen that follows it. A line can break after either. */
const SEGMENT_PATTERN = /[\u2E80-\uD7FF\uFF00-\uFFEF]|[^ \-\u2E80-\uD7FF\uFF00-\uFFEF]*[ -]?/g;

export interface TextBox {
  width: number;
  lineCount: number;
}

/** The largest font size, up to `maxSize`, at which `text` fits `box`. It is estimated, so it needs no layout pass. */
export function fitFontSize(text: string, maxSize: number, { width, lineCount }: TextBox): number {
  const singleLineSize = Math.floor(width / estimateWidth(text));
  if (singleLineSize >= maxSize) return maxSize;
  const wrapSize = Math.min(maxSize, Math.max(maxSize * SINGLE_LINE_SCALE, COMFORTABLE_FONT_SIZE));
  if (singleLineSize >= wrapSize) return singleLineSize;

  const segments = text.match(SEGMENT_PATTERN) ?? [];
  let size = Math.floor(wrapSize);
  while (size > MIN_FONT_SIZE && countLines(segments, width / size) > lineCount) size--;
  return Math.min(maxSize, Math.max(size, MIN_FONT_SIZE));
}

/** `Infinity` when one segment is wider than a line. `lineWidth` is in ems. */
function countLines(segments: readonly string[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const segment of segments) {
    const visibleWidth = estimateWidth(segment.trimEnd());
    if (visibleWidth > lineWidth) return Infinity;
    if (usedWidth + visibleWidth > lineWidth) {
      lineCount++;
      usedWidth = 0;
    }
    usedWidth += estimateWidth(segment);
  }
  return lineCount;
}

/** In ems, slightly above the advance widths of the bundled bold fonts. */
export function estimateWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

function estimateCharacterWidth(character: string): number {
  if (FULL_WIDTH_PATTERN.test(character)) return 1.02;
  if (" iljI.,'’!".includes(character)) return 0.32;
  if ('tfr-'.includes(character)) return 0.42;
  if ('mwMW'.includes(character)) return 0.88;
  return character === character.toLowerCase() ? 0.58 : 0.66;
}
