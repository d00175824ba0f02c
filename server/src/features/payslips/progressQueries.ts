import type { RunProgress } from '@dinbahi/domain/payslips';
import type { Month } from '@dinbahi/domain/time';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import {
  HAS_APP,
  HAS_FAILED_EMAIL,
  IS_EMAIL_SENDABLE,
  IS_READ,
  IS_SENT,
  IS_UNPAID,
  IS_UNREACHABLE,
  selectPayslips,
} from './expressions';

const LATEST_PAYMENT_BATCH_ID = sql<string | null>`
  (array_agg(payment_batch_id order by paid_at desc) filter (where payment_batch_id is not null))[1]
`;

export function loadRunProgress(db: Database, runId: string): Promise<RunProgress> {
  return selectPayslips(db)
    .select([
      sql<number>`count(*)`.as('payslipCount'),
      countMatches(sql`not ${IS_SENT}`).as('unsentCount'),
      countMatches(sql`${IS_SENT} and (${HAS_APP} or ${IS_READ})`).as('inboxCount'),
      countMatches(IS_READ).as('readCount'),
      countMatches(IS_UNREACHABLE).as('unreachableCount'),
      countMatches(sql`email_status = 'queued'`).as('queuedEmailCount'),
      countMatches(sql`email_status = 'sent'`).as('sentEmailCount'),
      countMatches(HAS_FAILED_EMAIL).as('failedEmailCount'),
      countMatches(IS_EMAIL_SENDABLE).as('sendableEmailCount'),
      countMatches(IS_UNPAID).as('unpaidCount'),
      sumNetPaise(IS_UNPAID).as('unpaidPaise'),
      sumNetPaise(sql`not ${IS_UNPAID}`).as('paidPaise'),
      LATEST_PAYMENT_BATCH_ID.as('latestPaymentBatchId'),
    ])
    .where('runId', '=', runId)
    .executeTakeFirstOrThrow();
}

/** Returns the outlet's latest final month that has an unsent or unpaid payslip. */
export async function findUnsettledMonth(db: Database, outletId: string): Promise<Month | null> {
  const run = await db
    .selectFrom('payrollRuns')
    .select('month')
    .where('outletId', '=', outletId)
    .where(
      sql<boolean>`exists (
        select from payslips where run_id = payroll_runs.id and (not ${IS_SENT} or ${IS_UNPAID})
      )`,
    )
    .orderBy('month', 'desc')
    .limit(1)
    .executeTakeFirst();

  return run?.month ?? null;
}

function countMatches(condition: Expression<boolean>): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})`;
}

function sumNetPaise(condition: Expression<boolean>): RawBuilder<number> {
  return sql`coalesce(sum(net_paise) filter (where ${condition}), 0)::bigint`;
}
