import {
  assignPunchKinds,
  type PunchFlag,
  type PunchKind,
  summarisePunches,
  type TimedPunch,
} from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
import { getWorkdayDate } from '@dinbahi/domain/schedule';

import type { SummaryRecord } from './dayRecordQueries';
import type { StaffCalendar } from './loadStaffCalendars';

export interface ValidPunch extends TimedPunch {
  flags: PunchFlag[];
}

export interface DerivedWorkdays {
  summaries: SummaryRecord[];
  kindByPunchId: Map<string, PunchKind>;
}

/** `punches` must hold every valid punch of each workday that it touches. */
export function deriveWorkdays(
  calendar: StaffCalendar,
  punches: readonly ValidPunch[],
): DerivedWorkdays {
  const derived: DerivedWorkdays = { summaries: [], kindByPunchId: new Map() };

  for (const [date, dayPunches] of groupBy(punches, ({ atMs }) => getWorkdayDate(calendar, atMs))) {
    const assignedPunches = assignPunchKinds(dayPunches);
    for (const { id, kind } of assignedPunches) {
      derived.kindByPunchId.set(id, kind);
    }

    derived.summaries.push({
      staffId: calendar.staffId,
      date,
      ...summarisePunches(assignedPunches),
      flags: [...new Set(assignedPunches.flatMap(({ flags }) => flags))],
    });
  }

  return derived;
}
