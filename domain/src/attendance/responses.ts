import type { WorkCalendar } from '../schedule';
import type { LocalDate, TimeOfDay } from '../time';
import type { CorrectedClass, DayClass, DayFlag, DayLeave } from './attendanceDay';
import type { PunchRejectionReason } from './errorCodes';
import type { Geofence } from './geofence';
import type { PunchKind } from './punchKinds';
import type { TodayGroup, TodayStatus } from './todayStatus';

export type PunchView = { id: string; at: string; checkpointName: string | null } & (
  { status: 'valid'; kind: PunchKind } | { status: 'rejected'; reason: PunchRejectionReason }
);

export interface CorrectionNote {
  /** Null if the correction sets the in and out times. */
  class: CorrectedClass | null;
  reason: string;
  correctedByName: string;
  correctedAt: string;
}

export interface CalendarDay {
  staffId: string;
  date: LocalDate;
  class: DayClass | null;
  firstIn: string | null;
  lastOut: string | null;
  isCheckedIn: boolean;
  workedMin: number;
  overtimeMin: number;
  late: boolean;
  lateMin: number;
  shiftStart: TimeOfDay;
  shiftEnd: TimeOfDay;
  shiftMin: number;
  isDayOff: boolean;
  leave: DayLeave | null;
  flags: readonly DayFlag[];
  correction: CorrectionNote | null;
  punches: PunchView[];
}

/** Response of `GET /staff/:staffId/attendance`: the employed workdays that have started. */
export interface AttendanceCalendar {
  days: CalendarDay[];
}

export interface TodayEntry {
  staffId: string;
  name: string;
  /** The person's running workday. During a night shift it is the previous calendar date. */
  date: LocalDate;
  status: TodayStatus;
  class: DayClass | null;
  late: boolean;
  firstIn: string | null;
  lastOut: string | null;
  /** Where the person first checked in. */
  checkpointName: string | null;
}

export type TodayCounts = Record<TodayGroup, number>;

/** Response of `GET /outlets/:outletId/today`. */
export interface OutletToday {
  date: LocalDate;
  counts: TodayCounts;
  /** The latest check-in first, then those with no check-in by name. */
  entries: TodayEntry[];
}

export interface CachedCheckpoint {
  id: string;
  name: string;
  outletName: string;
  /** SHA-256 of the secret, in lower-case hexadecimal. */
  secretHash: string;
  geofence: Geofence;
  relocateUntil: string | null;
}

/** Response of `GET /staff/:staffId/scan-context`: what a phone needs to confirm a scan offline. */
export interface ScanContext {
  calendar: WorkCalendar;
  /** The business's active checkpoints. */
  checkpoints: CachedCheckpoint[];
  /** The running workday, or null if the person is not employed on it. */
  today: CalendarDay | null;
  /** The punches of the running workday and of those on both sides of it, oldest first. */
  punches: PunchView[];
}
