import {
  MAX_NOTIFICATION_BATCH_SIZE,
  type AppNotification,
  type NotificationData,
} from '@dinbahi/domain/notifications';
import { DAY_MS } from '@dinbahi/domain/time';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Database } from '../db/database';
import { matchIds } from '../db/expressions';
import type { Actor } from '../features/access/actor';

export const MAX_UNDELIVERED_AGE_MS = 7 * DAY_MS;

export interface Push {
  userId: string;
  title: string;
  body: string;
  data: NotificationData;
}

type StoredNotification = Omit<AppNotification, 'createdAt' | 'serverTime'> & { createdAt: Date };

function toNotification(row: StoredNotification, now: Date): AppNotification {
  return { ...row, createdAt: row.createdAt.toISOString(), serverTime: now.toISOString() };
}

export async function insertNotifications(
  db: Database,
  pushes: Push[],
  now: Date,
): Promise<AppNotification[]> {
  const { rows } = await sql<StoredNotification>`
    insert into notifications (user_id, staff_id, title, body, data, created_at)
    select "userId", (data ->> 'staffId')::uuid, title, body, data, ${now}::timestamptz
    from jsonb_to_recordset(${JSON.stringify(pushes)}::jsonb)
      as push ("userId" uuid, title text, body text, data jsonb)
    returning id, title, body, data, created_at
  `.execute(db);

  return rows.map((row) => toNotification(row, now));
}

function matchRecipient({ userId, memberships }: Actor): RawBuilder<SqlBool> {
  const staffIds = memberships.map(({ staffId }) => staffId);

  return sql`user_id = ${userId} and ${matchIds('staffId', staffIds)}`;
}

/**
 * Returns those of the actor's latest notifications that no phone has acknowledged, oldest first.
 * The limit counts acknowledged ones too, so that a backlog does not arrive batch after batch.
 */
export async function listUndeliveredNotifications(
  db: Database,
  actor: Actor,
  now: Date,
): Promise<AppNotification[]> {
  const latestNotifications = db
    .selectFrom('notifications')
    .selectAll()
    .where(matchRecipient(actor))
    .where('createdAt', '>', new Date(now.getTime() - MAX_UNDELIVERED_AGE_MS))
    .orderBy('createdAt', 'desc')
    .limit(MAX_NOTIFICATION_BATCH_SIZE);

  const rows = await db
    .selectFrom(latestNotifications.as('latest'))
    .select(['id', 'title', 'body', 'data', 'createdAt'])
    .where('deliveredAt', 'is', null)
    .orderBy('createdAt')
    .execute();

  return rows.map((row) => toNotification(row, now));
}

/** Returns the data of the actor's notifications among `ids` that were undelivered until `now`. */
export async function markNotificationsDelivered(
  db: Database,
  actor: Actor,
  ids: string[],
  now: Date,
): Promise<NotificationData[]> {
  const rows = await db
    .updateTable('notifications')
    .set({ deliveredAt: now })
    .where(matchIds('id', ids))
    .where(matchRecipient(actor))
    .where('deliveredAt', 'is', null)
    .returning('data')
    .execute();

  return rows.map(({ data }) => data);
}
