import { dateRangeSchema } from '@dinbahi/domain/api';
import { isScheduledDay } from '@dinbahi/domain/corrections';
import type { DateRange } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { getQueryData } from '../../../components/query';
import { useGetAttendanceQuery } from '../../../services/attendanceApi';

/** Counts the days of a range whose scans a mark would replace. */
export function ScannedDaysBanner(filter: DateRange & { staffId: string }): ReactElement | null {
  const { t } = useTranslation();
  const query = useGetAttendanceQuery(filter, { skip: !dateRangeSchema.safeParse(filter).success });
  const count = getQueryData(query)?.days.filter(
    (day) => isScheduledDay(day) && day.firstIn && !day.correction,
  ).length;

  return count ? (
    <Banner
      tone="warning"
      message={t('corrections.range.scannedDays', { count })}
      detail={t('corrections.range.scannedDaysHint')}
    />
  ) : null;
}
