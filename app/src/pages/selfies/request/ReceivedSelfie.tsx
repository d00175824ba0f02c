import type { Selfie, SelfieRequest } from '@dinbahi/domain/selfies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, GroupedList, Row } from '../../../components';
import { RemoteImage } from '../../../components/display/RemoteImage';
import { LocationMap } from '../../../components/map/LocationMap';
import { useMembership } from '../../../hooks/useMembership';
import { formatDateTime, formatTime } from '../../../i18n';
import { useAppTheme } from '../../../theme';
import { formatPosition } from '../formatPosition';
import { photoFrameStyle } from '../photoFrameStyle';

const SELFIE_MAP_HEIGHT = 180;

interface ReceivedSelfieProps {
  request: SelfieRequest;
  selfie: Selfie;
}

export function ReceivedSelfie({ request, selfie }: ReceivedSelfieProps): ReactElement {
  const { id, staffName, status, expiresAt } = request;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { timeZone } = useMembership();

  const takenAt = formatDateTime(t, selfie.takenAt, timeZone);
  const receivedAt = formatDateTime(t, selfie.receivedAt, timeZone);
  const marker = { id, lat: selfie.lat, lng: selfie.lng, title: staffName, color: colors.primary };

  return (
    <>
      {status === 'expired' && (
        <Banner
          tone="warning"
          icon="clock"
          message={t('selfies.result.late', { time: formatTime(expiresAt, timeZone) })}
          detail={t('selfies.result.lateTimes', { takenAt, receivedAt })}
        />
      )}
      {selfie.isMocked && (
        <Banner
          tone="error"
          message={t('selfies.result.mocked')}
          detail={t('selfies.result.mockedHint')}
        />
      )}
      <RemoteImage
        path={selfie.photoUrl}
        label={t('selfies.result.photo', { name: staffName })}
        style={photoFrameStyle}
      />
      <LocationMap markers={[marker]} height={SELFIE_MAP_HEIGHT} />
      <GroupedList>
        <Row icon="location" title={t('selfies.result.place')} detail={formatPosition(t, selfie)} />
        <Row icon="camera" title={t('selfies.result.taken')} detail={takenAt} />
        <Row icon="inbox" title={t('selfies.result.received')} detail={receivedAt} />
      </GroupedList>
    </>
  );
}
