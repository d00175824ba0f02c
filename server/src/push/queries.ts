import type { AppNotification, NotificationData } from '@dinbahi/domain/notifications';
import { DAY_MS } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Actor } from '../features/access/actor';

const MAX_UNDELIVERED_AGE_MS = 7 * DAY_MS;
const MAX_UNDELIVERED_COUNT = 20;

export interface Push {
  userId: string;
  title: string;
  body: string;
  data: NotificationData;
}

type NotificationRow = Omit<AppNotification, 'createdAt'> & { createdAt: Date };

function toNotification(row: NotificationRow): AppNotification {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function insertNotifications(
  db: Database,
  pushes: Push[],
  now: Date,
): Promise<AppNotification[]> {
  const { rows } = await sql<NotificationRow>`
    insert into notifications (user_id, staff_id, title, body, data, created_at)
    select "userId", (data ->> 'staffId')::uuid, title, body, data, ${now}::timestamptz
    from jsonb_to_recordset(${JSON.stringify(pushes)}::jsonb)
      as push ("userId" uuid, title text, body text, data jsonb)
    returning id, title, body, data, created_at
  `.execute(db);

  return rows.map(toNotification);
}

/** Returns the latest notifications of the actor's staff records that no phone has acknowledged. */
export async function listUndeliveredNotifications(
  db: Database,
  actor: Actor,
  now: Date,
): Promise<AppNotification[]> {
  const staffIds = actor.memberships.map(({ staffId }) => staffId);
  const rows = await db
    .selectFrom('notifications')
    .select(['id', 'title', 'body', 'data', 'createdAt'])
    .where('userId', '=', actor.userId)
    .where('staffId', '=', sql<string>`any(${staffIds})`)
    .where('createdAt', '>', new Date(now.getTime() - MAX_UNDELIVERED_AGE_MS))
    .where('deliveredAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(MAX_UNDELIVERED_COUNT)
    .execute();

  return rows.reverse().map(toNotification);
}
