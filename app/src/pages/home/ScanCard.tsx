import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../components';
import type { ScanDay } from '../../services/buildScanDay';
import { createStyleHook, radii, spacing, useAppTheme } from '../../theme';
import { useScanAction } from './useScanAction';

export function ScanCard({ day }: { day: ScanDay | null }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { icon, title, status, openScanner } = useScanAction(day);

  return (
    <Touchable label={title} accessibilityHint={status} onPress={openScanner} style={styles.card}>
      <View style={styles.circle}>
        <Icon name={icon} size={54} color={colors.onPrimary} isBold />
      </View>
      <AppText variant="figure" color={colors.onPrimary} align="center">
        {title}
      </AppText>
      {status ? (
        <AppText color={colors.onPrimary} align="center">
          {status}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 26,
    borderRadius: radii.statusCard,
    backgroundColor: colors.primary,
  },
  circle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 10,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
  },
}));
