import {
  type AdvanceLedger,
  createAdvanceSchema,
  createRepaymentSchema,
} from '@dinbahi/domain/advances';
import { sumBy } from '@dinbahi/domain/collections';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import {
  type Actor,
  requireRecordInOwnBusiness,
  requireStaffSelfOrSupervisor,
  requireStaffSupervisor,
  type StaffAccess,
} from '../access';
import { recordAdvance, recordRepayment, removeRepayment, voidAdvance } from './changeAdvances';
import { listAdvances, requireAdvance } from './queries';

export function createAdvancesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/staff/:staffId/advances', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    await requireStaffSelfOrSupervisor(context, request.actor, staffId);

    const advances = await listAdvances(context.db, staffId);
    const balancePaise = sumBy(advances, (advance) => advance.balancePaise);

    response.json({ balancePaise, advances } satisfies AdvanceLedger);
  });

  router.post('/staff/:staffId/advances', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const access = await requireStaffSupervisor(context, request.actor, staffId);
    const input = parseInput(createAdvanceSchema, request.body);

    response.status(201).json(await recordAdvance(context, access, input));
  });

  router.post('/advances/:advanceId/void', async (request, response) => {
    const advanceId = getPathId(request, 'advanceId');
    const access = await requireAdvanceSupervisor(context, request.actor, advanceId);

    response.json(await voidAdvance(context, access, advanceId));
  });

  router.post('/advances/:advanceId/repayments', async (request, response) => {
    const advanceId = getPathId(request, 'advanceId');
    const access = await requireAdvanceSupervisor(context, request.actor, advanceId);
    const input = parseInput(createRepaymentSchema, request.body);

    response.status(201).json(await recordRepayment(context, access, advanceId, input));
  });

  router.delete('/advances/:advanceId/repayments/:repaymentId', async (request, response) => {
    const advanceId = getPathId(request, 'advanceId');
    const repaymentId = getPathId(request, 'repaymentId');
    const access = await requireAdvanceSupervisor(context, request.actor, advanceId);

    response.json(await removeRepayment(context, access, advanceId, repaymentId));
  });

  return router;
}

async function requireAdvanceSupervisor(
  context: ServerContext,
  actor: Actor,
  advanceId: string,
): Promise<StaffAccess> {
  const advance = await requireAdvance(context.db, advanceId);
  await requireRecordInOwnBusiness(context, actor, 'advanceId', advance);

  return requireStaffSupervisor(context, actor, advance.staffId);
}
