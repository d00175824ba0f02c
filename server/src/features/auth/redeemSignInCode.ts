import type { VerifyCodeInput } from '@dinbahi/domain/auth';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { clearFailures, enforceLockout, recordFailure } from './lockout';
import { type CodeRecipient, consumeSignInCode, getAuthId, lockAuthId } from './signInCodes';

/**
 * Consumes a code and calls `onValidCode` in one transaction, so the code stays valid if that call
 * throws. A wrong code counts towards the lockout.
 */
export async function redeemSignInCode<Result>(
  { db, clock }: ServerContext,
  input: VerifyCodeInput,
  onValidCode: (transaction: Database, recipient: CodeRecipient) => Promise<Result>,
): Promise<Result> {
  const authId = getAuthId(input);
  const now = clock.now();

  const redemption = await db.transaction().execute(async (transaction) => {
    await lockAuthId(transaction, authId);
    await enforceLockout(transaction, authId, now);

    const recipient = await consumeSignInCode(transaction, authId, input.code, now);
    if (!recipient) {
      // Throwing here would roll the failure count back.
      await recordFailure(transaction, authId, now);
      return undefined;
    }

    // A shared code does not clear the failures. Any owner can issue one for any number, and could
    // use it to reset the count while guessing another business's code.
    if (!recipient.staffId) {
      await clearFailures(transaction, authId);
    }
    return { result: await onValidCode(transaction, recipient) };
  });

  if (!redemption) {
    throw new ApiError(400, 'invalid_code', 'Sign-in code is wrong, used or expired');
  }
  return redemption.result;
}
