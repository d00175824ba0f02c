import type { Account, Membership, User } from '@dinbahi/domain/auth';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Actor } from '../access';

/** A shared-code session sees its staff record's details, never those of the linked account. */
async function loadUser(db: Database, { userId, scopeStaffId }: Actor): Promise<User> {
  if (scopeStaffId) {
    const { name, phone } = await db
      .selectFrom('staff')
      .select(['name', 'phone'])
      .where('id', '=', scopeStaffId)
      .executeTakeFirstOrThrow();
    return { id: userId, name, phone, email: null };
  }

  return db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

async function loadMemberships(db: Database, { memberships }: Actor): Promise<Membership[]> {
  const outletIds = memberships.map(({ outletId }) => outletId);
  const outlets = await db
    .selectFrom('outlets')
    .select(['id', 'name'])
    .where('id', '=', sql<string>`any(${outletIds})`)
    .execute();

  return memberships.map((membership) => ({
    ...membership,
    outletName: outlets.find(({ id }) => id === membership.outletId)?.name ?? null,
  }));
}

export async function loadAccount(db: Database, actor: Actor): Promise<Account> {
  const [user, memberships] = await Promise.all([loadUser(db, actor), loadMemberships(db, actor)]);
  return { user, scopeStaffId: actor.scopeStaffId, memberships };
}

/** Also renames the user's owner records. An employee's record keeps the name that its owner gave. */
export async function renameUser(db: Database, actor: Actor, name: string): Promise<Account> {
  await db.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ name }).where('id', '=', actor.userId).execute();
    await transaction
      .updateTable('staff')
      .set({ name })
      .where('userId', '=', actor.userId)
      .where('role', '=', 'owner')
      .execute();
  });

  const memberships = actor.memberships.map((membership) =>
    membership.role === 'owner' ? { ...membership, staffName: name } : membership,
  );
  return loadAccount(db, { ...actor, memberships });
}
