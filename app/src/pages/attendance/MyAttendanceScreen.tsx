import { getMonthRange } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { getQueryData } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useScanDay } from '../../hooks/useScanDay';
import type { AppScreenProps } from '../../navigation';
import { useAppDispatch } from '../../redux/hooks';
import { api } from '../../services/api';
import { useListCorrectionRequestsQuery } from '../../services/correctionsApi';
import { ForgotScanButton } from '../corrections/requests/ForgotScanButton';
import { OwnRequestList } from '../corrections/requests/OwnRequestList';
import { AttendanceCalendar } from './AttendanceCalendar';
import { useAttendanceCalendar } from './useAttendanceCalendar';

export function MyAttendanceScreen({ route }: AppScreenProps<'MyAttendance'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { staffId, outletName } = useMembership();
  const workdayDate = useScanDay(useNow())?.workday.date;
  const calendar = useAttendanceCalendar(staffId, route.params?.date ?? workdayDate);
  const { month, selectedDay } = calendar;

  const requestsQuery = useListCorrectionRequestsQuery({ staffId, ...getMonthRange(month) });
  const requests = getQueryData(requestsQuery)?.correctionRequests ?? [];

  return (
    <Screen
      title={t('attendance.myTitle')}
      subtitle={outletName ?? undefined}
      onRefresh={() => dispatch(api.util.invalidateTags(['attendance']))}
      footer={selectedDay && <ForgotScanButton day={selectedDay} requests={requests} />}
    >
      <AttendanceCalendar calendar={calendar} />
      <OwnRequestList requests={requests} onSelect={calendar.selectDate} />
    </Screen>
  );
}
