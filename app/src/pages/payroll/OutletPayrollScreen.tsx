import type { PayrollMonths, PayslipSummary } from '@dinbahi/domain/payroll';
import { addMonths, type Month } from '@dinbahi/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, MonthBar, SearchField } from '../../components';
import { getQueryData, QueryListScreen } from '../../components/query';
import { useAppNavigation } from '../../navigation';
import { OutletPicker } from '../outlets/OutletPicker';
import { UnsettledRunBanner } from '../payslips/UnsettledRunBanner';
import { describeRun } from './describePayroll';
import { PayrollRow } from './PayrollRow';
import { RunTotalCard } from './RunTotalCard';
import { useOutletPayroll } from './useOutletPayroll';

/** A shorter list is quicker to scroll than to search. */
const MIN_SEARCHABLE_ROWS = 20;

export function OutletPayrollScreen({ outletId }: { outletId: string }): ReactElement {
  const { t } = useTranslation();
  const { months, month, selectMonth, query } = useOutletPayroll(outletId);
  const [search, setSearch] = useState('');
  const run = getQueryData(query);
  const isSearchable = search !== '' || (run?.payslips.length ?? 0) >= MIN_SEARCHABLE_ROWS;

  const listHeader = months && month && (
    <>
      <MonthBar month={month} onChange={selectMonth} maxMonth={getLastSelectableMonth(months)} />
      {run && <RunTotalCard run={run} months={months} onSelectMonth={selectMonth} />}
      {months.unsettledMonth !== null && months.unsettledMonth !== month && (
        <UnsettledRunBanner
          outletId={outletId}
          month={months.unsettledMonth}
          onSelectMonth={selectMonth}
        />
      )}
      {isSearchable && <SearchField label={t('payroll.search')} onSearch={setSearch} />}
    </>
  );

  return (
    <QueryListScreen
      title={t('payroll.title')}
      subtitle={run && describeRun(t, run)}
      trailing={<OutletPicker />}
      query={query}
      listHeader={listHeader}
      listTitle={t('payroll.staffListTitle')}
      getItems={({ payslips }) => filterByName(payslips, search)}
      getKey={(payslip) => payslip.staffId}
      renderItem={(payslip) => run && <PayrollRow payslip={payslip} month={run.month} />}
      emptyState={
        search ? <EmptyState icon="search" title={t('payroll.noMatch')} /> : <EmptyRunState />
      }
    />
  );
}

function EmptyRunState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="wallet"
      title={t('payroll.empty.title')}
      message={t('payroll.empty.message')}
      action={{
        label: t('payroll.empty.action'),
        icon: 'userAdd',
        onPress: () => navigation.navigate('AddStaff'),
      }}
    />
  );
}

/** Once the current month is final, adjustments go into the next one. */
function getLastSelectableMonth({ currentMonth, latestFinalMonth }: PayrollMonths): Month {
  return latestFinalMonth === currentMonth ? addMonths(currentMonth, 1) : currentMonth;
}

function filterByName(payslips: PayslipSummary[], search: string): PayslipSummary[] {
  return payslips.filter(({ staffName }) => staffName.toLowerCase().includes(search.toLowerCase()));
}
