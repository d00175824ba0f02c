import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';

export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { linking, notifications } = useDevice();
  const { status, requestPermission } = usePermissionStatus(notifications);
  if (status === 'granted') return null;

  async function enableNotifications(): Promise<void> {
    if ((await requestPermission()) !== 'granted') {
      await linking.openSettings();
    }
  }

  return (
    <Banner
      tone="warning"
      icon="notification"
      message={t('notifications.permission.action')}
      detail={t('notifications.permission.reason')}
      onPress={enableNotifications}
    />
  );
}
