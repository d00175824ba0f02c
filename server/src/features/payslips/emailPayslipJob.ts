import type { EmailStatus } from '@dinbahi/domain/payslips';

import type { ServerContext } from '../../context';
import { BULK_PRIORITY, type Job } from '../../jobs/Job';
import { isPermanentSmtpError } from '../../mail/isPermanentSmtpError';
import { buildPayslipMail } from './buildPayslipMail';
import { RECIPIENT_EMAIL, selectPayslips } from './expressions';
import { loadPrintablePayslip } from './printableQueries';

/**
 * With the queue's exponential backoff, the attempts span about half an hour. The queue's own limit
 * is higher, so that a crash in the last of them does not leave the e-mail queued permanently.
 */
const MAX_SEND_ATTEMPTS = 8;

interface EmailPayload {
  businessId: string;
  payslipId: string;
}

export const emailPayslipJob: Job<EmailPayload> = {
  name: 'emailPayslip',
  priority: BULK_PRIORITY,
  async run(context, payload, attemptNumber) {
    const state = await selectPayslips(context.db)
      .select(['emailStatus', RECIPIENT_EMAIL.as('email')])
      .where('payslips.id', '=', payload.payslipId)
      .executeTakeFirst();
    if (state?.emailStatus !== 'queued') {
      return;
    }
    if (state.email === null) {
      return setEmailStatus(context, payload, null);
    }

    try {
      await sendEmail(context, payload.payslipId, state.email);
    } catch (err) {
      if (attemptNumber < MAX_SEND_ATTEMPTS && !isPermanentSmtpError(err)) {
        throw err;
      }
      context.logger.warn({ err, ...payload }, 'Payslip e-mail failed');
      return setEmailStatus(context, payload, 'failed');
    }

    await setEmailStatus(context, payload, 'sent');
  },
};

async function sendEmail(
  { db, mailer, pdfRenderer }: ServerContext,
  payslipId: string,
  email: string,
): Promise<void> {
  const payslip = await loadPrintablePayslip(db, payslipId);
  const pdf = await pdfRenderer.render('payslips', [payslip]);

  await mailer.send(buildPayslipMail(email, payslip, pdf));
}

async function setEmailStatus(
  { db, realtime }: ServerContext,
  { businessId, payslipId }: EmailPayload,
  emailStatus: EmailStatus | null,
): Promise<void> {
  await db.updateTable('payslips').set({ emailStatus }).where('id', '=', payslipId).execute();
  realtime.publish({ topic: 'payslips', businessId });
}
