import type { ReactElement } from 'react';

import { createStyleHook, radii, sizes, type IconName } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { ScalePressable } from './ScalePressable';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  icon?: IconName;
  isSelected: boolean;
  /** Puts the icon above the label, for a narrow cell of a grid. */
  isStacked?: boolean;
  onPress: () => void;
}

export function Chip({ icon, isSelected, isStacked, ...pressableProps }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'primary' : undefined;
  const iconName = isSelected ? 'check' : icon;

  return (
    <ScalePressable
      {...pressableProps}
      aria-checked={isSelected}
      style={[styles.chip, isStacked && styles.stackedChip, isSelected && styles.selectedChip]}
    >
      {iconName && <Icon name={iconName} tone={tone ?? 'neutral'} size={16} isBold={isSelected} />}
      <AppText variant="rowTitle" tone={tone} style={styles.label}>
        {pressableProps.label}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minWidth: 56,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  stackedChip: { flexDirection: 'column', gap: 2, paddingHorizontal: 0, paddingVertical: 6 },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
