import type { AuditEvent } from '@dinbahi/domain/audit';
import type { DayChange } from '@dinbahi/domain/corrections';
import { formatRupees } from '@dinbahi/domain/money';
import type { PayTerms } from '@dinbahi/domain/staff';
import { formatPhone } from '@dinbahi/domain/text';
import type { LocalDate } from '@dinbahi/domain/time';
import type { TFunction } from 'i18next';

import { formatDateRange, formatDateWithYear, formatDistance, formatMonth } from '../../i18n';
import { formatTimes } from '../corrections/describeTimes';
import { describeOwnSchedule } from '../staff/describeOwnSchedule';
import { describePayTerms } from '../staff/forms/describePayTerms';

/** Returns the lines below an entry's sentence. */
export function listEventDetails(t: TFunction, event: AuditEvent): string[] {
  switch (event.action) {
    case 'sign_in_code_shared':
    case 'access_reset':
    case 'account_deleted':
    case 'records_exported':
      return [];
    case 'attendance_corrected': {
      const next = formatDayChange(t, event.change);
      const change = event.previousClass
        ? `${t(`attendance.classes.${event.previousClass}`)} → ${next}`
        : next;
      const reasonLines = event.reason ? [`“${event.reason}”`] : [];
      return [`${formatDateWithYear(t, event.date)} · ${change}`, ...reasonLines];
    }
    case 'correction_removed':
    case 'review_dismissed':
      return [formatDateWithYear(t, event.date)];
    case 'checkpoint_moved':
      return [`${event.checkpointName} · ${formatDistance(t, event.distanceM)}`];
    case 'document_added':
    case 'document_deleted':
      return [event.documentName];
    case 'role_changed':
      return [t('audit.newRole', { role: t(`staff.roles.${event.role}`) })];
    case 'phone_changed':
      return [`${formatOptionalPhone(t, event.previous)} → ${formatOptionalPhone(t, event.next)}`];
    case 'email_changed':
      return [`${event.previous ?? t('audit.noEmail')} → ${event.next ?? t('audit.noEmail')}`];
    case 'schedule_changed':
      return [describeOwnSchedule(t, event.schedule), formatStartDate(t, event.effectiveFrom)];
    case 'join_date_changed':
      return [`${formatDateWithYear(t, event.previous)} → ${formatDateWithYear(t, event.next)}`];
    case 'staff_imported':
      return [`${t('audit.staffCount', { count: event.staffCount })} · ${event.fileName}`];
    case 'staff_transferred':
      return [`${event.outletName} · ${formatStartDate(t, event.effectiveFrom)}`];
    case 'staff_deactivated':
      return [t('audit.lastDay', { date: formatDateWithYear(t, event.endDate) })];
    case 'staff_reactivated':
      return [formatStartDate(t, event.rejoinDate)];
    case 'leave_decided':
      return [`${t(`leave.statuses.${event.status}`)} · ${formatDateRange(t, event)}`];
    case 'leave_quota_changed': {
      const days = t('common.dayCount', { count: event.yearlyQuota });
      return [`${t(`leave.names.${event.leaveName}`)} · ${days}`];
    }
    case 'pay_changed':
      return [
        `${formatPayTerms(t, event.previous)} → ${formatPayTerms(t, event.next)}`,
        formatStartDate(t, event.effectiveFrom),
      ];
    case 'advance_recorded':
    case 'advance_repaid':
    case 'advance_voided':
    case 'repayment_removed':
      return [formatRupees(event.amountPaise)];
    case 'advance_recovery_changed': {
      const { amountPaise } = event;
      const amount = amountPaise === null ? t('audit.usualRecovery') : formatRupees(amountPaise);
      return [`${amount} · ${formatMonth(t, event.month)}`];
    }
    case 'adjustment_added':
    case 'adjustment_removed': {
      const month = formatMonth(t, event.month);
      return [
        `${event.label} · ${formatRupees(event.amountPaise)}`,
        event.isRecurring ? t('audit.everyMonthFrom', { month }) : month,
      ];
    }
    case 'payslip_marked_paid': {
      const method = t(`payslips.payment.methods.${event.method}`);
      return [`${formatRupees(event.amountPaise)} · ${formatMonth(t, event.month)} · ${method}`];
    }
    case 'payslip_marked_unpaid':
    case 'period_difference_dismissed':
      return [`${formatRupees(event.amountPaise)} · ${formatMonth(t, event.month)}`];
    case 'period_difference_restored':
      return [formatMonth(t, event.month)];
    case 'payroll_finalised':
      return [
        `${event.outletName} · ${formatMonth(t, event.month)} · ${formatRupees(event.totalNetPaise)}`,
      ];
  }
}

function formatDayChange(t: TFunction, change: DayChange): string {
  return 'class' in change ? t(`attendance.classes.${change.class}`) : formatTimes(t, change);
}

function formatOptionalPhone(t: TFunction, phone: string | null): string {
  return phone ? formatPhone(phone) : t('audit.noPhone');
}

function formatStartDate(t: TFunction, date: LocalDate): string {
  return t('staff.fromDate', { date: formatDateWithYear(t, date) });
}

function formatPayTerms(t: TFunction, terms: PayTerms): string {
  return describePayTerms(t, terms).replace('\n', ', ');
}
