import PDFDocument from 'pdfkit';
import { expect, it } from 'vitest';

import { wrapText } from './wrapText';

const document = new PDFDocument();

// At size 10, a digit is 5.72 wide, a space 2.6 and an ellipsis 7.91.
const OPTIONS = { size: 10, width: 30 };

it('breaks at the last space that fits', () => {
  expect(wrapText(document, '12 34 56', OPTIONS)).toEqual(['12 34', '56']);
});

it('breaks a word that is wider than a line', () => {
  expect(wrapText(document, '12345678', OPTIONS)).toEqual(['12345', '678']);
});

it('keeps a vowel sign with its consonant', () => {
  expect(wrapText(document, 'किशोर', { ...OPTIONS, width: 1 })).toEqual(['कि', 'शो', 'र']);
});

it('ends the last allowed line with an ellipsis', () => {
  expect(wrapText(document, '12345678', { ...OPTIONS, maxLineCount: 1 })).toEqual(['123…']);
});

it('treats a line break as a space', () => {
  expect(wrapText(document, '1\n2', OPTIONS)).toEqual(['1 2']);
});

it('omits characters that have no font', () => {
  expect(wrapText(document, '1 🙏🏽 ❤️ 2🇮🇳', OPTIONS)).toEqual(['1 2']);
});

it('keeps a zero-width joiner', () => {
  expect(wrapText(document, 'ര്\u200D', OPTIONS)).toEqual(['ര്\u200D']);
});
