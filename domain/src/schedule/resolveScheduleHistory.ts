import type { OutletAssignment } from '../staff';
import {
  type DateRange,
  type EffectiveDated,
  findEffectiveEntry,
  getEffectiveEntry,
  isDateInRange,
  type LocalDate,
} from '../time';
import type { DatedSchedule, Schedule } from './schedule';

/** A null `schedule` returns the person to the outlet's schedule. */
export interface OwnSchedule extends EffectiveDated {
  schedule: Schedule | null;
}

interface ScheduledAssignment extends OutletAssignment {
  outletSchedules: readonly DatedSchedule[];
}

/** Every list is sorted by `effectiveFrom`. */
export interface ScheduleSources {
  assignments: readonly ScheduledAssignment[];
  ownSchedules: readonly OwnSchedule[];
}

/** Returns the schedules that apply to one person over `range`, starting at `range.from`. */
export function resolveScheduleHistory(
  sources: ScheduleSources,
  range: DateRange,
): DatedSchedule[] {
  const outletSchedules = sources.assignments.flatMap((assignment) => assignment.outletSchedules);
  const changeDates = [...sources.assignments, ...sources.ownSchedules, ...outletSchedules]
    .map(({ effectiveFrom }) => effectiveFrom)
    .filter((date) => isDateInRange(date, range));

  return [...new Set([range.from, ...changeDates])]
    .sort()
    .map((date) => ({ effectiveFrom: date, schedule: resolveSchedule(sources, date) }));
}

function resolveSchedule(sources: ScheduleSources, date: LocalDate): Schedule {
  const ownSchedule = findEffectiveEntry(sources.ownSchedules, date)?.schedule;
  if (ownSchedule) {
    return ownSchedule;
  }

  const { outletSchedules } = getEffectiveEntry(sources.assignments, date);

  return getEffectiveEntry(outletSchedules, date).schedule;
}
