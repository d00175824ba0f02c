import { getPayPeriod, payrollMonthSchema } from '@dinbahi/domain/payroll';
import {
  REPORT_KINDS,
  reportDateSchema,
  type ReportKind,
  reportOptionsSchema,
  reportRangeSchema,
  weeklyReportSchema,
} from '@dinbahi/domain/reports';
import { type Request, Router } from 'express';

import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/ApiError';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { sendFile } from '../../http/sendFile';
import {
  type ActorMembership,
  requireBusinessSupervisor,
  requireOutletSupervisor,
  requireOwnerRole,
} from '../access';
import type { NamedOutlet } from '../payroll/payrollScope';
import { createReportFile } from './files/createReportFile';
import { loadReport } from './loadReport';
import type { ReportPeriod } from './reportScope';
import { loadWeeklyReportSetting, saveWeeklyReportSetting } from './weekly/weeklyReportSetting';

const WEEKLY_REPORT_PATH = '/businesses/:businessId/weekly-report';

/** A long report takes seconds in the one PDF worker that all businesses share. */
const PDF_RATE_LIMIT: RateLimit = { name: 'report_pdf', maxRequests: 15, windowSeconds: 60 };

export function createReportsRouter(context: ServerContext): Router {
  const { db, clock } = context;
  const router = Router();

  for (const kind of REPORT_KINDS) {
    router.get(`/businesses/:businessId/reports/${kind}`, async (request, response) => {
      const membership = authoriseBusiness(request);
      if (kind === 'wage-register') {
        requireOwnerRole(membership);
      }

      const { outletId, format, language } = parseInput(reportOptionsSchema, request.query);
      if (format === 'pdf') {
        await enforceRateLimit(context, PDF_RATE_LIMIT, request.actor.userId);
      }

      const report = await loadReport(context, kind, {
        business: membership,
        outlet: await authoriseOutlet(context, request, membership, outletId),
        nowMs: clock.now().getTime(),
        ...parsePeriod(request, kind, membership.payCycleDay),
      });

      if (format === 'json') {
        response.json(report);
      } else {
        await sendFile(response, await createReportFile(context, { report, language }, format));
      }
    });
  }

  router.get(WEEKLY_REPORT_PATH, async (request, response) => {
    const membership = authoriseBusiness(request);

    response.json(await loadWeeklyReportSetting(db, request.actor, membership));
  });

  router.put(WEEKLY_REPORT_PATH, async (request, response) => {
    const membership = authoriseBusiness(request);
    const input = parseInput(weeklyReportSchema, request.body);

    response.json(await saveWeeklyReportSetting(context, request.actor, membership, input));
  });

  return router;
}

function authoriseBusiness(request: Request): ActorMembership {
  return requireBusinessSupervisor(request.actor, getPathId(request, 'businessId'));
}

/** Without `requestedOutletId`, a manager gets their own outlet and the owner gets null, for all. */
async function authoriseOutlet(
  context: ServerContext,
  { actor }: Request,
  membership: ActorMembership,
  requestedOutletId: string | undefined,
): Promise<NamedOutlet | null> {
  const outletId = requestedOutletId ?? membership.outletId;
  if (outletId === null) {
    requireOwnerRole(membership);
    return null;
  }

  const { outlet } = await requireOutletSupervisor(context, actor, outletId);
  if (outlet.businessId !== membership.businessId) {
    throw createNotFoundError('outletId', outletId);
  }

  return outlet;
}

function parsePeriod({ query }: Request, kind: ReportKind, payCycleDay: number): ReportPeriod {
  if (kind === 'daily-attendance') {
    const { date } = parseInput(reportDateSchema, query);
    return { range: { from: date, to: date } };
  }
  if (kind === 'wage-register' || query.month !== undefined) {
    const { month } = parseInput(payrollMonthSchema, query);
    return { month, range: getPayPeriod(month, payCycleDay) };
  }

  return { range: parseInput(reportRangeSchema, query) };
}
