import { getYear } from '@dinbahi/domain/leave';
import type { HolidayList } from '@dinbahi/domain/outlets';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, StepperBar } from '../../components';
import { QueryListScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { useToday } from '../../hooks/useToday';
import { useListHolidaysQuery } from '../../services/holidaysApi';
import { AddHolidaySheet } from './AddHolidaySheet';
import { HolidayRow } from './HolidayRow';

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation();
  const { businessId } = useMembership();
  const { outlets } = useSelectedOutlet();
  const [year, setYear] = useState(getYear(useToday()));
  const [isAdding, setIsAdding] = useState(false);
  const query = useListHolidaysQuery({ businessId, year });

  return (
    <>
      <QueryListScreen
        title={t('holidays.title')}
        subtitle={t('holidays.subtitle')}
        query={query}
        listHeader={
          <StepperBar
            title={String(year)}
            previous={{ label: t('holidays.previousYear'), onPress: () => setYear(year - 1) }}
            next={{ label: t('holidays.nextYear'), onPress: () => setYear(year + 1) }}
          />
        }
        getItems={(data: HolidayList) => data.holidays}
        getKey={(holiday) => holiday.id}
        renderItem={(holiday) => (
          <HolidayRow
            holiday={holiday}
            outletName={outlets.find(({ id }) => id === holiday.outletId)?.name}
          />
        )}
        emptyState={
          <EmptyState
            icon="holiday"
            title={t('holidays.empty.title', { year })}
            message={t('holidays.empty.message')}
          />
        }
        footer={<Button label={t('holidays.add')} icon="add" onPress={() => setIsAdding(true)} />}
      />
      {isAdding && (
        <AddHolidaySheet
          outlets={outlets}
          onAdded={({ date }) => setYear(getYear(date))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
