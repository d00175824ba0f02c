import type { Ping } from '@dinbahi/domain/locations';
import { buildMovementCells, type ReportRow, type RowCells } from '@dinbahi/domain/reports';
import { type DateRange, listDates } from '@dinbahi/domain/time';
import { type RawBuilder, sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { matchIds, toEpochMs } from '../../db/expressions';
import { streamRows } from '../../db/streamRows';
import { getEnclosingSpan } from '../attendance/getEnclosingSpan';
import { buildDayTrails } from '../locations/loadTrails';
import { loadWorkingTimes } from '../locations/loadWorkingTimes';
import { listReportStaff } from './listReportStaff';
import type { ReportScope } from './reportScope';

/** A month has about 1,400 pings a person, so they are streamed and summarised person by person. */
export async function loadMovementRows(
  { db, pool }: Pick<ServerContext, 'db' | 'pool'>,
  scope: ReportScope,
): Promise<ReportRow[]> {
  const { business, range } = scope;
  const staff = await listReportStaff(db, scope);
  const staffIds = await filterTrackedIds(
    db,
    staff.map(({ staffId }) => staffId),
    range,
  );
  const workingTimes = await loadWorkingTimes(db, {
    businessId: business.businessId,
    staffIds,
    range,
  });

  const dates = listDates(range);
  const daysByStaffId = new Map(workingTimes.map(({ staffId, days }) => [staffId, days]));
  const cellsByStaffId = new Map<string, RowCells | null>();

  for await (const { id, pings } of streamRows(pool, selectPings(staffIds, range).compile(db))) {
    const trails = buildDayTrails(daysByStaffId.get(id) ?? [], pings);
    cellsByStaffId.set(id, buildMovementCells(trails, dates));
  }

  return staff.flatMap((person) => {
    const cells = cellsByStaffId.get(person.staffId);

    return cells ? { ...person, ...cells } : [];
  });
}

/** Goes by pings and not by `isField`, which may have changed since. */
async function filterTrackedIds(
  db: Database,
  staffIds: string[],
  range: DateRange,
): Promise<string[]> {
  const rows = await db
    .selectFrom('locationPings')
    .select('staffId')
    .distinct()
    .where(matchIds('staffId', staffIds))
    .where(matchPingTime(range))
    .execute();

  return rows.map(({ staffId }) => staffId);
}

function selectPings(
  staffIds: string[],
  range: DateRange,
): RawBuilder<{ id: string; pings: Ping[] }> {
  return sql`
    select id, to_json(array(
      select ping from (
        select ${toEpochMs('at')} as "atMs", lat, lng, accuracy_m as "accuracyM", source
        from location_pings where staff_id = person.id and ${matchPingTime(range)} order by at
      ) as ping
    )) as pings
    from unnest(${staffIds}::uuid[]) as person (id)
  `;
}

function matchPingTime(range: DateRange): RawBuilder<boolean> {
  const { startMs, endMs } = getEnclosingSpan(range);

  return sql`at between ${new Date(startMs)} and ${new Date(endMs)}`;
}
