import type { DayClass } from '../attendance';
import type { PayrollRunHeader } from '../payroll';
import type { PayType } from '../staff';
import { toSafeFileName } from '../text';
import type { DateRange, LocalDate, TimeOfDay } from '../time';

export const REPORT_KINDS = [
  'daily-attendance',
  'muster-roll',
  'late-arrivals',
  'overtime',
  'movement',
  'wage-register',
] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];
export type ReportFileFormat = 'csv' | 'pdf';

/** `checked_in` is a running workday on which the person is at work. */
export type DayMark = DayClass | 'checked_in';

/** Null where there is nothing to report, such as a day in the future or an arrival on time. */
export type DayCell = DayMark | number | null;

/** The numbers that add up over a report's rows. */
export type FigureKey =
  | 'presentCount'
  | 'absentCount'
  | 'lateCount'
  | 'leaveCount'
  | 'fullCount'
  | 'halfCount'
  | 'partCount'
  | 'offCount'
  | 'workedMin'
  | 'lateMin'
  | 'overtimeMin'
  | 'overtimeDayCount'
  | 'trackedDayCount'
  | 'stopCount'
  | 'gapMin'
  | 'distanceM'
  | 'grossDays'
  | 'grossPaise'
  | 'otPayPaise'
  | 'unpaidLeaveDeductionPaise'
  | 'advanceDeductionPaise'
  | 'adjustmentsPaise'
  | 'netPaise';

export type Figures = Partial<Record<FigureKey, number>>;

/** One person. A row has the fields that its report's entry in `REPORT_TABLES` names. */
export interface ReportRow extends Figures {
  staffId: string;
  name: string;
  outletName: string;
  /** One cell for each date of the report's range. */
  days?: DayCell[];
  status?: DayMark | 'not_in_yet' | PayrollRunHeader['status'];
  inTime?: TimeOfDay | null;
  outTime?: TimeOfDay | null;
  note?: 'corrected' | 'missing_check_out' | null;
  payType?: PayType | null;
  ratePaise?: number | null;
}

/** Response of `GET /businesses/:businessId/reports/:kind`. */
export interface Report {
  kind: ReportKind;
  businessName: string;
  /** Null for all outlets. */
  outletName: string | null;
  range: DateRange;
  /** When the report was computed, in the business's time zone. */
  asOf: { date: LocalDate; time: TimeOfDay };
  rows: ReportRow[];
  totals: Figures;
  /** For each date, the sum of the rows' `days`. In a muster roll, the number of people present. */
  dayTotals: number[];
}

export function getReportFileName(
  { kind, range, outletName, businessName }: Report,
  format: ReportFileFormat,
): string {
  const dates = range.from === range.to ? range.from : `${range.from}_${range.to}`;

  return toSafeFileName(`${kind} ${dates} ${outletName ?? businessName}.${format}`);
}
