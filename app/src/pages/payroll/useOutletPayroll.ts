import type { PayrollMonths, PayrollRunSummary } from '@dinbahi/domain/payroll';
import type { Month } from '@dinbahi/domain/time';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { getQueryData, type QueryResult } from '../../components/query';
import { useVisibleQuery } from '../../hooks/useVisibleQuery';
import { useGetPayrollMonthsQuery, useGetPayrollRunQuery } from '../../services/payrollApi';

interface OutletPayrollState {
  months: PayrollMonths | undefined;
  /** The month that the owner chose, else the one that is due. */
  month: Month | undefined;
  selectMonth: (month: Month) => void;
  /** Also reports the loading and failure of `months`, which the run waits for. */
  query: QueryResult<PayrollRunSummary>;
}

export function useOutletPayroll(outletId: string): OutletPayrollState {
  const [selectedMonth, selectMonth] = useState<Month>();

  const monthsQuery = useVisibleQuery(useGetPayrollMonthsQuery, outletId);
  const months = getQueryData(monthsQuery);
  const month = selectedMonth ?? months?.dueMonth;
  const runQuery = useVisibleQuery(
    useGetPayrollRunQuery,
    month ? { outletId, month, includeRemainingDays: false } : skipToken,
  );

  return {
    months,
    month,
    selectMonth,
    query: month ? runQuery : { ...monthsQuery, currentData: undefined },
  };
}
