import assert from 'node:assert';

import type { SignInResult, VerifyCodeInput } from '@dinbahi/domain/auth';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { findActor } from '../access/actor';
import { loadAccount } from './account';
import { clearFailures, enforceLockout, recordFailure } from './lockout';
import { resolveEmailUser, resolveStaffUser } from './resolveUser';
import { createSession } from './sessions';
import { consumeSignInCode, getAuthId, lockAuthId } from './signInCodes';

/** Returns undefined for a wrong code instead of throwing, so that the failure count commits. */
async function exchangeCodeForToken(
  transaction: Database,
  input: VerifyCodeInput,
  now: Date,
): Promise<string | undefined> {
  const authId = getAuthId(input);
  await lockAuthId(transaction, authId);
  await enforceLockout(transaction, authId, now);

  const recipient = await consumeSignInCode(transaction, authId, input.code, now);
  if (!recipient) {
    await recordFailure(transaction, authId, now);
    return undefined;
  }

  // A shared code does not clear the failures. Any owner can issue one for any number, and could
  // use it to reset the count while guessing another business's code.
  if (recipient.staffId) {
    const userId = await resolveStaffUser(transaction, recipient.staffId, now);
    return createSession(transaction, { userId, scopeStaffId: recipient.staffId, createdAt: now });
  }

  await clearFailures(transaction, authId);
  const userId = await resolveEmailUser(transaction, authId, now);
  return createSession(transaction, { userId, scopeStaffId: null, createdAt: now });
}

export async function verifySignInCode(
  context: ServerContext,
  input: VerifyCodeInput,
): Promise<SignInResult> {
  const token = await context.db
    .transaction()
    .execute((transaction) => exchangeCodeForToken(transaction, input, context.clock.now()));
  if (!token) {
    throw new ApiError(400, 'invalid_code', 'Sign-in code is wrong, used or expired');
  }

  const actor = await findActor(context, token);
  assert(actor, 'New session was not found');

  if (actor.scopeStaffId) {
    // The record may have changed from invited to active.
    for (const { businessId, outletId, staffId } of actor.memberships) {
      context.realtime.publish({
        topic: 'staff',
        businessId,
        outletId: outletId ?? undefined,
        staffId,
      });
    }
  }
  return { token, ...(await loadAccount(context.db, actor)) };
}
