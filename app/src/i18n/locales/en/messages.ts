import type { BroadcastErrorCode } from '@dinbahi/domain/broadcasts';

export const messages = {
  message: 'Message',
  write: 'Write a message',
  everyone: 'Everyone',
  everyoneAt: 'Everyone at {{businessName}}',
  audience: 'To: {{audience}}',
  readCount: 'Read by {{readCount}} of {{recipientCount}}',
  empty: {
    title: 'No messages yet',
    message: 'Tell all your staff at once, and see who has read it.',
  },
  form: {
    title: 'New message',
    outlet: 'Send to',
    body: 'Your message',
    placeholder: 'For example: we open at 8 tomorrow.',
    length: '{{length}} of {{maxLength}} characters',
    sent: 'Message sent',
  },
  recipients: {
    unread: 'Not read ({{count}})',
    read: 'Read ({{count}})',
    allRead: 'Everyone has read it',
    noneRead: 'Nobody has read it yet',
    statuses: {
      active: 'Has not opened it',
      invited: 'Not on the app yet',
      inactive: 'No longer works here',
    },
    sendSms: 'Send it to {{name}} by SMS',
  },
  errors: {
    broadcast_has_no_recipients: 'There is nobody to send this to. Add staff first.',
  } satisfies Record<BroadcastErrorCode, string>,
};
