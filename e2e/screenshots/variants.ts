import { LANGUAGES, type Language } from '@dinbahi/app/src/i18n/languages';

export interface Variant {
  /** For example `dark-hi-320`. */
  name: string;
  colorScheme: 'light' | 'dark';
  language: Language;
  viewport: { width: number; height: number };
}

const COLOR_SCHEMES: Variant['colorScheme'][] = ['light', 'dark'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const ALL_VARIANTS: Variant[] = COLOR_SCHEMES.flatMap((colorScheme) =>
  LANGUAGES.flatMap((language) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${language}-${viewport.width}`,
      colorScheme,
      language,
      viewport,
    })),
  ),
);

export const DEFAULT_VARIANT_NAMES = 'light-en-390,dark-hi-320';

function getVariant(name: string): Variant {
  const variant = ALL_VARIANTS.find((candidate) => candidate.name === name);
  if (!variant) {
    throw new Error(`Unknown variant=${name}. Use "all" or <light|dark>-<en|hi>-<390|320>.`);
  }
  return variant;
}

/** `names` is `all` or a comma-separated list. */
export function parseVariants(names: string): Variant[] {
  return names === 'all' ? ALL_VARIANTS : names.split(',').map(getVariant);
}
