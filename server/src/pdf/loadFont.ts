import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create as parseFont, type Font } from 'fontkit';

import type { Script } from './splitScriptRuns';

const require = createRequire(import.meta.url);

/** Parsing a font takes longer than drawing a page, so documents share the parsed fonts. */
const fontsByPath = new Map<string, Font>();

/** Returns the Noto Sans font of `script`, which is read on first use. */
export function loadFont(script: Script, isBold: boolean): Font {
  const path = getFontPath(script, isBold ? '600SemiBold' : '400Regular');
  const font = fontsByPath.get(path) ?? (parseFont(readFileSync(require.resolve(path))) as Font);
  fontsByPath.set(path, font);

  return font;
}

function getFontPath(script: Script, weight: string): string {
  return script === 'Latin'
    ? `@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`
    : `@expo-google-fonts/noto-sans-${script.toLowerCase()}/${weight}/NotoSans${script}_${weight}.ttf`;
}
