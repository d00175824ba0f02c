import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme';
import { AppText } from './AppText';

interface ValueLineProps {
  label: string;
  value: string;
  tone?: Tone;
  isTotal?: boolean;
}

/** One line of a breakdown: a label at the left and its amount at the right. */
export function ValueLine({ label, value, tone, isTotal }: ValueLineProps): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.line}>
      <AppText
        variant={isTotal ? 'rowTitle' : 'body'}
        tone={isTotal ? undefined : 'neutral'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'heading' : 'value'}
        tone={tone}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
});
