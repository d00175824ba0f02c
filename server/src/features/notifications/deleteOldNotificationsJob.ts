import { sql } from 'kysely';

import type { Job } from '../../jobs/Job';
import { MAX_UNDELIVERED_AGE_MS } from '../../push/queries';

export const deleteOldNotificationsJob: Job = {
  name: 'deleteOldNotifications',
  cron: '41 21 * * *',

  async run({ db, clock }) {
    // A selfie request reads its delivery time from its notification for as long as it is kept.
    await sql`
      delete from notifications
      where created_at <= ${new Date(clock.now().getTime() - MAX_UNDELIVERED_AGE_MS)}
        and not exists (
          select from selfie_requests where id = (data ->> 'selfieRequestId')::uuid
        )
    `.execute(db);
  },
};
