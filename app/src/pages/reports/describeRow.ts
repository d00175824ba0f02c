import {
  type FigureKey,
  REPORT_TABLES,
  type ReportKind,
  type ReportRow,
} from '@dinbahi/domain/reports';
import type { TFunction } from 'i18next';

import type { StatusChipProps } from '../../components';
import { joinParts } from '../../i18n';
import type { Tone } from '../../theme';
import { DAY_CLASS_APPEARANCE } from '../attendance/describeDay';
import { formatFigure } from './formatCells';

interface RowDescription {
  details: string[];
  value?: string;
  chip?: StatusChipProps;
}

export function getStatusTone(status: NonNullable<ReportRow['status']>): Tone {
  switch (status) {
    case 'checked_in':
    case 'final':
      return 'success';
    case 'not_in_yet':
    case 'draft':
      return 'neutral';
    default:
      return DAY_CLASS_APPEARANCE[status].tone;
  }
}

/** Picks the few cells that fit in a list row. The person's sheet shows all of them. */
export function describeRow(t: TFunction, kind: ReportKind, row: ReportRow): RowDescription {
  const { status, inTime, outTime } = row;
  const value = formatFigure(t, kind, row, REPORT_TABLES[kind].highlights[0]);
  const chip = status && { label: t(`reports.terms.${status}`), tone: getStatusTone(status) };

  const formatDayCount = (count = 0): string => t('common.dayCount', { count });
  const describeFigures = (...keys: FigureKey[]): string[] =>
    keys
      .filter((key) => row[key])
      .map((key) => `${t(`reports.columns.${key}`)} ${formatFigure(t, kind, row, key)}`);

  switch (kind) {
    case 'daily-attendance': {
      const times = joinParts([inTime, outTime], '–');
      const note = row.note ? t(`reports.terms.${row.note}`) : '';
      return { chip, details: [times, note, ...describeFigures('lateMin', 'overtimeMin')] };
    }
    case 'muster-roll':
      return { value, details: describeFigures('absentCount', 'leaveCount') };
    case 'late-arrivals':
      return { value, details: [formatFigure(t, kind, row, 'lateCount')] };
    case 'overtime':
      return { value, details: [formatDayCount(row.overtimeDayCount)] };
    case 'movement': {
      const stops = t('reports.stopCount', { count: row.stopCount ?? 0 });
      return { value, details: [formatDayCount(row.trackedDayCount), stops] };
    }
    case 'wage-register':
      return { value, details: [formatDayCount(row.grossDays), chip?.label ?? ''] };
  }
}
