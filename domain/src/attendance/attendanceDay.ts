import type { LocalDate } from '../time';
import type { PunchFlag } from './validatePunch';

export const DAY_CLASSES = ['full', 'half', 'part', 'absent', 'leave', 'off'] as const;

/** A part day is corrected with times, and leave is recorded as a leave request. */
export const CORRECTED_CLASSES = ['full', 'half', 'absent', 'off'] as const;

export type DayClass = (typeof DAY_CLASSES)[number];
export type CorrectedClass = (typeof CORRECTED_CLASSES)[number];
export type DayFlag = PunchFlag | 'missing_check_out' | 'worked_on_leave';
export type WorkdayPhase = 'future' | 'running' | 'ended';

interface CorrectedSpan {
  inMs: number;
  outMs: number;
  /** Counts like the time between a scanned out and the next in. */
  breakMin: number;
}

export type DayCorrection = { class: CorrectedClass } | CorrectedSpan;

export interface DayLeave {
  paid: boolean;
  halfDay: boolean;
}

export interface AttendanceDay {
  date: LocalDate;
  phase: WorkdayPhase;
  /** Null in the future, and on a running workday that is neither worked nor missed yet. */
  class: DayClass | null;
  firstInMs: number | null;
  lastOutMs: number | null;
  /** Set only while the person is checked in. */
  openInMs: number | null;
  workedMin: number;
  /** The scheduled length less the break that was taken. */
  shiftMin: number;
  overtimeMin: number;
  /** Minutes after the shift's start, or 0 for an arrival within the grace period. */
  lateMin: number;
  /** True on a weekly off or a holiday, also if it was worked. */
  isDayOff: boolean;
  /** Approved leave. Always null on a day off. */
  leave: DayLeave | null;
  isCorrected: boolean;
  flags: readonly DayFlag[];
}
