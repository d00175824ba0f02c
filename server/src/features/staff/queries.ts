import type { Staff, StaffDetail, StaffPage, StaffQuery } from '@dinbahi/domain/staff';
import { toLatinDigits } from '@dinbahi/domain/text';
import type { LocalDate } from '@dinbahi/domain/time';
import { type RawBuilder, type SelectQueryBuilder, sql, type Updateable } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { createNotFoundError } from '../../http/ApiError';
import { fetchPage } from '../../http/fetchPage';
import { selectOutletIdOnDate } from '../access';

type StaffRow = Omit<Staff, 'inviteExpiresAt'> & { inviteExpiresAt: Date | null };

/** The joins omit an owner's record, which has no outlet and no pay terms. */
function selectStaff(
  db: Database,
  date: LocalDate,
): SelectQueryBuilder<Tables, 'staff' | 'outlets' | 'payTerms', StaffRow> {
  // The earliest pay terms also apply before their own date.
  const payTerms = sql<Tables['payTerms']>`(
    select * from pay_terms
    where staff_id = staff.id
    order by effective_from > ${date}::date, abs(effective_from - ${date}::date)
    limit 1
  )`;

  return db
    .selectFrom('staff')
    .innerJoin('outlets', (join) =>
      join.on('outlets.id', '=', selectOutletIdOnDate(date).$notNull()),
    )
    .crossJoinLateral(payTerms.as('payTerms'))
    .select(['staff.id', 'staff.businessId', 'userId', 'staff.name', 'phone', 'email', 'role'])
    .select(['isField', 'joinDate', 'endDate', 'status', 'inviteCode', 'inviteExpiresAt'])
    .select(['outlets.id as outletId', 'outlets.name as outletName'])
    .select(['payType', 'ratePaise', 'otRatePerHourPaise'])
    .select(
      sql<boolean>`exists (select from payslips where staff_id = staff.id)`.as('hasPayslips'),
    );
}

function toStaff(row: StaffRow): Staff {
  // An active record's open invite would let whoever reads it take the record over.
  if (row.status !== 'invited') {
    return { ...row, inviteCode: null, inviteExpiresAt: null };
  }
  return { ...row, inviteExpiresAt: row.inviteExpiresAt?.toISOString() ?? null };
}

/** Uses `strpos` because, unlike `like`, it has no wildcard characters. */
function matchNameOrPhone(search: string): RawBuilder<boolean> {
  const matchesName = sql<boolean>`strpos(lower(staff.name), lower(${search})) > 0`;
  const phoneDigits = toLatinDigits(search)
    .replace(/[\s+-]/g, '')
    .replace(/^0/, '');

  return /^\d+$/.test(phoneDigits)
    ? sql`(${matchesName} or strpos(staff.phone, ${phoneDigits}) > 0)`
    : matchesName;
}

export async function listStaff(
  db: Database,
  { businessId, outletId, search, employment, ...page }: StaffQuery & { businessId: string },
  today: LocalDate,
): Promise<StaffPage> {
  let query = selectStaff(db, today).where('staff.businessId', '=', businessId);
  if (outletId) {
    query = query.where('outlets.id', '=', outletId);
  }
  if (search) {
    query = query.where(matchNameOrPhone(search));
  }
  if (employment) {
    query = query.where('status', employment === 'former' ? '=' : '<>', 'inactive');
  }

  const { rows, nextCursor } = await fetchPage(
    query,
    { columns: ['staff.name', 'staff.id'], direction: 'asc' },
    page,
  );
  return { staff: rows.map(toStaff), nextCursor };
}

export async function loadStaff(db: Database, staffId: string, today: LocalDate): Promise<Staff> {
  const row = await selectStaff(db, today)
    .where('staff.id', '=', staffId)
    .executeTakeFirstOrThrow(() => createNotFoundError('staffId', staffId));

  return toStaff(row);
}

export async function loadStaffDetail(
  db: Database,
  staffId: string,
  today: LocalDate,
): Promise<StaffDetail> {
  const payHistory = db
    .selectFrom('payTerms')
    .select(['effectiveFrom', 'payType', 'ratePaise', 'otRatePerHourPaise'])
    .where('staffId', '=', staffId)
    .orderBy('effectiveFrom');
  const ownSchedules = db
    .selectFrom('staffSchedules')
    .select(['effectiveFrom', 'schedule'])
    .where('staffId', '=', staffId)
    .orderBy('effectiveFrom');
  const assignments = db
    .selectFrom('outletAssignments')
    .innerJoin('outlets', 'outlets.id', 'outletAssignments.outletId')
    .select(['effectiveFrom', 'outletId', 'outlets.name as outletName'])
    .where('staffId', '=', staffId)
    .orderBy('effectiveFrom');

  return {
    ...(await loadStaff(db, staffId, today)),
    payHistory: await payHistory.execute(),
    ownSchedules: await ownSchedules.execute(),
    assignments: await assignments.execute(),
  };
}

export async function updateStaffRow(
  db: Database,
  staffId: string,
  values: Updateable<Tables['staff']>,
): Promise<void> {
  await db.updateTable('staff').set(values).where('id', '=', staffId).execute();
}
