import type { NotificationEvent, NotificationText } from '@dinbahi/domain/notifications';

/** Returns the English text that a PushGateway takes. The app builds its own text from the event. */
export function describeNotification(event: NotificationEvent): NotificationText {
  switch (event.type) {
    case 'sign_in_requested':
      return { title: 'Sign-in request', body: `${event.staffName} needs a sign-in code.` };
    case 'checkpoint_moved':
      return {
        title: 'QR code moved',
        body: `${event.staffName} moved ${event.checkpointName} by ${event.distanceM} m.`,
      };
    case 'leave_requested':
      return { title: 'Leave request', body: `${event.staffName}: ${event.from} to ${event.to}` };
    case 'leave_decided':
      return { title: `Leave ${event.status}`, body: `${event.from} to ${event.to}` };
    case 'correction_requested':
      return { title: 'Correction request', body: `${event.staffName}: ${event.date}` };
    case 'correction_decided':
      return { title: `Correction ${event.status}`, body: `Your attendance on ${event.date}` };
    case 'payslip_sent':
      return { title: 'New payslip', body: `Your payslip for ${event.month} is ready.` };
    case 'broadcast_sent':
      return { title: event.senderName, body: event.preview };
    case 'selfie_requested':
      return { title: 'Selfie request', body: 'Send a selfie from where you are now.' };
    case 'selfie_submitted':
      return { title: 'Selfie received', body: `${event.staffName} sent a selfie.` };
  }
}
