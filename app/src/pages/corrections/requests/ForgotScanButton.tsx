import type { CalendarDay } from '@dinbahi/domain/attendance';
import type { CorrectionRequest } from '@dinbahi/domain/corrections';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../../components';
import { formatTimes } from '../describeTimes';
import { ForgotScanSheet } from './ForgotScanSheet';

interface ForgotScanButtonProps {
  day: CalendarDay;
  requests: readonly CorrectionRequest[];
}

/** A day takes one pending request, which is then shown in place of the button. */
export function ForgotScanButton({ day, requests }: ForgotScanButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingRequest = requests.find(
    ({ date, status }) => date === day.date && status === 'pending',
  );

  return (
    <>
      {pendingRequest ? (
        <Banner
          tone="warning"
          icon="clock"
          message={t('corrections.request.waiting', { times: formatTimes(t, pendingRequest) })}
        />
      ) : (
        <Button
          icon="calendarEdit"
          label={t('corrections.request.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <ForgotScanSheet day={day} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
