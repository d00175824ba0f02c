import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceProvider';
import { useMembership } from '../../hooks/useMembership';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';
import { useAppNavigation } from '../../navigation';
import type { ScanDay } from '../../services/buildScanDay';
import type { IconName } from '../../theme';
import { describeScanAction } from './describeScanAction';

interface ScanAction {
  icon: IconName;
  title: string;
  status?: string;
  /** Opens Settings instead while the camera stays denied. */
  openScanner: () => Promise<void>;
}

export function useScanAction(day: ScanDay | null): ScanAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { camera, linking } = useDevice();
  const { timeZone } = useMembership();
  const permission = usePermissionStatus(camera).status;

  const isCameraDenied = permission === 'denied' || permission === 'blocked';
  const texts = isCameraDenied
    ? { title: t('home.allowCamera'), status: t('home.allowCameraHint') }
    : describeScanAction(t, day, timeZone);

  async function openScanner(): Promise<void> {
    if (isCameraDenied && (await camera.requestPermission()) !== 'granted') {
      await linking.openSettings();
    } else {
      navigation.navigate('Scanner');
    }
  }

  return { ...texts, icon: isCameraDenied ? 'camera' : 'scan', openScanner };
}
