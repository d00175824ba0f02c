import { dateRangeSchema } from '@dinbahi/domain/api';
import {
  correctDaySchema,
  correctionDecisionSchema,
  createCorrectionRequestSchema,
  dateParameterSchema,
  markDaySchema,
  markRangeSchema,
} from '@dinbahi/domain/corrections';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import {
  requireOutletSupervisor,
  requireRecordInOwnBusiness,
  requireStaffSelf,
  requireStaffSelfOrSupervisor,
  requireStaffSupervisor,
} from '../access';
import { loadCalendarDays } from '../attendance/loadCalendarDays';
import { loadStaffCalendar } from '../attendance/loadStaffCalendars';
import { correctDay, removeCorrection } from './correctDay';
import { listCorrectionRequests, loadCorrectionRequest } from './correctionRequestQueries';
import { createCorrectionRequest, decideCorrectionRequest } from './correctionRequests';
import { loadDayRegister } from './loadDayRegister';
import { markDay, markRange } from './markAttendance';

export function createCorrectionsRouter(context: ServerContext): Router {
  const router = Router();

  router.put('/staff/:staffId/attendance/:date/correction', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const access = await requireStaffSupervisor(context, request.actor, staffId);
    const { date } = parseInput(dateParameterSchema, request.params);

    await correctDay(context, access, date, parseInput(correctDaySchema, request.body));

    const range = { from: date, to: date };
    const calendar = await loadStaffCalendar(context.db, { ...access.staff, staffId }, range);
    const [day] = await loadCalendarDays(context, calendar, range);
    response.json(day);
  });

  router.delete('/staff/:staffId/attendance/:date/correction', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const access = await requireStaffSupervisor(context, request.actor, staffId);
    const { date } = parseInput(dateParameterSchema, request.params);

    await removeCorrection(context, access, date);

    response.status(204).end();
  });

  router.post('/staff/:staffId/attendance-marks', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const access = await requireStaffSupervisor(context, request.actor, staffId);
    const input = parseInput(markRangeSchema, request.body);

    response.json({ dayCount: await markRange(context, access, input) });
  });

  router.get('/outlets/:outletId/attendance/:date', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    const access = await requireOutletSupervisor(context, request.actor, outletId);
    const { date } = parseInput(dateParameterSchema, request.params);

    response.json(await loadDayRegister(context, access, date));
  });

  router.post('/outlets/:outletId/attendance-marks', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    const access = await requireOutletSupervisor(context, request.actor, outletId);

    await markDay(context, access, parseInput(markDaySchema, request.body));

    response.status(204).end();
  });

  router.get('/staff/:staffId/correction-requests', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    await requireStaffSelfOrSupervisor(context, request.actor, staffId);
    const range = parseInput(dateRangeSchema, request.query);

    response.json({ correctionRequests: await listCorrectionRequests(context.db, staffId, range) });
  });

  router.post('/correction-requests', async (request, response) => {
    const input = parseInput(createCorrectionRequestSchema, request.body);
    const membership = await requireStaffSelf(context, request.actor, input.staffId);

    await createCorrectionRequest(context, membership, input);

    response.status(201).json(await loadCorrectionRequest(context.db, input.id));
  });

  router.post('/correction-requests/:correctionRequestId/decision', async (request, response) => {
    const correctionRequestId = getPathId(request, 'correctionRequestId');
    const correctionRequest = await loadCorrectionRequest(context.db, correctionRequestId);
    const { actor } = request;
    await requireRecordInOwnBusiness(context, actor, 'correctionRequestId', correctionRequest);
    const access = await requireStaffSupervisor(context, actor, correctionRequest.staffId);
    const input = parseInput(correctionDecisionSchema, request.body);

    await decideCorrectionRequest(context, access, correctionRequest, input);

    response.json({ ...correctionRequest, ...input });
  });

  return router;
}
