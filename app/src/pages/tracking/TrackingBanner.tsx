import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentPings } from '../../redux/queue/queueSelectors';
import { selectIsOnFieldDuty } from '../../redux/tracking/trackingSelectors';
import { selectTracking } from '../../redux/tracking/trackingSlice';

/** Tells checked-in field staff whether their location is being shared. */
export function TrackingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const { status, isStarted } = useAppSelector(selectTracking);
  const isOnDuty = useAppSelector((state) => selectIsOnFieldDuty(state, nowMs));
  const unsentCount = useAppSelector(selectUnsentPings).length;

  if (!isOnDuty || status === null) {
    return null;
  }

  if (!isStarted) {
    return (
      <Banner
        tone="warning"
        icon="locationOff"
        message={t(
          status === 'services_off' ? 'locations.banner.servicesOff' : 'locations.banner.off',
        )}
        detail={t('locations.banner.offHint')}
        onPress={() => navigation.navigate('LocationSharing')}
      />
    );
  }

  const hasUnsentPings = unsentCount > 0;

  return (
    <Banner
      tone="success"
      icon="location"
      message={t('locations.banner.on')}
      detail={
        hasUnsentPings
          ? t('locations.banner.unsent', { count: unsentCount })
          : t('locations.banner.onHint')
      }
      onPress={() => navigation.navigate(hasUnsentPings ? 'Queue' : 'LocationSharing')}
    />
  );
}
