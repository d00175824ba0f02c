const LETTER = /\p{L}/u;

/**
 * Returns the first letters of the first and last words of `name`. A script with no letter case
 * gives one letter, because two Indic letters side by side read as a word.
 */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => LETTER.exec(word)?.[0] ?? []);
  const hasLetterCase = first.toLowerCase() !== first.toUpperCase();

  return hasLetterCase ? `${first}${others.at(-1) ?? ''}`.toUpperCase() : first;
}
