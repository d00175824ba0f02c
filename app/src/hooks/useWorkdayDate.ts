import { getWorkdayDate } from '@dinbahi/domain/schedule';
import { addDays, toLocalDate, type LocalDate } from '@dinbahi/domain/time';

import { useMembership } from './useMembership';
import { useNow } from './useNow';
import { useSelectedOutlet } from './useSelectedOutlet';

/**
 * Returns yesterday while the outlet's workday runs past midnight, and today otherwise.
 * With a null `outletId`, it is yesterday only if that holds for every outlet.
 */
export function useWorkdayDate(outletId: string | null): LocalDate {
  const { timeZone } = useMembership();
  const { outlets } = useSelectedOutlet();
  const nowMs = useNow();
  const today = toLocalDate(nowMs, timeZone);
  const yesterday = addDays(today, -1);

  const workdayDates = outlets
    .filter(({ id }) => outletId === null || id === outletId)
    .map((schedule) =>
      getWorkdayDate({ timeZone, schedules: [{ effectiveFrom: yesterday, schedule }] }, nowMs),
    );
  const isYesterdayRunning =
    workdayDates.length > 0 && workdayDates.every((date) => date === yesterday);

  return isYesterdayRunning ? yesterday : today;
}
