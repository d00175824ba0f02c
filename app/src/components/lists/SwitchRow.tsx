import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { LabeledSwitch, type LabeledSwitchProps } from '../controls/LabeledSwitch';

export function SwitchRow(props: Omit<LabeledSwitchProps, 'style'>): ReactElement {
  return <LabeledSwitch {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingHorizontal: spacing.cardPadding, paddingVertical: 11 },
});
