import type { PayslipDelivery, RunProgress } from '@dinbahi/domain/payslips';
import type { TFunction } from 'i18next';

import type { Tone } from '../../../theme';

/** Formats as `In Inbox · E-mailed`. */
export function describeDelivery(t: TFunction, delivery: PayslipDelivery): string {
  if (delivery.sentAt === null) {
    return t('payslips.delivery.unsent');
  }

  const unreadStatus = delivery.hasApp ? 'unread' : 'noApp';
  const inboxStatus = delivery.isRead ? 'read' : unreadStatus;
  const emailStatus = delivery.emailStatus ?? (delivery.email ? 'notQueued' : 'noAddress');

  return [
    t(`payslips.delivery.inbox.${inboxStatus}`),
    t(`payslips.delivery.email.${emailStatus}`),
  ].join(' · ');
}

export function describeRunDelivery(
  t: TFunction,
  progress: RunProgress,
): { detail: string; tone: Tone } {
  const { unsentCount, queuedEmailCount, failedEmailCount, unreachableCount, readCount } = progress;

  if (unsentCount > 0) {
    return { detail: t('payslips.delivery.unsent'), tone: 'warning' };
  }
  if (queuedEmailCount > 0) {
    return { detail: t('payslips.delivery.emailing', { count: queuedEmailCount }), tone: 'info' };
  }
  if (failedEmailCount + unreachableCount > 0) {
    return { detail: t('payslips.delivery.problems'), tone: 'error' };
  }
  return { detail: t('payslips.delivery.complete', { count: readCount }), tone: 'success' };
}
