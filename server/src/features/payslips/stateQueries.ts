import type { PageQuery } from '@dinbahi/domain/api';
import type {
  PaymentMethod,
  PayslipPage,
  PayslipState,
  RunPayslipsQuery,
} from '@dinbahi/domain/payslips';
import type { DateRange } from '@dinbahi/domain/time';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { fetchPage, type RowPage } from '../../http/fetchPage';
import {
  DISPLAYED_EMAIL,
  HAS_APP,
  HAS_FAILED_EMAIL,
  IS_READ,
  IS_SENT,
  IS_UNPAID,
  IS_UNREACHABLE,
  selectPayslips,
} from './expressions';
import { serialisePayslipRow } from './serialisePayslipRow';

/** False sorts first, so these put the payslips that need the owner at the top. */
const VIEW_SORT_KEYS = {
  delivery: sql`not (${IS_UNREACHABLE} or ${HAS_FAILED_EMAIL})`,
  payments: sql`not ${IS_UNPAID}`,
};

interface StateRow
  extends Omit<PayslipState, 'period' | 'payment' | 'pdfUrl' | 'sentAt'>, DateRange {
  sentAt: Date | null;
  paidAt: Date | null;
  paymentMethod: PaymentMethod | null;
}

export async function findPayslipState(
  db: Database,
  payslipId: string,
): Promise<PayslipState | undefined> {
  const row = await selectStates(db).where('payslips.id', '=', payslipId).executeTakeFirst();

  return row && toPayslipState(row);
}

export async function listRunPayslips(
  db: Database,
  runId: string,
  { view, ...pageQuery }: RunPayslipsQuery,
): Promise<PayslipPage> {
  const query = selectStates(db).where('runId', '=', runId);
  const columns = [VIEW_SORT_KEYS[view], 'payslips.staffName', 'payslips.id'];

  return toPayslipPage(await fetchPage(query, { columns, direction: 'asc' }, pageQuery));
}

/** Returns a person's sent payslips, latest month first. */
export async function listSentPayslips(
  db: Database,
  staffId: string,
  pageQuery: PageQuery,
): Promise<PayslipPage> {
  const query = selectStates(db).where('staffId', '=', staffId).where(IS_SENT);
  const columns = ['payslips.month'];

  return toPayslipPage(await fetchPage(query, { columns, direction: 'desc' }, pageQuery));
}

function selectStates(
  db: Database,
): SelectQueryBuilder<Tables, 'payslips' | 'payrollRuns' | 'staff', StateRow> {
  return selectPayslips(db).select([
    'payslips.id',
    'staffId',
    'staffName',
    'payslips.month',
    'fromDate as from',
    'toDate as to',
    'netPaise',
    'emailStatus',
    'paidAt',
    'paymentMethod',
    'sentAt',
    IS_READ.as('isRead'),
    HAS_APP.as('hasApp'),
    IS_UNREACHABLE.as('isUnreachable'),
    DISPLAYED_EMAIL.as('email'),
  ]);
}

function toPayslipState({ from, to, paidAt, paymentMethod, ...row }: StateRow): PayslipState {
  return {
    ...serialisePayslipRow(row),
    period: { from, to },
    payment: paidAt && paymentMethod && { method: paymentMethod, paidAt: paidAt.toISOString() },
  };
}

function toPayslipPage({ rows, nextCursor }: RowPage<StateRow>): PayslipPage {
  return { payslips: rows.map(toPayslipState), nextCursor };
}
