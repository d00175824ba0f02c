import { getRetentionCutoff } from '@dinbahi/domain/locations';

import type { Job } from '../../jobs/Job';

export const deleteExpiredPingsJob: Job = {
  name: 'deleteExpiredPings',
  // Hourly, so that one run deletes about 6 rows for each tracked person.
  cron: '37 * * * *',

  async run({ db, clock }) {
    await db
      .deleteFrom('locationPings')
      .where('at', '<', getRetentionCutoff(clock.now()))
      .execute();
  },
};
