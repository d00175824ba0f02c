import { getRetentionCutoff } from '@dinbahi/domain/locations';

import type { Job } from '../../jobs/Job';

export const deleteOldSelfiesJob: Job = {
  name: 'deleteOldSelfies',
  cron: '50 21 * * *',

  async run({ db, clock }) {
    await db
      .deleteFrom('selfieRequests')
      .where('requestedAt', '<', getRetentionCutoff(clock.now()))
      .execute();
  },
};
