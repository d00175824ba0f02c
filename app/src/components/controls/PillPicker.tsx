import { useState, type ReactElement } from 'react';

import { createStyleHook, radii, sizes } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { OptionSheet } from '../overlays/OptionSheet';
import type { OptionValue, SelectionProps } from './Option';
import { ScalePressable } from './ScalePressable';

interface PillPickerProps<Value extends OptionValue> extends SelectionProps<Value> {
  /** The accessibility label, and the title of the sheet. */
  label: string;
}

export function PillPicker<Value extends OptionValue>({
  label,
  ...selection
}: PillPickerProps<Value>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = selection.options.find(({ value }) => value === selection.value)?.label;

  return (
    <>
      <ScalePressable
        label={label}
        aria-valuetext={selectedLabel}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        <AppText variant="rowTitle" numberOfLines={2} style={styles.label}>
          {selectedLabel ?? label}
        </AppText>
        <Icon name="expand" size={14} />
      </ScalePressable>
      <OptionSheet {...selection} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
