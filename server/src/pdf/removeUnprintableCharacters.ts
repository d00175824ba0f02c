import { loadFont } from './loadFont';
import { splitScriptRuns } from './splitScriptRuns';

/** Removes the characters that no bundled font has, such as emoji, which would print as boxes. */
export function removeUnprintableCharacters(text: string): string {
  return splitScriptRuns(text)
    .map((run) => {
      const font = loadFont(run.script, false);

      return run.text.replace(/\S/gu, (character) =>
        font.hasGlyphForCodePoint(character.codePointAt(0) as number) ? character : '',
      );
    })
    .join('');
}
