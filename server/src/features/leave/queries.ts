import type { PageQuery } from '@dinbahi/domain/api';
import {
  countLeaveDays,
  type LeaveRequest,
  type LeaveRequestPage,
  type PendingLeavePage,
  type PendingLeaveQuery,
} from '@dinbahi/domain/leave';
import { getCurrentDate, type LocalDate } from '@dinbahi/domain/time';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { createNotFoundError } from '../../http/ApiError';
import { fetchPage } from '../../http/fetchPage';
import { type ActorMembership, selectOutletIdOnDate } from '../access';
import { loadLeaveCalendars, requireLeaveCalendar } from './loadLeaveCalendars';

export interface LeaveRequestRow extends Omit<LeaveRequest, 'dayCount' | 'createdAt'> {
  businessId: string;
  createdAt: Date;
}

const DECIDED_BY_NAME = sql<string | null>`(
  select name from staff as decider where decider.id = leave_requests.decided_by
)`;

function selectLeaveRequests(
  db: Database,
): SelectQueryBuilder<Tables, 'leaveRequests' | 'leaveTypes' | 'staff', LeaveRequestRow> {
  return db
    .selectFrom('leaveRequests')
    .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select([
      'leaveRequests.id',
      'staff.businessId',
      'staffId',
      'staff.name as staffName',
      'leaveTypeId',
      'leaveTypes.name as leaveName',
      'paid',
      'fromDate as from',
      'toDate as to',
      'halfDay',
      'reason',
      'leaveRequests.status',
      'decidedBy',
      DECIDED_BY_NAME.as('decidedByName'),
      'note',
      'leaveRequests.createdAt',
    ]);
}

/** Adds each row's day count. All of `rows` belong to one business. */
async function toLeaveRequests(db: Database, rows: LeaveRequestRow[]): Promise<LeaveRequest[]> {
  if (!rows[0]) {
    return [];
  }

  const dates = rows.flatMap(({ from, to }) => [from, to]).sort();
  const calendars = await loadLeaveCalendars(db, {
    businessId: rows[0].businessId,
    staffIds: rows.map(({ staffId }) => staffId),
    range: { from: dates[0] as LocalDate, to: dates.at(-1) as LocalDate },
  });

  return rows.map(({ businessId, createdAt, ...row }) => ({
    ...row,
    dayCount: countLeaveDays(requireLeaveCalendar(calendars, row.staffId), row),
    createdAt: createdAt.toISOString(),
  }));
}

export function findLeaveRequestRow(
  db: Database,
  leaveRequestId: string,
): Promise<LeaveRequestRow | undefined> {
  return selectLeaveRequests(db).where('leaveRequests.id', '=', leaveRequestId).executeTakeFirst();
}

export async function requireLeaveRequestRow(
  db: Database,
  leaveRequestId: string,
): Promise<LeaveRequestRow> {
  const row = await findLeaveRequestRow(db, leaveRequestId);
  if (!row) {
    throw createNotFoundError('leaveRequestId', leaveRequestId);
  }

  return row;
}

export async function loadLeaveRequest(
  db: Database,
  leaveRequestId: string,
): Promise<LeaveRequest> {
  const row = await requireLeaveRequestRow(db, leaveRequestId);
  const [leaveRequest] = await toLeaveRequests(db, [row]);

  return leaveRequest as LeaveRequest;
}

/** Lists one person's requests of every status, latest dates first. */
export async function listLeaveHistory(
  db: Database,
  staffId: string,
  page: PageQuery,
): Promise<LeaveRequestPage> {
  const { rows, nextCursor } = await fetchPage(
    selectLeaveRequests(db).where('staffId', '=', staffId),
    { columns: ['toDate', 'leaveRequests.createdAt', 'leaveRequests.id'], direction: 'desc' },
    page,
  );

  return { leaveRequests: await toLeaveRequests(db, rows), nextCursor };
}

/** Lists the pending requests that `membership` may decide, earliest dates first. */
export async function listPendingLeave(
  { db, clock }: ServerContext,
  membership: ActorMembership,
  { outletId, ...page }: PendingLeaveQuery,
): Promise<PendingLeavePage> {
  const today = getCurrentDate(clock, membership.timeZone);
  const outletIdFilter = membership.outletId ?? outletId;

  let query = selectLeaveRequests(db)
    .where('staff.businessId', '=', membership.businessId)
    .where('staffId', '!=', membership.staffId)
    .where('leaveRequests.status', '=', 'pending');
  if (outletIdFilter) {
    query = query.where(selectOutletIdOnDate(today), '=', outletIdFilter);
  }

  const { rows, nextCursor } = await fetchPage(
    query,
    { columns: ['fromDate', 'leaveRequests.id'], direction: 'asc' },
    page,
  );
  const { totalCount } = await query
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('totalCount'))
    .executeTakeFirstOrThrow();

  return { leaveRequests: await toLeaveRequests(db, rows), nextCursor, totalCount };
}
