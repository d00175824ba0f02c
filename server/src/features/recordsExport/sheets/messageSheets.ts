import { sql } from 'kysely';

import { defineQuerySheet, defineStaffSheet, type Sheet } from '../defineSheet';

/** The recipients' sheet has a row per person and message, so it repeats only the start of the text. */
const EXCERPT_LENGTH = 40;

export const MESSAGE_SHEETS: Sheet[] = [
  defineQuerySheet({
    name: 'messages',
    tables: ['broadcasts'],
    selectRows: ({ db, businessId }) =>
      db
        .selectFrom('broadcasts')
        .innerJoin('staff', 'staff.id', 'senderStaffId')
        .leftJoin('outlets', 'outlets.id', 'outletId')
        .selectAll('broadcasts')
        .select(['staff.name as senderName', 'outlets.name as outletName'])
        .where('broadcasts.businessId', '=', businessId)
        .orderBy('sentAt'),
    columns: {
      Sent: (row) => row.sentAt,
      From: (row) => row.senderName,
      To: (row) => row.outletName ?? 'All outlets',
      Message: (row) => row.body,
      Recipients: (row) => row.recipientCount,
      'Read by': (row) => row.readCount,
    },
  }),
  defineStaffSheet({
    name: 'message-recipients',
    tables: ['broadcastRecipients'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('broadcastRecipients', 'staffId', 'staff.id')
        .innerJoin('broadcasts', 'broadcasts.id', 'broadcastId')
        .select(['sentAt', 'readAt', sql<string>`left(body, ${EXCERPT_LENGTH})`.as('excerpt')])
        .orderBy('sentAt'),
    columns: {
      Sent: (row) => row.sentAt,
      'Message starts with': (row) => row.excerpt,
      Read: (row) => row.readAt,
    },
  }),
];
