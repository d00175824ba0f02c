import { getDistanceM, type MeasuredPosition, type Position } from '@dinbahi/domain/geo';
import { DEFAULT_RADIUS_M } from '@dinbahi/domain/outlets';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { formatDistance } from '../../i18n';
import type { Tone } from '../../theme';
import type { OutletFormValues } from './useOutletForm';

const GOOD_ACCURACY_M = 40;

interface CentreStatusProps {
  isLocating: boolean;
  fix: MeasuredPosition | undefined;
  savedCentre: Position | undefined;
}

export function CentreStatus({ isLocating, fix, savedCentre }: CentreStatusProps): ReactElement {
  const { submitCount, values } = useFormikContext<OutletFormValues>();

  if (isLocating) {
    return <StatusBanner status="locating" tone="info" />;
  }
  if (!fix) {
    return savedCentre ? (
      <StatusBanner status="saved" tone="info" />
    ) : (
      <StatusBanner status="missing" tone={submitCount > 0 ? 'error' : 'info'} />
    );
  }

  const movedM = savedCentre ? getDistanceM(savedCentre, fix) : 0;
  if (movedM > (values.radiusM ?? DEFAULT_RADIUS_M)) {
    return <StatusBanner status="moved" tone="warning" distanceM={movedM} />;
  }

  return fix.accuracyM > GOOD_ACCURACY_M ? (
    <StatusBanner status="weak" tone="warning" distanceM={fix.accuracyM} />
  ) : (
    <StatusBanner status="found" tone="success" distanceM={fix.accuracyM} />
  );
}

interface StatusBannerProps {
  status: 'locating' | 'missing' | 'saved' | 'found' | 'weak' | 'moved';
  tone: Tone;
  distanceM?: number;
}

function StatusBanner({ status, tone, distanceM = 0 }: StatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const distance = formatDistance(t, distanceM);

  return (
    <Banner
      tone={tone}
      message={t(`outlets.location.${status}`, { distance })}
      detail={t(`outlets.location.${status}Detail`, { distance })}
    />
  );
}
