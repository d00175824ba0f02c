import type { PayrollMonths } from '@dinbahi/domain/payroll';
import { addMonths, type Month } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, MonthBar, SearchField } from '../../components';
import { getQueryData, QueryListScreen } from '../../components/query';
import { useNameSearch } from '../../hooks/useNameSearch';
import { useAppNavigation } from '../../navigation';
import { OutletPicker } from '../outlets/OutletPicker';
import { UnsettledRunBanner } from '../payslips/UnsettledRunBanner';
import { describeRun } from './describePayroll';
import { PayrollRow } from './PayrollRow';
import { RunTotalCard } from './RunTotalCard';
import { useOutletPayroll } from './useOutletPayroll';

export function OutletPayrollScreen({ outletId }: { outletId: string }): ReactElement {
  const { t } = useTranslation();
  const { months, month, selectMonth, query } = useOutletPayroll(outletId);
  const run = getQueryData(query);
  const { isSearchable, isSearching, setSearchText, matchesName } = useNameSearch(
    run?.payslips.length ?? 0,
  );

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
      {isSearchable && <SearchField label={t('common.searchByName')} onSearch={setSearchText} />}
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
      getItems={({ payslips }) => payslips.filter(({ staffName }) => matchesName(staffName))}
      getKey={(payslip) => payslip.staffId}
      renderItem={(payslip) => run && <PayrollRow payslip={payslip} month={run.month} />}
      emptyState={
        isSearching ? (
          <EmptyState icon="search" title={t('common.noNameMatch')} />
        ) : (
          <EmptyRunState />
        )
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
