/** The app's light palette. Each text colour stays legible on a monochrome printer. */
export const PDF_COLORS = {
  text: '#1C1917',
  secondaryText: '#6B645F',
  rule: '#D6D3D1',
  surface: '#F3F1EC',
  primary: '#B94A00',
  primaryContainer: '#FDEEDF',
  error: '#BE123C',
} as const;
