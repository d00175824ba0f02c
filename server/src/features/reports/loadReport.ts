import {
  buildDailyCells,
  buildLateCells,
  buildMusterCells,
  buildOvertimeCells,
  rankRows,
  type Report,
  type ReportKind,
  type ReportRow,
  sumDayCells,
  sumFigures,
} from '@dinbahi/domain/reports';
import { formatTimeOfDay, toLocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import { loadAttendanceRows } from './loadAttendanceRows';
import { loadMovementRows } from './loadMovementRows';
import { loadWageRows } from './loadWageRows';
import type { ReportScope } from './reportScope';

type ReportContext = Pick<ServerContext, 'db' | 'pool'>;

/** The number of queries does not depend on the number of people. */
export async function loadReport(
  context: ReportContext,
  kind: ReportKind,
  scope: ReportScope,
): Promise<Report> {
  const { business, outlet, range, nowMs } = scope;
  const { businessName, timeZone } = business;
  const rows = await loadRows(context, kind, scope);

  return {
    kind,
    businessName,
    outletName: outlet?.name ?? null,
    range,
    asOf: { date: toLocalDate(nowMs, timeZone), time: formatTimeOfDay(nowMs, timeZone) },
    rows,
    totals: sumFigures(kind, rows),
    dayTotals: sumDayCells(kind, rows, range),
  };
}

async function loadRows(
  context: ReportContext,
  kind: ReportKind,
  scope: ReportScope,
): Promise<ReportRow[]> {
  const { db } = context;

  switch (kind) {
    case 'daily-attendance':
      return loadAttendanceRows(db, scope, buildDailyCells);
    case 'muster-roll':
      return loadAttendanceRows(db, scope, buildMusterCells);
    case 'late-arrivals':
      return rankRows(await loadAttendanceRows(db, scope, buildLateCells), 'lateMin');
    case 'overtime':
      return rankRows(await loadAttendanceRows(db, scope, buildOvertimeCells), 'overtimeMin');
    case 'movement':
      return rankRows(await loadMovementRows(context, scope), 'distanceM');
    case 'wage-register':
      return loadWageRows(db, scope);
  }
}
