import { createHash, randomInt } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  type RequestCodeInput,
} from '@dinbahi/domain/auth';
import { MINUTE_MS } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import { acquireAdvisoryLock } from '../../db/acquireAdvisoryLock';
import type { Database } from '../../db/database';

export interface CodeRecipient {
  authId: string;
  /** The record that a shared code opens. Null for a code sent by e-mail. */
  staffId: string | null;
}

/** The request schemas require exactly one of the two fields. */
export function getAuthId({ email, phone }: RequestCodeInput): string {
  return String(email ?? phone);
}

/** Serialises changes to the codes and the failure count of `authId` until the transaction ends. */
export async function lockAuthId(transaction: Database, authId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, authId);
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode(authId: string, code: string): string {
  return createHash('sha256').update(`${authId}:${code}`).digest('hex');
}

/** Replaces the recipient's code. Other staff records with the same phone number keep theirs. */
export async function issueSignInCode(
  transaction: Database,
  { authId, staffId }: CodeRecipient,
  now: Date,
): Promise<{ code: string; expiresAt: Date }> {
  await lockAuthId(transaction, authId);
  await transaction
    .deleteFrom('signInCodes')
    .where((where) => (staffId ? where('staffId', '=', staffId) : where('authId', '=', authId)))
    .execute();

  const code = generateCode();
  const expiresAt = new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS);
  const insertedRow = await transaction
    .insertInto('signInCodes')
    .values({ authId, staffId, codeHash: hashCode(authId, code), expiresAt })
    .onConflict((conflict) => conflict.columns(['authId', 'codeHash']).doNothing())
    .returning('id')
    .executeTakeFirst();

  // A code equal to another business's for the same number would open that business's record.
  return insertedRow ? { code, expiresAt } : issueSignInCode(transaction, { authId, staffId }, now);
}

/** Deletes the matching unexpired code and returns its recipient, or undefined if there is none. */
export function consumeSignInCode(
  transaction: Database,
  authId: string,
  code: string,
  now: Date,
): Promise<CodeRecipient | undefined> {
  // A shared code is void once the owner has corrected the number that it was sent to.
  const isRecipientCurrent = sql<boolean>`
    (staff_id is null or auth_id = (select phone from staff where staff.id = staff_id))
  `;

  return transaction
    .deleteFrom('signInCodes')
    .where('authId', '=', authId)
    .where('codeHash', '=', hashCode(authId, code))
    .where('expiresAt', '>', now)
    .where(isRecipientCurrent)
    .returning(['authId', 'staffId'])
    .executeTakeFirst();
}
