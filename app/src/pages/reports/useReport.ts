import type { Report, ReportKind } from '@dinbahi/domain/reports';
import { useState } from 'react';

import type { QueryResult } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useVisibleQuery } from '../../hooks/useVisibleQuery';
import { useWorkdayDate } from '../../hooks/useWorkdayDate';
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
  const workdayDate = useWorkdayDate(outletId);
  const [period, selectPeriod] = useState(() =>
    getPeriodAtDate(kind === 'daily-attendance' ? 'day' : 'month', workdayDate, payCycleDay),
  );

  const params = { ...toPeriodParams(period, payCycleDay), ...(outletId ? { outletId } : {}) };
  const request = { businessId, kind, params };
  const query = useVisibleQuery(useGetReportQuery, request);

  return { period, selectPeriod, request, query };
}
