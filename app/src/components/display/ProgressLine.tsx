import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme';
import { ValueLine } from './ValueLine';

const BAR_HEIGHT = 6;

interface ProgressLineProps {
  label: string;
  /** States the progress in words, because screen readers skip the bar. */
  value: string;
  completed: number;
  total: number;
}

export function ProgressLine({ label, value, completed, total }: ProgressLineProps): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? (100 * completed) / total : 0;

  return (
    <View style={styles.line}>
      <ValueLine label={label} value={value} />
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  line: { gap: 6, paddingBottom: 4 },
  track: { borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.outlineVariant },
  fill: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.success },
}));
