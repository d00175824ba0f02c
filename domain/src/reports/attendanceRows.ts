import type { AttendanceDay, DayClass } from '../attendance';
import { sumBy } from '../collections';
import { formatTimeOfDay } from '../time';
import type { DayCell, DayMark, ReportRow } from './report';

/** A row without the fields that identify its person. */
export type RowCells = Omit<ReportRow, 'staffId' | 'name' | 'outletName'>;

/** One entry for each date of the report. It is undefined where the person was not employed. */
export type RangeDays = readonly (AttendanceDay | undefined)[];

export function isPresentMark(cell: DayCell): boolean {
  return cell === 'full' || cell === 'half' || cell === 'part' || cell === 'checked_in';
}

// Each function below returns null for a person whom its report leaves out.

export function buildDailyCells([day]: RangeDays, timeZone: string): RowCells | null {
  if (!day) {
    return null;
  }

  const isCheckedIn = day.openInMs !== null;
  const mark = isCheckedIn ? 'checked_in' : day.class;

  return {
    status: mark ?? 'not_in_yet',
    inTime: day.firstInMs === null ? null : formatTimeOfDay(day.firstInMs, timeZone),
    outTime:
      day.lastOutMs === null || isCheckedIn ? null : formatTimeOfDay(day.lastOutMs, timeZone),
    note: getDayNote(day),
    workedMin: day.workedMin,
    lateMin: day.lateMin,
    overtimeMin: day.overtimeMin,
    presentCount: Number(isPresentMark(mark)),
    absentCount: Number(mark === 'absent'),
    lateCount: Number(day.lateMin > 0),
    leaveCount: Number(mark === 'leave'),
  };
}

export function buildMusterCells(days: RangeDays): RowCells | null {
  if (!days.some(Boolean)) {
    return null;
  }

  const marks = days.map((day) => (day ? getMusterMark(day) : null));
  const countClass = (dayClass: DayClass): number =>
    marks.filter((mark) => mark === dayClass).length;

  return {
    days: marks,
    presentCount: marks.filter(isPresentMark).length,
    fullCount: countClass('full'),
    halfCount: countClass('half'),
    partCount: countClass('part'),
    absentCount: countClass('absent'),
    leaveCount: countClass('leave'),
    offCount: countClass('off'),
    workedMin: sumBy(days, (day) => day?.workedMin ?? 0),
    overtimeMin: sumBy(days, (day) => day?.overtimeMin ?? 0),
  };
}

export function buildLateCells(days: RangeDays): RowCells | null {
  const { cells, dayCount, totalMin } = summariseMinutes(days, 'lateMin');

  return dayCount > 0 ? { days: cells, lateCount: dayCount, lateMin: totalMin } : null;
}

export function buildOvertimeCells(days: RangeDays): RowCells | null {
  const { cells, dayCount, totalMin } = summariseMinutes(days, 'overtimeMin');

  return dayCount > 0 ? { days: cells, overtimeDayCount: dayCount, overtimeMin: totalMin } : null;
}

function getDayNote(day: AttendanceDay): RowCells['note'] {
  if (day.isCorrected) {
    return 'corrected';
  }

  return day.flags.includes('missing_check_out') ? 'missing_check_out' : null;
}

/** The class takes precedence over an open check-in, because payroll counts the class. */
function getMusterMark(day: AttendanceDay): DayMark | null {
  return day.class ?? (day.openInMs === null ? null : 'checked_in');
}

function summariseMinutes(
  days: RangeDays,
  key: 'lateMin' | 'overtimeMin',
): { cells: DayCell[]; dayCount: number; totalMin: number } {
  const cells = days.map((day) => (day && day[key] > 0 ? day[key] : null));

  return {
    cells,
    dayCount: cells.filter((cell) => cell !== null).length,
    totalMin: sumBy(cells, (cell) => cell ?? 0),
  };
}
