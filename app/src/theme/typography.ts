import type { TextStyle } from 'react-native';

// Roboto has no weight 600 and would fall back to bold, so the semibold styles use 500.
export const typography = {
  display: { fontSize: 32, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 26, fontWeight: '700', letterSpacing: -0.4 },
  figure: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 18, fontWeight: '700' },
  button: { fontSize: 16, fontWeight: '700' },
  bodyLarge: { fontSize: 16, fontWeight: '400' },
  value: { fontSize: 15, fontWeight: '700', fontVariant: ['tabular-nums'] },
  rowTitle: { fontSize: 15, fontWeight: '500' },
  body: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 13, fontWeight: '500' },
  detail: { fontSize: 13, fontWeight: '400' },
  chip: { fontSize: 12, fontWeight: '700' },
  caption: { fontSize: 12, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Multiples of the font size. Indic vowel signs are clipped below 1.5. */
export const lineHeightRatios = { latin: 1.27, indic: 1.5 } as const;
