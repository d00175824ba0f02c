export const spacing = {
  gutter: 18,
  cardPadding: 16,
  /** Between cards. */
  gap: 10,
  /** Between the fields of a form. */
  fieldGap: 14,
} as const;

export const radii = {
  statusCard: 22,
  card: 16,
  button: 16,
  field: 14,
  tile: 12,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  /** Minimum height of a row, a button and a field. */
  control: 56,
  iconTile: 38,
  iconButton: 40,
  tabBarHeight: 64,
  tabBarInset: 16,
  /** Keeps lines readable on a tablet and in a desktop browser. */
  maxContentWidth: 640,
} as const;

/** Only what floats above a screen has a shadow: the tab bar and toasts. */
export const floatingShadow = '0 8px 20px rgba(28, 25, 23, 0.22)';
