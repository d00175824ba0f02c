import type { FigureKey, ReportKind, ReportRow } from './report';

export type ColumnKey = Exclude<keyof ReportRow, 'staffId' | 'days'>;

/** A `term` is a code that is translated. A `mark` is a `DayMark`, shown in its short form. */
export type CellUnit = 'text' | 'term' | 'mark' | 'count' | 'minutes' | 'metres' | 'paise';

export type CellValue = string | number | null;

export const COLUMN_UNITS: Record<ColumnKey, CellUnit> = {
  name: 'text',
  outletName: 'text',
  inTime: 'text',
  outTime: 'text',
  status: 'term',
  note: 'term',
  payType: 'term',
  presentCount: 'count',
  absentCount: 'count',
  lateCount: 'count',
  leaveCount: 'count',
  fullCount: 'count',
  halfCount: 'count',
  partCount: 'count',
  offCount: 'count',
  overtimeDayCount: 'count',
  trackedDayCount: 'count',
  stopCount: 'count',
  grossDays: 'count',
  workedMin: 'minutes',
  lateMin: 'minutes',
  overtimeMin: 'minutes',
  gapMin: 'minutes',
  distanceM: 'metres',
  ratePaise: 'paise',
  grossPaise: 'paise',
  otPayPaise: 'paise',
  unpaidLeaveDeductionPaise: 'paise',
  advanceDeductionPaise: 'paise',
  adjustmentsPaise: 'paise',
  netPaise: 'paise',
};

interface ReportTable {
  /** The unit of a row's `days`, or null for a report that has no column per date. */
  dayUnit: CellUnit | null;
  /** The columns that have no total. */
  attributes: Exclude<ColumnKey, FigureKey>[];
  figures: FigureKey[];
  /** The totals that summarise the report, most important first. */
  highlights: [FigureKey, ...FigureKey[]];
}

/** The screen, the CSV, the PDF and the weekly e-mail all read these definitions. */
export const REPORT_TABLES: Record<ReportKind, ReportTable> = {
  'daily-attendance': {
    dayUnit: null,
    attributes: ['status', 'inTime', 'outTime', 'note'],
    figures: ['workedMin', 'lateMin', 'overtimeMin'],
    highlights: ['presentCount', 'absentCount', 'lateCount', 'leaveCount'],
  },
  'muster-roll': {
    dayUnit: 'mark',
    attributes: [],
    figures: [
      'fullCount',
      'halfCount',
      'partCount',
      'absentCount',
      'leaveCount',
      'offCount',
      'workedMin',
      'overtimeMin',
    ],
    highlights: ['presentCount', 'absentCount', 'leaveCount', 'workedMin'],
  },
  'late-arrivals': {
    dayUnit: 'minutes',
    attributes: [],
    figures: ['lateCount', 'lateMin'],
    highlights: ['lateMin', 'lateCount'],
  },
  overtime: {
    dayUnit: 'minutes',
    attributes: [],
    figures: ['overtimeDayCount', 'overtimeMin'],
    highlights: ['overtimeMin', 'overtimeDayCount'],
  },
  movement: {
    dayUnit: 'metres',
    attributes: [],
    figures: ['trackedDayCount', 'stopCount', 'gapMin', 'distanceM'],
    highlights: ['distanceM', 'trackedDayCount', 'stopCount', 'gapMin'],
  },
  'wage-register': {
    dayUnit: null,
    attributes: ['status', 'payType', 'ratePaise'],
    figures: [
      'grossDays',
      'workedMin',
      'overtimeMin',
      'grossPaise',
      'otPayPaise',
      'unpaidLeaveDeductionPaise',
      'advanceDeductionPaise',
      'adjustmentsPaise',
      'netPaise',
    ],
    highlights: [
      'netPaise',
      'grossPaise',
      'otPayPaise',
      'unpaidLeaveDeductionPaise',
      'advanceDeductionPaise',
      'adjustmentsPaise',
    ],
  },
};
