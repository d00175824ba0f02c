import { sql } from 'kysely';

import { enqueueJobs } from '../../../jobs/enqueueJob';
import type { Job } from '../../../jobs/Job';
import { selectDueDate } from './selectDueDate';
import { sendWeeklyReportJob } from './sendWeeklyReportJob';

/**
 * Enqueues each report that is due. Concurrent runs enqueue it once, because only one of them
 * advances `lastDueDate`. A server that was down on Monday catches up on its next run.
 */
export const enqueueWeeklyReportsJob: Job = {
  name: 'enqueueWeeklyReports',
  // Every time zone's offset is a multiple of 15 minutes.
  cron: '*/15 * * * *',

  async run({ db, clock }) {
    const dueDate = selectDueDate(clock.now(), sql.ref('businesses.timeZone'));

    await db.transaction().execute(async (transaction) => {
      const dueReports = await transaction
        .updateTable('weeklyReportSubscriptions')
        .from('staff')
        .innerJoin('businesses', 'businesses.id', 'staff.businessId')
        .set({ lastDueDate: dueDate })
        .whereRef('staff.id', '=', 'staffId')
        .where('lastDueDate', '<', dueDate)
        .returning(['staffId', 'lastDueDate as dueDate'])
        .execute();

      await enqueueJobs(transaction, sendWeeklyReportJob, dueReports);
    });
  },
};
