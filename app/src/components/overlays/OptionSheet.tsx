import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '../../theme';
import type { Option, OptionValue, SelectionProps } from '../controls/Option';
import { ScalePressable } from '../controls/ScalePressable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { SheetFrame, type SheetProps } from './SheetFrame';

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: SheetProps & SelectionProps<Value>): ReactElement {
  const styles = useStyles();

  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <SheetFrame {...sheetProps}>
      <ScrollView
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ScrollView>
    </SheetFrame>
  );
}

interface OptionRowProps {
  option: Option<OptionValue>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  const styles = useStyles();

  return (
    <ScalePressable
      role="radio"
      label={option.label}
      accessibilityHint={option.detail}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {option.icon && <IconTile icon={option.icon} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle" tone={isSelected ? 'primary' : undefined}>
          {option.label}
        </AppText>
        {option.detail ? (
          <AppText variant="detail" tone="neutral">
            {option.detail}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="check" tone="primary" size={22} isBold />}
    </ScalePressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { paddingHorizontal: 8, paddingBottom: spacing.cardPadding },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.control,
    padding: spacing.gap,
    borderRadius: radii.field,
  },
  selectedOption: { backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
}));
