const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

// Each Indic script has a Unicode block of 0x80 code points, with its zero at offset 0x66.
const BLOCK_SIZE = 0x80;
const ZERO_OFFSET = 0x66;

/** Replaces the digits of Indic scripts with 0–9. */
export function toLatinDigits(text: string): string {
  return text.replace(INDIC_DIGIT, (digit) =>
    String((digit.charCodeAt(0) % BLOCK_SIZE) - ZERO_OFFSET),
  );
}
