import type { PageQuery } from '@dinbahi/domain/api';
import type { InboxItem, InboxPage } from '@dinbahi/domain/inbox';
import type { Month } from '@dinbahi/domain/time';
import { type AliasedRawBuilder, sql } from 'kysely';

import { createNotFoundError } from '../../http/ApiError';
import { fetchPage } from '../../http/fetchPage';
import type { AccessContext } from '../access';

/** The columns after `isRead` are null for a `kind` that does not use them. */
interface InboxRow {
  kind: InboxItem['kind'];
  id: string;
  sentAt: Date;
  isRead: boolean;
  senderName: string;
  body: string;
  month: Month;
  netPaise: number;
  expiresAt: Date;
}

function selectInboxRows(staffId: string, now: Date): AliasedRawBuilder<InboxRow, 'inbox'> {
  return sql<InboxRow>`(
    select
      'broadcast' as kind, broadcasts.id, sent_at, read_at is not null as is_read,
      sender.name as sender_name, body,
      null as month, null::bigint as net_paise, null::timestamptz as expires_at
    from broadcast_recipients
    join broadcasts on broadcasts.id = broadcast_id
    join staff as sender on sender.id = sender_staff_id
    where staff_id = ${staffId}

    union all

    select 'payslip', id, sent_at, read_at is not null, null, null, month, net_paise, null
    from payslips
    where staff_id = ${staffId} and sent_at is not null

    union all

    select
      'selfie_request', selfie_requests.id, requested_at, false,
      sender.name, null, null, null, expires_at
    from selfie_requests
    join staff as sender on sender.id = requested_by
    where staff_id = ${staffId} and received_at is null and expires_at > ${now}
  )`.as('inbox');
}

function toInboxItem(row: InboxRow): InboxItem {
  const { kind, senderName } = row;
  const entry = { id: row.id, sentAt: row.sentAt.toISOString(), isRead: row.isRead };

  switch (kind) {
    case 'broadcast':
      return { ...entry, kind, senderName, body: row.body };
    case 'payslip':
      return { ...entry, kind, month: row.month, netPaise: row.netPaise };
    case 'selfie_request':
      return { ...entry, kind, senderName, expiresAt: row.expiresAt.toISOString() };
  }
}

export async function loadInbox(
  { db, clock }: AccessContext,
  staffId: string,
  page: PageQuery,
): Promise<InboxPage> {
  const inbox = db.selectFrom(selectInboxRows(staffId, clock.now()));

  const { rows, nextCursor } = await fetchPage(
    inbox.selectAll(),
    { columns: ['sentAt', 'id'], direction: 'desc' },
    page,
  );
  const { unreadCount } = await inbox
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();

  return { items: rows.map(toInboxItem), unreadCount, nextCursor };
}

/** Throws a 404 unless the broadcast was sent to `staffId`. */
export async function loadInboxBroadcast(
  { db, clock }: AccessContext,
  staffId: string,
  broadcastId: string,
): Promise<InboxItem> {
  const row = await db
    .selectFrom(selectInboxRows(staffId, clock.now()))
    .selectAll()
    .where('kind', '=', 'broadcast')
    .where('id', '=', broadcastId)
    .executeTakeFirstOrThrow(() => createNotFoundError('broadcastId', broadcastId));

  return toInboxItem(row);
}
