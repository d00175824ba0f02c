import { buffer } from 'node:stream/consumers';

import { MAX_PDF_ROW_COUNT, type Report, type ReportKind } from '@dinbahi/domain/reports';
import type { Language } from '@dinbahi/domain/text';
import { addDays, type LocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../../context';
import { BULK_PRIORITY, type Job } from '../../../jobs/Job';
import type { MailMessage } from '../../../mail/mailer';
import { selectCurrentOutletId } from '../../access';
import { createReportFile } from '../files/createReportFile';
import { loadReport } from '../loadReport';
import type { ReportScope } from '../reportScope';
import { buildWeeklyMail } from './buildWeeklyMail';

/** These follow the muster roll in a week in which they have rows. */
const OPTIONAL_KINDS: ReportKind[] = ['late-arrivals', 'overtime', 'movement'];

interface Recipient extends Pick<ReportScope, 'business' | 'outlet'> {
  email: string;
  language: Language;
}

/** E-mails the report of the seven days before the Monday `dueDate`. */
export const sendWeeklyReportJob: Job<{ staffId: string; dueDate: LocalDate }> = {
  name: 'sendWeeklyReport',
  priority: BULK_PRIORITY,

  async run(context, { staffId, dueDate }) {
    const recipient = await findRecipient(context, staffId);
    if (!recipient) {
      return;
    }

    const { email, language, business, outlet } = recipient;
    const range = { from: addDays(dueDate, -7), to: addDays(dueDate, -1) };
    const scope = { business, outlet, range, nowMs: context.clock.now().getTime() };

    const reports: [Report, ...Report[]] = [await loadReport(context, 'muster-roll', scope)];
    for (const kind of OPTIONAL_KINDS) {
      const report = await loadReport(context, kind, scope);
      if (report.rows.length > 0) {
        reports.push(report);
      }
    }

    await context.mailer.send({
      ...buildWeeklyMail(email, reports, language),
      attachments: await renderAttachments(context, reports, language),
    });
  },
};

/** Access is checked when the report is sent: a former manager gets none. */
async function findRecipient(
  { db, clock }: ServerContext,
  staffId: string,
): Promise<Recipient | undefined> {
  const row = await db
    .selectFrom('weeklyReportSubscriptions as subscription')
    .innerJoin('staff', 'staff.id', 'subscription.staffId')
    .innerJoin('users', 'users.id', 'staff.userId')
    .innerJoin('businesses', 'businesses.id', 'staff.businessId')
    .leftJoin('outlets', (join) =>
      join.on('outlets.id', '=', selectCurrentOutletId(clock.now()).$castTo<string>()),
    )
    .select((eb) => [
      'subscription.language',
      eb.fn.coalesce('staff.email', 'users.email').as('email'),
      'outlets.id as outletId',
      'outlets.name as outletName',
      'staff.businessId',
      'businesses.name as businessName',
      'businesses.timeZone',
      'businesses.payCycleDay',
    ])
    .where('staff.id', '=', staffId)
    .where('staff.status', '=', 'active')
    .where('staff.role', 'in', ['owner', 'manager'])
    .executeTakeFirst();
  if (!row?.email) {
    return undefined;
  }

  const { email, language, outletId, outletName, ...business } = row;
  const outlet =
    outletId === null || outletName === null ? null : { id: outletId, name: outletName };

  return { email, language, business, outlet };
}

/** A report that is too long for a PDF is attached as CSV. */
function renderAttachments(
  context: ServerContext,
  reports: Report[],
  language: Language,
): Promise<MailMessage['attachments']> {
  return Promise.all(
    reports.map(async (report) => {
      const format = report.rows.length > MAX_PDF_ROW_COUNT ? 'csv' : 'pdf';
      const { fileName, mimeType, content } = await createReportFile(
        context,
        { report, language },
        format,
      );

      return {
        filename: fileName,
        contentType: mimeType,
        content: content instanceof Uint8Array ? Buffer.from(content) : await buffer(content),
      };
    }),
  );
}
