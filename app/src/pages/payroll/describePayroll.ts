import { formatRupees } from '@dinbahi/domain/money';
import type {
  Adjustment,
  PayrollRunHeader,
  PayrollRunSummary,
  PayslipDay,
  PayslipSummary,
} from '@dinbahi/domain/payroll';
import type { PayType } from '@dinbahi/domain/staff';
import type { TFunction } from 'i18next';

import { formatDateRange, formatDuration, formatMonth, joinParts } from '../../i18n';
import { formatPayRate } from '../staff/formatPayRate';

/** Formats as `1–30 September · Draft`. */
export function describeRun(t: TFunction, { period, status }: PayrollRunHeader): string {
  return joinParts([formatDateRange(t, period), t(`payroll.statuses.${status}`)]);
}

/** Formats as `To pay · 24 staff`. */
export function describeRunTotal(t: TFunction, run: PayrollRunSummary): string {
  const isPartial = run.hasRemainingDays && !run.includeRemainingDays;
  const draftLabel = t(isPartial ? 'payroll.toPaySoFar' : 'payroll.toPay');

  return joinParts([
    run.status === 'final' ? t('payroll.totalPay') : draftLabel,
    t('common.staffCount', { count: run.payslips.length }),
  ]);
}

/** Formats as `₹30,000 a month` or `₹400 a day · 26 days`. */
export function describePayBasis(t: TFunction, payslip: PayslipSummary): string {
  const { rate } = payslip;
  if (!rate) {
    return t('payroll.notEmployed');
  }

  return joinParts([
    formatPayRate(t, rate),
    rate.payType !== 'monthly' && formatPaidTime(t, rate.payType, payslip),
  ]);
}

export function formatPaidTime(
  t: TFunction,
  payType: PayType,
  { grossDays, workedMin }: { grossDays: number; workedMin: number },
): string {
  return payType === 'hourly'
    ? formatDuration(t, workedMin)
    : t('common.dayCount', { count: grossDays });
}

export function describeAdjustment(t: TFunction, adjustment: Adjustment): string {
  return 'label' in adjustment
    ? adjustment.label
    : t(`payroll.lines.${adjustment.kind}`, { month: formatMonth(t, adjustment.sourceMonth) });
}

/** Names everything that the day's amount depends on. */
export function describePayDay(t: TFunction, day: PayslipDay): string {
  const { leave, workedMin, overtimeMin, otPayPaise } = day;
  const leaveName = leave && t(leave.paid ? 'attendance.paidLeave' : 'attendance.unpaidLeave');
  const overtime = { duration: formatDuration(t, overtimeMin), amount: formatRupees(otPayPaise) };

  return joinParts([
    day.class !== null && day.class !== 'leave' && t(`attendance.classes.${day.class}`),
    workedMin > 0 && formatDuration(t, workedMin),
    workedMin > 0 && day.isDayOff && t('payroll.days.workedDayOff'),
    leave?.halfDay ? t('payroll.days.halfDayLeave', { leave: leaveName }) : leaveName,
    otPayPaise > 0 && t('payroll.days.overtime', overtime),
    day.isAssumed && t('payroll.days.assumed'),
  ]);
}

export function formatSignedRupees(amountPaise: number): string {
  return `${amountPaise > 0 ? '+' : ''}${formatRupees(amountPaise)}`;
}
