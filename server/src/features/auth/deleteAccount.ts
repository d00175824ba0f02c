import type { FieldErrors } from '@dinbahi/domain/api';
import type { DeleteAccountInput, DeleteAccountWithCodeInput } from '@dinbahi/domain/auth';
import { listUnconfirmedBusinessIds, matchesBusinessName } from '@dinbahi/domain/businesses';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import type { Realtime } from '../../realtime/realtime';
import { type Actor, requireFullSession } from '../access';
import { deleteBusinessRecords } from '../businesses/deleteBusiness';
import { publishStaffChange } from '../staff/publishStaffChange';
import { type UnlinkedStaff, unlinkUserRecords } from '../staff/unlinkUserRecords';
import { redeemSignInCode } from './redeemSignInCode';
import { getStaffAuthId } from './resolveUser';

/** Who has to be disconnected or notified once the deletion has committed. */
interface AccountDeletion {
  sessionIds: string[];
  unlinkedStaff: UnlinkedStaff[];
  deletedStaffIds: string[];
}

/** Deletes the actor's account and the businesses that it owns. Employers keep their records. */
export async function deleteAccount(
  { db, clock, realtime }: ServerContext,
  actor: Actor,
  input: DeleteAccountInput,
): Promise<void> {
  const deletion = await db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, 'id', actor.userId);

    // An account that a shared code created consists of that one record, so its session may delete it.
    const isPhoneOnlyAccount =
      actor.scopeStaffId !== null && user?.authId === getStaffAuthId(actor.scopeStaffId);
    if (!isPhoneOnlyAccount) {
      requireFullSession(actor);
    }

    return deleteUser(transaction, actor.userId, input, clock.now());
  });

  publishDeletion(realtime, deletion);
}

/** For a user without the app, or who cannot sign in because all their records are deactivated. */
export async function deleteAccountWithCode(
  context: ServerContext,
  input: DeleteAccountWithCodeInput,
): Promise<void> {
  const deletion = await redeemSignInCode(context, input, async (transaction, { authId }) => {
    const user = await lockUser(transaction, 'authId', authId);
    if (!user) {
      return undefined;
    }

    const confirmationNames = await matchOwnedBusinesses(transaction, user.id, input.businessNames);
    return deleteUser(transaction, user.id, { confirmationNames }, context.clock.now());
  });

  if (deletion) {
    publishDeletion(context.realtime, deletion);
  }
}

/** The lock blocks new sessions, businesses and staff links, whose foreign keys reference the row. */
function lockUser(
  transaction: Database,
  column: 'id' | 'authId',
  value: string,
): Promise<{ id: string; authId: string } | undefined> {
  return transaction
    .selectFrom('users')
    .select(['id', 'authId'])
    .where(column, '=', value)
    .forUpdate()
    .executeTakeFirst();
}

async function deleteUser(
  transaction: Database,
  userId: string,
  input: DeleteAccountInput,
  now: Date,
): Promise<AccountDeletion> {
  const deletedStaffIds = await deleteOwnedBusinesses(transaction, userId, input);
  const sessions = await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  const unlinkedStaff = await unlinkUserRecords(transaction, userId, now);

  await transaction.deleteFrom('users').where('id', '=', userId).execute();
  // A person who used a shared code before they accepted the invite by e-mail has a second user.
  for (const { id } of unlinkedStaff) {
    await transaction.deleteFrom('users').where('authId', '=', getStaffAuthId(id)).execute();
  }

  return { sessionIds: sessions.map(({ id }) => id), unlinkedStaff, deletedStaffIds };
}

function listOwnedBusinesses(
  transaction: Database,
  userId: string,
): Promise<{ businessId: string; businessName: string }[]> {
  return transaction
    .selectFrom('businesses')
    .select(['id as businessId', 'name as businessName'])
    .where('ownerId', '=', userId)
    .execute();
}

/** Keys `typedNames` by business id, which a caller without a session cannot know. */
async function matchOwnedBusinesses(
  transaction: Database,
  userId: string,
  typedNames: string[] = [],
): Promise<DeleteAccountInput['confirmationNames']> {
  const businesses = await listOwnedBusinesses(transaction, userId);

  return Object.fromEntries(
    businesses.map(({ businessId, businessName }) => [
      businessId,
      typedNames.find((name) => matchesBusinessName(name, businessName)) ?? '',
    ]),
  );
}

/** Throws unless the name of each business is confirmed. Returns the ids of their active staff. */
async function deleteOwnedBusinesses(
  transaction: Database,
  userId: string,
  { confirmationNames }: DeleteAccountInput,
): Promise<string[]> {
  const businesses = await listOwnedBusinesses(transaction, userId);

  const unconfirmedIds = listUnconfirmedBusinessIds(businesses, confirmationNames);
  if (unconfirmedIds.length > 0) {
    const message = `confirmationNames lacks the name of businessId=${unconfirmedIds.join(', ')}`;
    const fieldErrors: FieldErrors = Object.fromEntries(
      unconfirmedIds.map((id) => [`confirmationNames.${id}`, 'invalid']),
    );
    throw new ApiError(400, 'business_name_mismatch', message, fieldErrors);
  }

  const businessIds = businesses.map(({ businessId }) => businessId);
  return deleteBusinessRecords(transaction, businessIds);
}

function publishDeletion(realtime: Realtime, deletion: AccountDeletion): void {
  for (const sessionId of deletion.sessionIds) {
    realtime.disconnectSession(sessionId);
  }
  for (const staffId of deletion.deletedStaffIds) {
    realtime.disconnectStaff(staffId);
  }
  for (const staff of deletion.unlinkedStaff) {
    publishStaffChange(realtime, staff);
  }
}
