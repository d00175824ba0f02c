import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import type { AppScreenProps } from '../../navigation';
import { useAppDispatch } from '../../redux/hooks';
import { api } from '../../services/api';
import { AttendanceCalendar } from './AttendanceCalendar';

export function MyAttendanceScreen({ route }: AppScreenProps<'MyAttendance'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { staffId, outletName } = useMembership();

  return (
    <Screen
      title={t('attendance.myTitle')}
      subtitle={outletName ?? undefined}
      onRefresh={() => dispatch(api.util.invalidateTags(['attendance']))}
    >
      <AttendanceCalendar staffId={staffId} initialDate={route.params?.date} />
    </Screen>
  );
}
