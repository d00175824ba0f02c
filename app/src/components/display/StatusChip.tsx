import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme, type IconName, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const { tones } = useAppTheme();

  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].container }]}>
      {icon && <Icon name={icon} tone={tone} size={14} isBold />}
      <AppText variant="chip" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
