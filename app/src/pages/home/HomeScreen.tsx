import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Columns, Screen } from '../../components';
import { QueryFallback, QueryStaleNote, refreshQuery } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useScanDay } from '../../hooks/useScanDay';
import { joinParts } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAppDispatch } from '../../redux/hooks';
import { syncQueue } from '../../redux/queue/syncQueue';
import { useGetScanContextQuery } from '../../services/scanApi';
import { EarningsCard } from '../payroll/EarningsCard';
import { SelfieRequestBanner } from '../selfies/SelfieRequestBanner';
import { TrackingBanner } from '../tracking/TrackingBanner';
import { MissingCheckOutBanner } from './MissingCheckOutBanner';
import { QueueBanners } from './QueueBanners';
import { ScanCard } from './ScanCard';
import { TodaysScans } from './TodaysScans';
import { WorkedTimeCard } from './WorkedTimeCard';

/** The scan card never waits for the read: a scan is saved even with nothing cached. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { staffId, staffName, outletName } = useMembership();
  const query = useGetScanContextQuery(staffId);
  const nowMs = useNow();
  const day = useScanDay(nowMs);

  const schedule = day?.workday.schedule;
  const shift =
    schedule && t('attendance.shift', { start: schedule.shiftStart, end: schedule.shiftEnd });

  return (
    <Screen
      title={t('home.greeting', { name: staffName.split(' ')[0] })}
      subtitle={joinParts([outletName, shift])}
      leading={<Avatar name={staffName} size={52} isOnBackdrop />}
      onRefresh={() => Promise.all([dispatch(syncQueue()), refreshQuery(query)])}
    >
      <SelfieRequestBanner />
      <ScanCard day={day} />
      <TrackingBanner />
      <QueueBanners nowMs={nowMs} />
      {day ? (
        <>
          <MissingCheckOutBanner workday={day.workday} />
          <Columns>
            <WorkedTimeCard day={day} />
            <EarningsCard />
          </Columns>
          <TodaysScans punches={day.punches} />
          <Button
            isCompact
            variant="text"
            icon="calendarEdit"
            label={t('corrections.request.link')}
            onPress={() => navigation.navigate('MyAttendance')}
          />
          <QueryStaleNote query={query} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
