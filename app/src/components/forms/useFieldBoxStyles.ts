import { createStyleHook, radii, sizes, spacing } from '../../theme';

/** The filled box that text inputs and pickers share. */
export const useFieldBoxStyles = createStyleHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.control,
    paddingHorizontal: 12,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  withIconTile: { paddingLeft: 8 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
