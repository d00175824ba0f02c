import type { TodayGroup } from '@dinbahi/domain/attendance';
import type { Outlet } from '@dinbahi/domain/outlets';
import { MINUTE_MS } from '@dinbahi/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState } from '../../components';
import { getQueryData, QuerySectionListScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useVisibleQuery } from '../../hooks/useVisibleQuery';
import { useWorkdayDate } from '../../hooks/useWorkdayDate';
import { formatDateWithWeekday } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useGetTodayQuery } from '../../services/attendanceApi';
import { SelfieRequestBanner } from '../selfies/SelfieRequestBanner';
import { NoStaffState } from '../staff/NoStaffState';
import { TrackingBanner } from '../tracking/TrackingBanner';
import { buildTodaySections } from './buildTodaySections';
import { DecisionList } from './DecisionList';
import { ManagerScanBanners } from './ManagerScanBanners';
import { TodayEntryRow } from './TodayEntryRow';
import { TodaySummary } from './TodaySummary';
import { WorkplacePicker } from './WorkplacePicker';

/** Scans arrive as live updates. Polling covers the changes that time alone causes, such as absence. */
const POLLING_OPTIONS = { pollingInterval: MINUTE_MS };

export function OutletTodayScreen({ outlet }: { outlet: Outlet }): ReactElement {
  const { id: outletId, checkpointCount } = outlet;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useMembership();
  const date = useWorkdayDate(outletId);
  const query = useVisibleQuery(useGetTodayQuery, { outletId, date }, POLLING_OPTIONS);
  const [selectedGroup, setSelectedGroup] = useState<TodayGroup | null>(null);

  const today = getQueryData(query);
  const hasStaff = today !== undefined && today.entries.length > 0;

  return (
    <QuerySectionListScreen
      title={t('today.title')}
      subtitle={formatDateWithWeekday(t, date)}
      trailing={<WorkplacePicker />}
      query={query}
      listHeader={
        <>
          {/* A manager starts on this screen, scans, and can be tracked or asked for a selfie. */}
          <SelfieRequestBanner />
          {role === 'manager' && <ManagerScanBanners />}
          <TrackingBanner />
          {checkpointCount === 0 && (
            <Banner
              icon="qrCode"
              message={t('today.noCheckpoint')}
              detail={t('today.noCheckpointHint')}
              onPress={() => navigation.navigate('Checkpoints')}
            />
          )}
          {hasStaff && (
            <TodaySummary
              today={today}
              selectedGroup={selectedGroup}
              onSelect={setSelectedGroup}
              onMarkAttendance={() => navigation.navigate('MarkDay', { outletId })}
            />
          )}
          {!selectedGroup && <DecisionList />}
        </>
      }
      getSections={({ entries }) => buildTodaySections(t, entries, selectedGroup)}
      getKey={(entry) => entry.staffId}
      renderItem={(entry) => <TodayEntryRow {...entry} />}
      emptyState={
        hasStaff ? (
          <EmptyState
            icon="check"
            tone="success"
            title={t('today.emptyGroup')}
            action={{
              label: t('today.showEveryone'),
              icon: 'staff',
              onPress: () => setSelectedGroup(null),
            }}
          />
        ) : (
          <NoStaffState outletId={outletId} />
        )
      }
    />
  );
}
