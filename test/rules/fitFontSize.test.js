import * as fc from 'fast-check';
import { fitFontSize } from '../../components/ui/fitFontSize';

test('keeps the size of text that fits on one line', () => {
  expect(fitFontSize('Quiz', 20, { width: 200, lineCount: 1 })).toBe(20);
});

test('keeps the size of empty text', () => {
  expect(fitFontSize('', 20, { width: 200, lineCount: 1 })).toBe(20);
});

test('shrinks slightly long text onto one line instead of wrapping it', () => {
  expect(fitFontSize('カブトムシ', 20, { width: 92, lineCount: 2 })).toBe(18);
});

test('shrinks less when more lines are allowed', () => {
  const fitName = (lineCount) => fitFontSize('Japanese Rhinoceros Beetle', 36, { width: 200, lineCount });

  expect(fitName(2)).toBeGreaterThan(fitName(1));
});

test('does not break inside a word', () => {
  const fitWord = (lineCount) => fitFontSize('Regenbogenhirschkäfer', 36, { width: 200, lineCount });

  expect(fitWord(3)).toBe(fitWord(1));
});

test.each(['Regenbogen-Hirschkäfer', 'ヘラクレスオオカブト'])('can break %s, which has no space', (text) => {
  const fitText = (lineCount) => fitFontSize(text, 36, { width: 200, lineCount });

  expect(fitText(2)).toBeGreaterThan(fitText(1));
});

test('stops shrinking at 12', () => {
  expect(fitFontSize('Regenbogenhirschkäfer', 36, { width: 20, lineCount: 1 })).toBe(12);
});

describe('for any text and box', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'aimW -カ虫'), maxLength: 30 });
  const maxSizes = fc.double({ min: 8, max: 60, noNaN: true });
  const boxes = fc.record({ width: fc.integer({ min: 10, max: 400 }), lineCount: fc.integer({ min: 1, max: 3 }) });
  const options = { seed: 1, numRuns: 500 };

  test('never exceeds the maximum size', () => {
    const property = fc.property(texts, maxSizes, boxes, (text, maxSize, box) => {
      expect(fitFontSize(text, maxSize, box)).toBeLessThanOrEqual(maxSize);
    });

    fc.assert(property, options);
  });

  test('is never smaller in a wider box', () => {
    const property = fc.property(texts, maxSizes, boxes, (text, maxSize, box) => {
      const widerBox = { ...box, width: box.width + 10 };
      expect(fitFontSize(text, maxSize, widerBox)).toBeGreaterThanOrEqual(fitFontSize(text, maxSize, box));
    });

    fc.assert(property, options);
  });
});
