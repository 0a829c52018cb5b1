import { estimateWidth, FULL_WIDTH_PATTERN } from './fitFontSize';

interface BrokenText {
  text: string;
  /** In ems. */
  lineWidth: number;
}

/**
 * Japanese, Chinese and Korean wrap after any character, which strands the last ones. This breaks such text at its
 * spaces where that fits, and otherwise narrows `lineWidth`, in ems, until the lines are about equally long.
 */
export function breakLines(text: string, lineWidth: number, maxLineCount: number): BrokenText {
  const textWidth = estimateWidth(text);
  if (textWidth <= lineWidth || !FULL_WIDTH_PATTERN.test(text)) return { text, lineWidth };

  const lines: string[] = [];
  for (const phrase of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${phrase}`;
    if (lines.length > 0 && estimateWidth(extendedLine) <= lineWidth) lines[lines.length - 1] = extendedLine;
    else lines.push(phrase);
  }
  if (lines.length <= maxLineCount && lines.every((line) => estimateWidth(line) <= lineWidth))
    return { text: lines.join('\n'), lineWidth };

  // One em of slack, because a line cannot end in the middle of a character.
  return { text, lineWidth: Math.min(lineWidth, textWidth / Math.ceil(textWidth / lineWidth) + 1) };
}
