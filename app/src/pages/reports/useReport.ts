import type { Report, ReportKind } from '@dinbahi/domain/reports';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { QueryResult } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { type ReportRequest, useGetReportQuery } from '../../services/reportsApi';
import { getPeriodAtDate, type ReportPeriod, toPeriodParams } from './period/reportPeriod';

interface ReportState {
  period: ReportPeriod;
  selectPeriod: (period: ReportPeriod) => void;
  request: ReportRequest;
  query: QueryResult<Report>;
}

/** With a null `outletId`, the report covers every outlet that the user supervises. */
export function useReport(kind: ReportKind, outletId: string | null): ReportState {
  const { businessId, payCycleDay } = useMembership();
  const today = useToday();
  const [period, selectPeriod] = useState(() =>
    getPeriodAtDate(kind === 'daily-attendance' ? 'day' : 'month', today, payCycleDay),
  );

  const params = { ...toPeriodParams(period, payCycleDay), ...(outletId ? { outletId } : {}) };
  const request = { businessId, kind, params };
  const query = useGetReportQuery(request);
  const { refetch } = query;

  // A report does not follow live attendance events, so it is read again on return to the screen.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return { period, selectPeriod, request, query };
}
