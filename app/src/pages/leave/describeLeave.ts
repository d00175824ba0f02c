import {
  getYear,
  type LeaveName,
  type LeaveRequest,
  type LeaveStatus,
} from '@dinbahi/domain/leave';
import type { DateRange, LocalDate } from '@dinbahi/domain/time';
import type { TFunction } from 'i18next';

import { formatDateRange } from '../../i18n';
import type { IconName, Tone } from '../../theme';

/** The fields that a stored request and a queued one share. */
export type LeaveSummary = Pick<
  LeaveRequest,
  'leaveName' | 'paid' | 'from' | 'to' | 'dayCount' | 'reason'
>;

export const LEAVE_ICONS: Record<LeaveName, IconName> = {
  privilege: 'calendar',
  sick: 'sick',
  casual: 'sun',
};

export const LEAVE_STATUS_TONES: Record<LeaveStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  cancelled: 'neutral',
};

export function formatLeaveDays(t: TFunction, dayCount: number): string {
  return dayCount === 0.5 ? t('leave.halfDay') : t('common.dayCount', { count: dayCount });
}

/** Formats as `Casual · 2 days` or `Sick, unpaid · Half day`. */
export function formatLeaveTitle(t: TFunction, leave: LeaveSummary): string {
  const name = t(`leave.names.${leave.leaveName}`);
  const type = leave.paid ? name : t('leave.unpaidName', { name });

  return `${type} · ${formatLeaveDays(t, leave.dayCount)}`;
}

/** Like `formatDateRange`, but it also names the year of a range that lies within another year. */
export function formatLeaveDates(t: TFunction, range: DateRange, today: LocalDate): string {
  const year = getYear(range.to);
  const isInOtherYear = getYear(range.from) === year && year !== getYear(today);

  return isInOtherYear ? `${formatDateRange(t, range)} ${year}` : formatDateRange(t, range);
}
