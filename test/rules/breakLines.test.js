import { breakLines } from '../../components/ui/breakLines';

test('breaks Japanese at a space instead of inside a phrase', () => {
  expect(breakLines('これは だれの かげ？', 8, 2).text).toBe('これは だれの\nかげ？');
});

test('narrows the lines of a long name so that its last character is not alone', () => {
  const { lineWidth } = breakLines('만디블라리스큰턱사슴벌레', 11.5, 2);

  expect(Math.floor(lineWidth)).toBe(7);
});

test('leaves Latin text to wrap by itself', () => {
  expect(breakLines('Japanese Rhinoceros Beetle', 8, 2)).toEqual({ text: 'Japanese Rhinoceros Beetle', lineWidth: 8 });
});
