import type { PayrollMonths, PayrollRunSummary } from '@dinbahi/domain/payroll';
import type { Month } from '@dinbahi/domain/time';
import { useFocusEffect } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useState } from 'react';

import { getQueryData, type QueryResult } from '../../components/query';
import { useAppDispatch } from '../../redux/hooks';
import { api } from '../../services/api';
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
  const dispatch = useAppDispatch();
  const [selectedMonth, selectMonth] = useState<Month>();

  const monthsQuery = useGetPayrollMonthsQuery(outletId);
  const months = getQueryData(monthsQuery);
  const month = selectedMonth ?? months?.dueMonth;
  const runQuery = useGetPayrollRunQuery(
    month ? { outletId, month, includeRemainingDays: false } : skipToken,
  );

  // A draft does not follow live attendance events, so it is read again on each visit.
  useFocusEffect(
    useCallback(() => {
      dispatch(api.util.invalidateTags(['payroll']));
    }, [dispatch]),
  );

  return {
    months,
    month,
    selectMonth,
    query: month ? runQuery : { ...monthsQuery, currentData: undefined },
  };
}
