import {
  canEditStaff,
  createStaffSchema,
  deactivateStaffSchema,
  reactivateStaffSchema,
  setOwnScheduleSchema,
  setPayTermsSchema,
  setRoleSchema,
  staffQuerySchema,
  transferStaffSchema,
  updateStaffSchema,
} from '@dinbahi/domain/staff';
import { getCurrentDate } from '@dinbahi/domain/time';
import { type Request, Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import {
  createForbiddenError,
  requireBusinessSupervisor,
  requireOutletSupervisor,
  requireScopeSupervisor,
  requireStaffOwner,
  requireStaffSelfOrSupervisor,
  requireStaffSupervisor,
  type StaffAccess,
} from '../access';
import { redactInvite } from './accessControl';
import { createStaff } from './createStaff';
import { setOwnSchedule, setPayTerms, transferStaff } from './datedChanges';
import { listStaff, loadStaffDetail } from './queries';
import { resetAccess } from './resetAccess';
import { setRole } from './setRole';
import { deactivateStaff, reactivateStaff } from './statusChanges';
import { updateProfile } from './updateProfile';

async function requireStaffEditor(context: ServerContext, request: Request): Promise<StaffAccess> {
  const access = await requireStaffSupervisor(
    context,
    request.actor,
    getPathId(request, 'staffId'),
  );
  if (!canEditStaff(access.membership.role, access.staff.role)) {
    throw createForbiddenError(`role=owner to change a record with role=${access.staff.role}`);
  }
  return access;
}

export function createStaffRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/outlets/:outletId/staff', async (request, response) => {
    const access = await requireOutletSupervisor(
      context,
      request.actor,
      getPathId(request, 'outletId'),
    );
    const input = parseInput(createStaffSchema, request.body);

    response.status(201).json(await createStaff(context, access, input));
  });

  router.get('/businesses/:businessId/staff', async (request, response) => {
    const businessId = getPathId(request, 'businessId');
    const membership = requireBusinessSupervisor(request.actor, businessId);
    const query = parseInput(staffQuerySchema, request.query);
    if (query.outletId) {
      await requireScopeSupervisor(context, request.actor, {
        businessId,
        outletId: query.outletId,
      });
    }

    const outletId = membership.outletId ?? query.outletId;
    const today = getCurrentDate(context.clock, membership.timeZone);
    const page = await listStaff(context.db, { ...query, businessId, outletId }, today);
    const staff = page.staff.map((record) => redactInvite(membership.role, record));
    response.json({ ...page, staff });
  });

  router.get('/staff/:staffId', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const { membership } = await requireStaffSelfOrSupervisor(context, request.actor, staffId);

    const today = getCurrentDate(context.clock, membership.timeZone);
    const staff = await loadStaffDetail(context.db, staffId, today);
    response.json(redactInvite(membership.role, staff));
  });

  router.patch('/staff/:staffId', async (request, response) => {
    const access = await requireStaffEditor(context, request);
    const input = parseInput(updateStaffSchema, request.body);

    response.json(await updateProfile(context, access, input));
  });

  router.put('/staff/:staffId/pay-terms', async (request, response) => {
    const access = await requireStaffEditor(context, request);
    const input = parseInput(setPayTermsSchema, request.body);

    response.json(await setPayTerms(context, access, input));
  });

  router.put('/staff/:staffId/schedule', async (request, response) => {
    const access = await requireStaffEditor(context, request);
    const input = parseInput(setOwnScheduleSchema, request.body);

    response.json(await setOwnSchedule(context, access, input));
  });

  router.put('/staff/:staffId/role', async (request, response) => {
    const access = await requireStaffOwner(context, request.actor, getPathId(request, 'staffId'));
    const input = parseInput(setRoleSchema, request.body);

    response.json(await setRole(context, access, input));
  });

  router.post('/staff/:staffId/transfer', async (request, response) => {
    const access = await requireStaffOwner(context, request.actor, getPathId(request, 'staffId'));
    const input = parseInput(transferStaffSchema, request.body);

    response.json(await transferStaff(context, access, input));
  });

  router.post('/staff/:staffId/deactivate', async (request, response) => {
    const access = await requireStaffEditor(context, request);
    const input = parseInput(deactivateStaffSchema, request.body);

    response.json(await deactivateStaff(context, access, input));
  });

  router.post('/staff/:staffId/reactivate', async (request, response) => {
    const access = await requireStaffEditor(context, request);
    const input = parseInput(reactivateStaffSchema, request.body);

    response.json(await reactivateStaff(context, access, input));
  });

  router.post('/staff/:staffId/reset-access', async (request, response) => {
    const access = await requireStaffOwner(context, request.actor, getPathId(request, 'staffId'));

    response.json(await resetAccess(context, access));
  });

  return router;
}
