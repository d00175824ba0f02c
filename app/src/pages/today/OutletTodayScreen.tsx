import type { TodayGroup } from '@dinbahi/domain/attendance';
import { MINUTE_MS } from '@dinbahi/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { getQueryData, QuerySectionListScreen } from '../../components/query';
import { useToday } from '../../hooks/useToday';
import { useVisibleQuery } from '../../hooks/useVisibleQuery';
import { formatDateWithWeekday } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useGetTodayQuery } from '../../services/attendanceApi';
import { OutletPicker } from '../outlets/OutletPicker';
import { SelfieRequestBanner } from '../selfies/SelfieRequestBanner';
import { NoStaffState } from '../staff/NoStaffState';
import { TrackingBanner } from '../tracking/TrackingBanner';
import { buildTodaySections } from './buildTodaySections';
import { DecisionList } from './DecisionList';
import { TodayEntryRow } from './TodayEntryRow';
import { TodaySummary } from './TodaySummary';

/** Scans arrive as live updates. Polling covers the changes that time alone causes, such as absence. */
const POLLING_OPTIONS = { pollingInterval: MINUTE_MS };

export function OutletTodayScreen({ outletId }: { outletId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const date = useToday();
  const query = useVisibleQuery(useGetTodayQuery, { outletId, date }, POLLING_OPTIONS);
  const [selectedGroup, setSelectedGroup] = useState<TodayGroup | null>(null);

  const today = getQueryData(query);
  const hasStaff = today !== undefined && today.entries.length > 0;

  return (
    <QuerySectionListScreen
      title={t('today.title')}
      subtitle={formatDateWithWeekday(t, date)}
      trailing={<OutletPicker />}
      query={query}
      listHeader={
        <>
          {/* A manager starts on this screen, and can be tracked or asked for a selfie. */}
          <SelfieRequestBanner />
          <TrackingBanner />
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
