import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { OptionValue, SelectionProps } from './Option';

export function ChoiceChips<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
