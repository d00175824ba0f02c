import type { Workday } from '@dinbahi/domain/schedule';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { getQueryData } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useScanDay } from '../../hooks/useScanDay';
import { formatDate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useGetAttendanceQuery } from '../../services/attendanceApi';

/** Renders nothing unless the workday before `workday` ended with an uncorrected open check-in. */
export function MissingCheckOutBanner({ workday }: { workday: Workday }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { staffId } = useMembership();
  const cachedDay = useScanDay(workday.startMs - 1)?.attendance;

  // The cached punches avoid a request on most days. Only the server knows of a correction.
  const query = useGetAttendanceQuery(
    cachedDay?.openInMs ? { staffId, from: cachedDay.date, to: cachedDay.date } : skipToken,
  );
  const day = getQueryData(query)?.days[0];

  if (!day?.flags.includes('missing_check_out') || day.correction) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="calendarEdit"
      message={t('home.missingCheckOut', { date: formatDate(t, day.date) })}
      detail={t('home.missingCheckOutHint')}
      onPress={() => navigation.navigate('MyAttendance', { date: day.date })}
    />
  );
}
