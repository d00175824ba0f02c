import type { RequestCodeInput } from '@dinbahi/domain/auth';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { buildSignInMail } from './buildSignInMail';
import { enforceLockout } from './lockout';
import { getAuthId, issueSignInCode } from './signInCodes';
import { createSignInRequests } from './signInRequests';

const RECIPIENT_RATE_LIMIT: RateLimit = {
  name: 'sign_in_recipient',
  maxRequests: 10,
  windowSeconds: 600,
};

/**
 * Unlike other mail, this is sent within the request. The user is waiting and must be told of a
 * failure, a retry could arrive after the code expires, and a job would store the code unhashed.
 */
async function mailSignInCode(context: ServerContext, email: string): Promise<void> {
  const recipient = { authId: email, staffId: null };
  const { code } = await context.db
    .transaction()
    .execute((transaction) => issueSignInCode(transaction, recipient, context.clock.now()));

  try {
    await context.mailer.send(buildSignInMail(email, code));
  } catch (err) {
    context.logger.error({ err }, 'Sending the sign-in e-mail failed');
    throw new ApiError(503, 'mail_unavailable', 'SMTP server did not accept the sign-in e-mail');
  }
}

/** The outcome is the same whether or not the address or number has an account. */
export async function requestSignInCode(
  context: ServerContext,
  input: RequestCodeInput,
): Promise<void> {
  const authId = getAuthId(input);
  await enforceLockout(context.db, authId, context.clock.now());
  await enforceRateLimit(context, RECIPIENT_RATE_LIMIT, authId);

  if (input.email) {
    await mailSignInCode(context, authId);
  } else {
    await createSignInRequests(context, authId);
  }
}
