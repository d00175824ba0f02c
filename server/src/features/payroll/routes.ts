import {
  advanceRecoverySchema,
  createAdjustmentSchema,
  dismissedDifferenceSchema,
  finalisePayrollSchema,
  payrollDraftQuerySchema,
  payrollMonthSchema,
} from '@dinbahi/domain/payroll';
import { type Request, Router } from 'express';

import type { ServerContext } from '../../context';
import { readSnapshot } from '../../db/readSnapshot';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import {
  type OutletAccess,
  requireOutletOwner,
  requireOwnerRole,
  requireStaffOwner,
  requireStaffSelfOrSupervisor,
} from '../access';
import {
  addAdjustment,
  type PayslipTarget,
  removeAdjustment,
  setAdvanceRecovery,
  setDismissedDifference,
} from './adjustPayslip';
import { finalisePayrollRun } from './finalisePayrollRun';
import { loadEarnings } from './loadEarnings';
import { loadPayrollMonths } from './loadPayrollMonths';
import { loadPayrollRun } from './loadPayrollRun';
import { loadPayslipDetail } from './loadPayslipDetail';
import type { PayrollBusiness, PayrollScope } from './payrollScope';
import { summarisePayrollRun } from './summarisePayrollRun';

const RUN_PATH = '/outlets/:outletId/payroll-runs/:month';
const PAYSLIP_PATH = '/staff/:staffId/payroll/:month';

export function createPayrollRouter(context: ServerContext): Router {
  const { db, clock, realtime } = context;
  const router = Router();

  router.get('/outlets/:outletId/payroll-months', async (request, response) => {
    const { membership, outlet } = await authoriseOutlet(context, request);

    response.json(await loadPayrollMonths(db, membership, outlet, clock.now().getTime()));
  });

  router.get(RUN_PATH, async (request, response) => {
    const { membership, outlet } = await authoriseOutlet(context, request);
    const scope = parseScope(context, request, membership);

    // One snapshot, so that a Finalise that commits meanwhile is seen wholly or not at all.
    const run = await readSnapshot(db, (snapshot) => loadPayrollRun(snapshot, scope, outlet));

    response.json(summarisePayrollRun(run));
  });

  router.post(`${RUN_PATH}/finalise`, async (request, response) => {
    const { membership, outlet } = await authoriseOutlet(context, request);
    const { month } = parseInput(payrollMonthSchema, request.params);
    const input = parseInput(finalisePayrollSchema, request.body);

    const run = await finalisePayrollRun(context, { ...input, membership, outlet, month });
    realtime.publish({ topic: 'payroll', businessId: outlet.businessId });
    realtime.publish({ topic: 'advances', businessId: outlet.businessId, outletId: outlet.id });

    response.json(summarisePayrollRun(run));
  });

  router.get(PAYSLIP_PATH, async (request, response) => {
    const target = await authorisePayslip(context, request);

    response.json(await loadPayslipDetail(db, target, target.staffId));
  });

  router.post(`${PAYSLIP_PATH}/adjustments`, async (request, response) => {
    const target = await authorisePayslip(context, request);
    const input = parseInput(createAdjustmentSchema, request.body);

    response.status(201).json(await addAdjustment(context, target, input));
  });

  router.delete(`${PAYSLIP_PATH}/adjustments/:adjustmentId`, async (request, response) => {
    const target = await authorisePayslip(context, request);

    response.json(await removeAdjustment(context, target, getPathId(request, 'adjustmentId')));
  });

  router.put(`${PAYSLIP_PATH}/advance-recovery`, async (request, response) => {
    const target = await authorisePayslip(context, request);
    const { amountPaise } = parseInput(advanceRecoverySchema, request.body);

    response.json(await setAdvanceRecovery(context, target, amountPaise));
  });

  router.put(`${PAYSLIP_PATH}/dismissed-difference`, async (request, response) => {
    const target = await authorisePayslip(context, request);
    const { amountPaise } = parseInput(dismissedDifferenceSchema, request.body);

    response.json(await setDismissedDifference(context, target, amountPaise));
  });

  router.get('/staff/:staffId/earnings', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const { membership } = await requireStaffSelfOrSupervisor(context, request.actor, staffId);
    if (membership.staffId !== staffId) {
      requireOwnerRole(membership);
    }

    response.json(await loadEarnings(db, membership, staffId, clock.now().getTime()));
  });

  return router;
}

function authoriseOutlet(context: ServerContext, request: Request): Promise<OutletAccess> {
  return requireOutletOwner(context, request.actor, getPathId(request, 'outletId'));
}

async function authorisePayslip(context: ServerContext, request: Request): Promise<PayslipTarget> {
  const staffId = getPathId(request, 'staffId');
  const { membership } = await requireStaffOwner(context, request.actor, staffId);

  return { ...parseScope(context, request, membership), staffId, actorStaffId: membership.staffId };
}

function parseScope(
  { clock }: ServerContext,
  request: Request,
  business: PayrollBusiness,
): PayrollScope {
  return {
    business,
    nowMs: clock.now().getTime(),
    ...parseInput(payrollMonthSchema, request.params),
    ...parseInput(payrollDraftQuerySchema, request.query),
  };
}
