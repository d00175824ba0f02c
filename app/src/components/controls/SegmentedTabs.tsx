import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, sizes } from '../../theme';
import { AppText } from '../display/AppText';
import type { OptionValue, SelectionProps } from './Option';
import { ScalePressable } from './ScalePressable';

const TRACK_PADDING = 4;

/** Tabs that do not fit on one line wrap to the next, so that no label is clipped. */
export function SegmentedTabs<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={String(option.value)}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText variant="label" tone={isSelected ? 'primary' : 'neutral'} align="center">
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, minWidth: sizes.touchTarget, paddingVertical: TRACK_PADDING },
  pill: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
}));
