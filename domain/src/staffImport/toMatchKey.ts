import { toLatinDigits } from '../text';

const NUKTA = '\u093C';
const CHANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';

/** Drops what varies between spellings: case, spaces, punctuation and optional Devanagari dots. */
export function toMatchKey(text: string): string {
  return toLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(NUKTA, '')
    .replaceAll(CHANDRABINDU, ANUSVARA)
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Returns the match keys of comma-separated `terms`. */
export function toMatchKeys(terms: string): string[] {
  return terms.split(',').map(toMatchKey);
}
