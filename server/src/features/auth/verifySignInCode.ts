import assert from 'node:assert';

import type { SignInResult, VerifyCodeInput } from '@dinbahi/domain/auth';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { findActor } from '../access/actor';
import { loadAccount } from './account';
import { redeemSignInCode } from './redeemSignInCode';
import { resolveEmailUser, resolveStaffUser } from './resolveUser';
import { createSession } from './sessions';
import type { CodeRecipient } from './signInCodes';

async function openSession(
  transaction: Database,
  { authId, staffId }: CodeRecipient,
  now: Date,
): Promise<string> {
  const userId = staffId
    ? await resolveStaffUser(transaction, staffId, now)
    : await resolveEmailUser(transaction, authId, now);

  return createSession(transaction, { userId, scopeStaffId: staffId, createdAt: now });
}

export async function verifySignInCode(
  context: ServerContext,
  input: VerifyCodeInput,
): Promise<SignInResult> {
  const token = await redeemSignInCode(context, input, (transaction, recipient) =>
    openSession(transaction, recipient, context.clock.now()),
  );

  const actor = await findActor(context, token);
  assert(actor, 'New session was not found');

  if (actor.scopeStaffId) {
    // The record may have changed from invited to active.
    for (const { businessId, outletId, staffId } of actor.memberships) {
      context.realtime.publish({ topic: 'staff', businessId, outletId, staffId });
    }
  }
  return { token, ...(await loadAccount(context.db, actor)) };
}
