const ARABIC_PHRASE_PATTERN =
  /\p{Script_Extensions=Arabic}(?:\p{Join_Control}| ?\p{Script_Extensions=Arabic})+/gu;

/**
 * Puts the words of each Urdu phrase of `line` in the order in which they are drawn, left to right.
 * fontkit reverses the letters of a word, but pdfkit lays out one word at a time.
 */
export function reverseArabicWords(line: string): string {
  return line.replace(ARABIC_PHRASE_PATTERN, (phrase) =>
    reverseNumbers(phrase).split(' ').reverse().join(' '),
  );
}

/** Urdu numbers read left to right, so this cancels fontkit's reversal of their digits. */
function reverseNumbers(phrase: string): string {
  return phrase.replace(/\p{Decimal_Number}+/gu, (digits) => [...digits].reverse().join(''));
}
