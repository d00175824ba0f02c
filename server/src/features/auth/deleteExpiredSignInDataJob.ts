import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Job } from '../../jobs/Job';
import { STAFF_AUTH_ID_PREFIX } from './resolveUser';

/**
 * Deletes each account that a shared code created, once it has no session and its record is
 * deactivated or deleted. Its user can get no new code, and so could not delete it themselves.
 */
async function deleteUnreachableAccounts(db: Database): Promise<void> {
  await sql`
    delete from users
    where email is null and starts_with(auth_id, ${STAFF_AUTH_ID_PREFIX})
      and not exists (select from sessions where user_id = users.id)
      and not exists (
        select from staff
        where ${STAFF_AUTH_ID_PREFIX}::text || staff.id = users.auth_id and status <> 'inactive'
      )
  `.execute(db);
}

export const deleteExpiredSignInDataJob: Job = {
  name: 'deleteExpiredSignInData',
  cron: '17 * * * *',

  async run({ db, clock }) {
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock.now()).execute();
    await db.deleteFrom('signInFailures').where('expiresAt', '<=', clock.now()).execute();
    await deleteUnreachableAccounts(db);
    // rate-limiter-flexible writes `expire` from the system clock.
    await sql`delete from rate_limits where expire <= ${Date.now()}`.execute(db);
  },
};
