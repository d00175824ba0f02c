import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import { useAppNavigation } from '../../navigation';
import { useAppSelector } from '../../redux/hooks';
import { selectTracking } from '../../redux/tracking/trackingSlice';
import { useLocationSharing } from './useLocationSharing';

export function SharingActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { linking } = useDevice();
  const { status } = useAppSelector(selectTracking);
  const { acceptSharing, declineSharing } = useLocationSharing();
  const [needsSettings, setNeedsSettings] = useState(false);

  function closeScreen(): void {
    navigation.goBack();
  }

  async function handleAccept(): Promise<void> {
    if (await acceptSharing()) {
      closeScreen();
    } else {
      setNeedsSettings(true);
    }
  }

  function handleDecline(): void {
    declineSharing();
    closeScreen();
  }

  if (status === 'enabled') {
    return <Button variant="dark" icon="check" label={t('common.done')} onPress={closeScreen} />;
  }

  if (needsSettings) {
    const hintKey = status === 'services_off' ? 'turnOnInSettings' : 'allowInSettings';

    return (
      <>
        <Banner tone="warning" message={t(`locations.disclosure.${hintKey}`)} />
        <Button
          icon="settings"
          label={t('common.openSettings')}
          onPress={() => linking.openSettings()}
        />
      </>
    );
  }

  if (status === 'services_off') {
    return <Button icon="gps" label={t('locations.disclosure.turnOn')} onPress={handleAccept} />;
  }

  return (
    <>
      <Button icon="location" label={t('locations.disclosure.accept')} onPress={handleAccept} />
      <Button variant="text" label={t('locations.disclosure.decline')} onPress={handleDecline} />
    </>
  );
}
