const INDIC_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Oriya',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
] as const;

export type Script = 'Latin' | 'Arabic' | (typeof INDIC_SCRIPTS)[number];

interface ScriptRun {
  script: Script;
  text: string;
}

const SCRIPT_PATTERNS = INDIC_SCRIPTS.map((script) => ({
  script,
  pattern: new RegExp(`\\p{Script=${script}}`, 'u'),
}));

/** Urdu's vowel marks and punctuation belong to the script only by its extensions. */
const ARABIC_PATTERN = /\p{Script_Extensions=Arabic}/u;

/** Zero-width joiners and dandas, which the Indic scripts share. */
const SHARED_CHARACTER_PATTERN = /\p{Join_Control}|[।॥]/u;

const ASCII_PATTERN = /^\p{ASCII}+$/u;

/** Splits `text` where the font must change. Digits, punctuation and ₹ count as Latin. */
export function splitScriptRuns(text: string): ScriptRun[] {
  if (ASCII_PATTERN.test(text)) {
    return [{ script: 'Latin', text }];
  }

  const runs: ScriptRun[] = [];
  for (const character of text) {
    const lastRun = runs.at(-1);
    const script = getScript(character, lastRun?.script ?? 'Latin');
    if (lastRun?.script === script) {
      lastRun.text += character;
    } else {
      runs.push({ script, text: character });
    }
  }

  return runs;
}

function getScript(character: string, previousScript: Script): Script {
  if (SHARED_CHARACTER_PATTERN.test(character)) {
    return previousScript === 'Latin' ? 'Devanagari' : previousScript;
  }
  if (ARABIC_PATTERN.test(character)) {
    return 'Arabic';
  }

  return SCRIPT_PATTERNS.find(({ pattern }) => pattern.test(character))?.script ?? 'Latin';
}
