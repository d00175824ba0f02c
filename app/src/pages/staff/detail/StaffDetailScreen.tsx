import { CHANGE_TOPICS } from '@dinbahi/domain/realtime';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Screen, SegmentedTabs } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import type { AppScreenProps } from '../../../navigation';
import { useAppDispatch } from '../../../redux/hooks';
import { api } from '../../../services/api';
import { StaffSelfieActions } from '../../selfies/StaffSelfieActions';
import { useAttendanceCalendar } from '../../attendance/useAttendanceCalendar';
import { describeJob } from '../describeJob';
import { formatPayRate } from '../formatPayRate';
import { StaffLoader } from '../StaffLoader';
import { STAFF_TABS } from './staffTabs';
import { StaffStatusBanner } from './StaffStatusBanner';

export function StaffDetailScreen({
  navigation,
  route,
}: AppScreenProps<'StaffDetail'>): ReactElement {
  const { staffId, date } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [tabName, setTabName] = useState('attendance');
  const tabOptions = STAFF_TABS.map(({ name, labelKey }) => ({ value: name, label: t(labelKey) }));
  const calendar = useAttendanceCalendar(staffId, date);
  const selectedDate = calendar.selectedDay?.date;
  const canCorrect = useMembership().staffId !== staffId && tabName === 'attendance';

  // Each tab makes its own reads, which only their tags reach from here.
  function refetchAllReads(): Promise<unknown> {
    dispatch(api.util.invalidateTags([...CHANGE_TOPICS]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <StaffLoader staffId={staffId}>
      {(staff) => (
        <Screen
          title={staff.name}
          subtitle={`${describeJob(t, staff)} · ${formatPayRate(t, staff)}`}
          trailing={
            <IconButton
              icon="edit"
              label={t('staff.detail.manage')}
              onPress={() => navigation.navigate('ManageStaff', { staffId })}
            />
          }
          onRefresh={refetchAllReads}
          footer={
            canCorrect &&
            selectedDate && (
              <Button
                icon="calendarEdit"
                label={t('corrections.correctDay')}
                onPress={() =>
                  navigation.navigate('CorrectDay', {
                    staffId,
                    staffName: staff.name,
                    date: selectedDate,
                  })
                }
              />
            )
          }
        >
          <StaffStatusBanner staff={staff} />
          <StaffSelfieActions staff={staff} />
          <SegmentedTabs options={tabOptions} value={tabName} onChange={setTabName} />
          {STAFF_TABS.find(({ name }) => name === tabName)?.renderContent(staff, calendar)}
        </Screen>
      )}
    </StaffLoader>
  );
}
