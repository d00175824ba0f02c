import type { OutletToday } from '@dinbahi/domain/attendance';
import { type LocalDate, MINUTE_MS } from '@dinbahi/domain/time';
import { useIsFocused } from '@react-navigation/native';

import type { QueryResult } from '../../components/query';
import { useGetTodayQuery } from '../../services/attendanceApi';

/** Scans arrive as live updates. Polling covers the changes that time alone causes, such as absence. */
export function useTodayQuery(outletId: string, date: LocalDate): QueryResult<OutletToday> {
  const isFocused = useIsFocused();

  return useGetTodayQuery(
    { outletId, date },
    { pollingInterval: isFocused ? MINUTE_MS : 0, skipPollingIfUnfocused: true },
  );
}
