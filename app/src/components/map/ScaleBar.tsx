import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDistance } from '../../i18n';
import { createStyleHook } from '../../theme';
import { AppText } from '../display/AppText';

const MAX_WIDTH = 80;

/** Returns the largest of 1, 2 or 5 times a power of ten that is at most `maxDistanceM`. */
function roundDownDistanceM(maxDistanceM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));

  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
}

export function ScaleBar({ metresPerPixel }: { metresPerPixel: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const distanceM = roundDownDistanceM(MAX_WIDTH * metresPerPixel);

  return (
    <View style={styles.scale}>
      <View style={[styles.bar, { width: distanceM / metresPerPixel }]} />
      <AppText variant="caption" tone="neutral">
        {formatDistance(t, distanceM)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scale: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.onSurfaceVariant },
}));
