import { sql } from 'kysely';

import type { Job } from '../../jobs/Job';

export const deleteExpiredSignInDataJob: Job = {
  name: 'deleteExpiredSignInData',
  cron: '17 * * * *',

  async run({ db, clock }) {
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock.now()).execute();
    await db.deleteFrom('signInFailures').where('expiresAt', '<=', clock.now()).execute();
    // rate-limiter-flexible writes `expire` from the system clock.
    await sql`delete from rate_limits where expire <= ${Date.now()}`.execute(db);
  },
};
