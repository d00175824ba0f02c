import { pageQuerySchema } from '@dinbahi/domain/api';
import {
  createLeaveRequestSchema,
  getYear,
  leaveDecisionSchema,
  pendingLeaveQuerySchema,
  updateLeaveTypeSchema,
} from '@dinbahi/domain/leave';
import { getCurrentDate } from '@dinbahi/domain/time';
import { Router, type Request } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import {
  requireBusinessMember,
  requireBusinessOwner,
  requireBusinessSupervisor,
  requireRecordInOwnBusiness,
  requireScopeSupervisor,
  requireStaffSelfOrSupervisor,
  requireStaffSupervisor,
  type PersonalRecord,
} from '../access';
import { cancelLeaveRequest, decideLeaveRequest } from './changeLeaveStatus';
import { recordLeave, requestLeave } from './createLeaveRequest';
import { listLeaveTypes, updateLeaveType } from './leaveTypes';
import { loadLeaveContext } from './loadLeaveContext';
import {
  listLeaveHistory,
  listPendingLeave,
  loadLeaveRequest,
  requireLeaveRequestRow,
} from './queries';

export function createLeaveRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/businesses/:businessId/leave-types', async (request, response) => {
    const { businessId } = requireBusinessMember(request.actor, getPathId(request, 'businessId'));

    response.json({ leaveTypes: await listLeaveTypes(context.db, businessId) });
  });

  router.patch('/businesses/:businessId/leave-types/:leaveTypeId', async (request, response) => {
    const membership = requireBusinessOwner(request.actor, getPathId(request, 'businessId'));
    const leaveTypeId = getPathId(request, 'leaveTypeId');
    const input = parseInput(updateLeaveTypeSchema, request.body);

    response.json(await updateLeaveType(context, membership, leaveTypeId, input));
  });

  router.get('/businesses/:businessId/pending-leave-requests', async (request, response) => {
    const membership = requireBusinessSupervisor(request.actor, getPathId(request, 'businessId'));
    const query = parseInput(pendingLeaveQuerySchema, request.query);
    if (query.outletId) {
      const scope = { businessId: membership.businessId, outletId: query.outletId };
      await requireScopeSupervisor(context, request.actor, scope);
    }

    response.json(await listPendingLeave(context, membership, query));
  });

  router.get('/staff/:staffId/leave-context', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const { membership } = await requireStaffSelfOrSupervisor(context, request.actor, staffId);

    const { businessId, timeZone } = membership;
    const year = getYear(getCurrentDate(context.clock, timeZone));
    const years = { fromYear: year - 1, toYear: year + 1 };

    response.json(await loadLeaveContext(context.db, { businessId, staffId }, years));
  });

  router.get('/staff/:staffId/leave-requests', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    await requireStaffSelfOrSupervisor(context, request.actor, staffId);
    const page = parseInput(pageQuerySchema, request.query);

    response.json(await listLeaveHistory(context.db, staffId, page));
  });

  router.post('/leave-requests', async (request, response) => {
    const input = parseInput(createLeaveRequestSchema, request.body);
    const access = await requireStaffSelfOrSupervisor(context, request.actor, input.staffId);

    if (access.membership.staffId === input.staffId) {
      await requestLeave(context, access, input);
    } else {
      await recordLeave(context, access, input);
    }

    response.status(201).json(await loadLeaveRequest(context.db, input.id));
  });

  router.post('/leave-requests/:leaveRequestId/decision', async (request, response) => {
    const { id: leaveRequestId, staffId } = await loadPathLeaveRequest(context, request);
    const access = await requireStaffSupervisor(context, request.actor, staffId);
    const input = parseInput(leaveDecisionSchema, request.body);

    await decideLeaveRequest(context, access, leaveRequestId, input);

    response.json(await loadLeaveRequest(context.db, leaveRequestId));
  });

  router.post('/leave-requests/:leaveRequestId/cancel', async (request, response) => {
    const { id: leaveRequestId, staffId } = await loadPathLeaveRequest(context, request);
    const access = await requireStaffSelfOrSupervisor(context, request.actor, staffId);

    await cancelLeaveRequest(context, access, leaveRequestId);

    response.json(await loadLeaveRequest(context.db, leaveRequestId));
  });

  return router;
}

async function loadPathLeaveRequest(
  context: ServerContext,
  request: Request,
): Promise<PersonalRecord> {
  const row = await requireLeaveRequestRow(context.db, getPathId(request, 'leaveRequestId'));
  await requireRecordInOwnBusiness(context, request.actor, 'leaveRequestId', row);

  return row;
}
