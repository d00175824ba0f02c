import type { Advance, AdvanceEntry } from '@dinbahi/domain/advances';
import { groupBy } from '@dinbahi/domain/collections';
import type { OpenAdvance } from '@dinbahi/domain/payroll';
import type { LocalDate } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { createNotFoundError } from '../../http/ApiError';

const ENTRIES = sql<AdvanceEntry[]>`to_json(array(
  select json_build_object(
    'id', entry.id,
    'kind', case when entry.payslip_id is null then 'repayment' else 'recovery' end,
    'amountPaise', entry.amount_paise,
    'date', entry.date,
    'month', payslips.month
  )
  from advance_entries entry
  left join payslips on payslips.id = entry.payslip_id
  where entry.advance_id = advances.id
  order by entry.date, entry.sequence_number
))`;

const ADVANCE_COLUMNS = [
  'id',
  'staffId',
  'amountPaise',
  'date',
  'recoverPerMonthPaise',
  'balancePaise',
  'note',
  'isVoided',
  ENTRIES.as('entries'),
] as const;

interface NewAdvanceEntry {
  id: string;
  advanceId: string;
  /** Null for a cash repayment. */
  payslipId: string | null;
  amountPaise: number;
  date: LocalDate;
}

export function listAdvances(db: Database, staffId: string): Promise<Advance[]> {
  return db
    .selectFrom('advances')
    .select(ADVANCE_COLUMNS)
    .where('staffId', '=', staffId)
    .orderBy('date', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

export async function requireAdvance(db: Database, advanceId: string): Promise<Advance> {
  return db
    .selectFrom('advances')
    .select(ADVANCE_COLUMNS)
    .where('id', '=', advanceId)
    .executeTakeFirstOrThrow(() => createNotFoundError('advanceId', advanceId));
}

/** Returns each person's unsettled advances dated up to `lastDate`, oldest first. */
export async function loadOpenAdvances(
  db: Database,
  staffIds: readonly string[],
  lastDate: LocalDate,
): Promise<Map<string, OpenAdvance[]>> {
  const rows = await db
    .selectFrom('advances')
    .select(['id', 'staffId', 'recoverPerMonthPaise', 'balancePaise'])
    .where(matchIds('staffId', staffIds))
    .where('date', '<=', lastDate)
    .where('balancePaise', '>', 0)
    .orderBy('date')
    .orderBy('sequenceNumber')
    .execute();

  return groupBy(rows, (row) => row.staffId);
}

/** Stores `entries`, at most one for each advance, and lowers the balances in the same statement. */
export async function insertAdvanceEntries(
  transaction: Database,
  entries: readonly NewAdvanceEntry[],
): Promise<void> {
  await sql`
    with inserted as (
      insert into advance_entries (id, advance_id, payslip_id, amount_paise, date)
      select * from json_to_recordset(${JSON.stringify(entries)})
        as entry("id" uuid, "advanceId" uuid, "payslipId" uuid, "amountPaise" bigint, "date" date)
      returning advance_id, amount_paise
    )
    update advances set balance_paise = balance_paise - inserted.amount_paise
    from inserted
    where advances.id = inserted.advance_id
  `.execute(transaction);
}
