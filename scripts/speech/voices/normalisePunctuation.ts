/** The Latin-script engines misread typographic apostrophes and no-break spaces. */
export function normalisePunctuation(text: string): string {
  return text.replaceAll('’', "'").replace(/\s+/g, ' ');
}
