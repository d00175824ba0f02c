import type { Insertable } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { ApiError } from '../../http/ApiError';

export const STAFF_AUTH_ID_PREFIX = 'staff:';

/** Returns the `authId` of the user that a shared code creates for a record. */
export function getStaffAuthId(staffId: string): string {
  return `${STAFF_AUTH_ID_PREFIX}${staffId}`;
}

function createDeactivatedError(): ApiError {
  return new ApiError(403, 'staff_deactivated', 'Every staff record of this user is deactivated');
}

async function findOrCreateUser(db: Database, user: Insertable<Tables['users']>): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values(user)
    // The update changes nothing; it makes the statement return the existing row.
    .onConflict((conflict) => conflict.column('authId').doUpdateSet({ authId: user.authId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function isUserDeactivated(
  db: Database,
  { userId, email }: { userId: string; email: string },
  now: Date,
): Promise<boolean> {
  const records = await db
    .selectFrom('staff')
    .select(['status', 'phone'])
    .where('userId', '=', userId)
    .execute();
  if (records.length === 0 || records.some(({ status }) => status !== 'inactive')) {
    return false;
  }

  // A new employer often knows only the phone number, which the earlier records also hold.
  const phones = records.map(({ phone }) => phone);
  const openInvite = await db
    .selectFrom('staff')
    .select('id')
    .where((where) => where('email', '=', email).or('phone', 'in', phones))
    .where('status', '<>', 'inactive')
    .where('inviteCode', 'is not', null)
    .where('inviteExpiresAt', '>', now)
    .executeTakeFirst();
  return !openInvite;
}

/** Returns the id of the user with this verified address, who is created at the first sign-in. */
export async function resolveEmailUser(db: Database, email: string, now: Date): Promise<string> {
  const userId = await findOrCreateUser(db, { authId: email, email, createdAt: now });
  if (await isUserDeactivated(db, { userId, email }, now)) {
    throw createDeactivatedError();
  }
  return userId;
}

/**
 * Activates the record that a shared code opens, and returns its user's id. An owner can enter any
 * number, so the number identifies no user: a record without a user gets one of its own.
 */
export async function resolveStaffUser(db: Database, staffId: string, now: Date): Promise<string> {
  const {
    name,
    phone,
    status,
    userId: linkedUserId,
  } = await db
    .selectFrom('staff')
    .select(['name', 'phone', 'status', 'userId'])
    .where('id', '=', staffId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (status === 'inactive') {
    throw createDeactivatedError();
  }

  const userId =
    linkedUserId ??
    (await findOrCreateUser(db, { authId: getStaffAuthId(staffId), name, phone, createdAt: now }));
  await db
    .updateTable('staff')
    .set({ userId, status: 'active' })
    .where('id', '=', staffId)
    .execute();
  return userId;
}
