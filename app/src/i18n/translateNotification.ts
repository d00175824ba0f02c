import type { NotificationEvent, NotificationText } from '@dinbahi/domain/notifications';
import type { TFunction } from 'i18next';

import { formatDate, formatDateRange, formatMonth } from './formatDates';
import { formatDistance } from './formatDistance';

export function translateNotification(
  t: TFunction,
  event: NotificationEvent,
  nowMs: number,
): NotificationText {
  switch (event.type) {
    case 'sign_in_requested':
      return {
        title: t('notifications.signInRequested.title'),
        body: t('notifications.signInRequested.body', { name: event.staffName }),
      };
    case 'checkpoint_moved':
      return {
        title: t('notifications.checkpointMoved.title'),
        body: t('notifications.checkpointMoved.body', {
          name: event.staffName,
          checkpoint: event.checkpointName,
          distance: formatDistance(t, event.distanceM),
        }),
      };
    case 'leave_requested':
      return {
        title: t('notifications.leaveRequested', { name: event.staffName }),
        body: formatDateRange(t, event),
      };
    case 'leave_decided':
      return {
        title: t(`notifications.leaveDecided.${event.status}`),
        body: formatDateRange(t, event),
      };
    case 'correction_requested':
      return {
        title: t('notifications.correctionRequested', { name: event.staffName }),
        body: t('notifications.attendanceOn', { date: formatDate(t, event.date) }),
      };
    case 'correction_decided':
      return {
        title: t(`notifications.correctionDecided.${event.status}`),
        body: t('notifications.attendanceOn', { date: formatDate(t, event.date) }),
      };
    case 'payslip_sent':
      return { title: t('notifications.payslipSent'), body: formatMonth(t, event.month) };
    case 'broadcast_sent':
      return { title: event.senderName, body: event.preview };
    case 'selfie_requested': {
      // A closed app can hear of a request after it has expired.
      const key = Date.parse(event.expiresAt) > nowMs ? 'selfieRequested' : 'selfieMissed';
      return { title: t(`notifications.${key}.title`), body: t(`notifications.${key}.body`) };
    }
    case 'selfie_submitted':
      return {
        title: t('notifications.selfieSubmitted.title', { name: event.staffName }),
        body: t('notifications.selfieSubmitted.body'),
      };
  }
}
