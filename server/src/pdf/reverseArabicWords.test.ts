import { expect, it } from 'vitest';

import { loadFont } from './loadFont';
import { reverseArabicWords } from './reverseArabicWords';

const FIRST_NAME = 'عمران';
const LAST_NAME = 'خان';

it('reverses the words of an Urdu name and keeps the text around it', () => {
  expect(reverseArabicWords(`Imran Khan (${FIRST_NAME} ${LAST_NAME}) 2026`)).toBe(
    `Imran Khan (${LAST_NAME} ${FIRST_NAME}) 2026`,
  );
});

it('makes fontkit lay out an Urdu number left to right', () => {
  const { glyphs } = loadFont('Arabic', false).layout(reverseArabicWords('\u06F1\u06F2'));

  expect(glyphs.flatMap((glyph) => glyph.codePoints)).toEqual([0x06f1, 0x06f2]);
});
