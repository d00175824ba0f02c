import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, spacing } from '../../theme';
import { Divider } from './Divider';

interface GroupedCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Draws one row's part of a card, so that the rows of a virtualised list look like one card. */
export function GroupedCell({ index, rowCount, children }: GroupedCellProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.cell, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.gap,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
