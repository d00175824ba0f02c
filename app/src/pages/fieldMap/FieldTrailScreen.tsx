import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayBar, EmptyState } from '../../components';
import { getQueryData, QueryListScreen } from '../../components/query';
import { useToday } from '../../hooks/useToday';
import type { AppScreenProps } from '../../navigation';
import { useGetTrailQuery } from '../../services/locationsApi';
import { buildTrailEntries } from './buildTrailEntries';
import { TrailEntryRow } from './TrailEntryRow';
import { TrailSummary } from './TrailSummary';

export function FieldTrailScreen({ route }: AppScreenProps<'FieldTrail'>): ReactElement {
  const { staffId, staffName, date: initialDate } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(initialDate);
  const query = useGetTrailQuery({ staffId, date });
  const trail = getQueryData(query);

  // The workday of a shift that starts before 04:00 begins on the evening before its date.
  const maxDate = initialDate > today ? initialDate : today;

  return (
    <QueryListScreen
      title={staffName}
      subtitle={t('locations.trail.title')}
      query={query}
      listHeader={
        <>
          <DayBar date={date} maxDate={maxDate} onChange={setDate} />
          {trail && trail.points.length > 0 && <TrailSummary trail={trail} />}
        </>
      }
      listTitle={t('locations.trail.listTitle')}
      getItems={buildTrailEntries}
      getKey={(entry) => entry.key}
      renderItem={(entry) => <TrailEntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon="trail"
          title={t('locations.trail.empty')}
          message={t('locations.trail.emptyHint')}
        />
      }
    />
  );
}
