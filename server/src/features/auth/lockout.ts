import { MINUTE_MS } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { RateLimitError } from '../../http/rateLimit';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;

export async function enforceLockout(db: Database, authId: string, now: Date): Promise<void> {
  const lockout = await db
    .selectFrom('signInFailures')
    .select('expiresAt')
    .where('authId', '=', authId)
    .where('failureCount', '>=', MAX_FAILURE_COUNT)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

  if (lockout) {
    const message = `Sign-in is locked until ${lockout.expiresAt.toISOString()}`;
    const retryAfterMs = lockout.expiresAt.getTime() - now.getTime();
    throw new RateLimitError('sign_in_locked', message, retryAfterMs);
  }
}

/** The count expires `LOCKOUT_DURATION_MS` after the latest failure. */
export async function recordFailure(db: Database, authId: string, now: Date): Promise<void> {
  const expiresAt = new Date(now.getTime() + LOCKOUT_DURATION_MS);
  const failureCount = sql<number>`
    case when sign_in_failures.expires_at > ${now} then sign_in_failures.failure_count + 1 else 1 end
  `;

  await db
    .insertInto('signInFailures')
    .values({ authId, failureCount: 1, expiresAt })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet({ failureCount, expiresAt }))
    .execute();
}

export async function clearFailures(db: Database, authId: string): Promise<void> {
  await db.deleteFrom('signInFailures').where('authId', '=', authId).execute();
}
