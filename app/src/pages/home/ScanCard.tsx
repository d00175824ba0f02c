import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import { useMembership } from '../../hooks/useMembership';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';
import { useAppNavigation } from '../../navigation';
import type { ScanDay } from '../../services/buildScanDay';
import { createStyleHook, radii, spacing, useAppTheme } from '../../theme';
import { describeScanAction } from './describeScanAction';

export function ScanCard({ day }: { day: ScanDay | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { camera, linking } = useDevice();
  const { timeZone } = useMembership();
  const permission = usePermissionStatus(camera).status;

  const isCameraDenied = permission === 'denied' || permission === 'blocked';
  const { title, status } = isCameraDenied
    ? { title: t('home.allowCamera'), status: t('home.allowCameraHint') }
    : describeScanAction(t, day, timeZone);

  async function openScanner(): Promise<void> {
    if (isCameraDenied && (await camera.requestPermission()) !== 'granted') {
      await linking.openSettings();
    } else {
      navigation.navigate('Scanner');
    }
  }

  return (
    <Touchable label={title} accessibilityHint={status} onPress={openScanner} style={styles.card}>
      <View style={styles.circle}>
        <Icon name={isCameraDenied ? 'camera' : 'scan'} size={54} color={colors.onPrimary} isBold />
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
