import type { Job } from '../jobs/Job';
import { deleteExpiredSignInDataJob } from './auth/deleteExpiredSignInDataJob';
import { deleteExpiredPingsJob } from './locations/deleteExpiredPingsJob';
import { deleteOldNotificationsJob } from './notifications/deleteOldNotificationsJob';
import { emailPayslipJob } from './payslips/emailPayslipJob';
import { deleteOldSelfiesJob } from './selfies/deleteOldSelfiesJob';
import { enqueueWeeklyReportsJob } from './reports/weekly/enqueueWeeklyReportsJob';
import { sendWeeklyReportJob } from './reports/weekly/sendWeeklyReportJob';

export const jobs: Job[] = [
  // A job that is not listed here stays in the queue.
  deleteExpiredPingsJob,
  deleteExpiredSignInDataJob,
  deleteOldNotificationsJob,
  deleteOldSelfiesJob,
  enqueueWeeklyReportsJob,
  sendWeeklyReportJob,
  emailPayslipJob,
];
