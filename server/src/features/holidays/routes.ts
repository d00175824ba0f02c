import { createHolidaySchema, holidayQuerySchema } from '@dinbahi/domain/outlets';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/ApiError';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import {
  findMembership,
  requireBusinessMember,
  requireBusinessSupervisor,
  requireScopeSupervisor,
} from '../access';
import { createHoliday, deleteHoliday } from './holidays';
import { findHoliday, listHolidays } from './queries';

export function createHolidaysRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/businesses/:businessId/holidays', async (request, response) => {
    const membership = requireBusinessMember(request.actor, getPathId(request, 'businessId'));
    const { year } = parseInput(holidayQuerySchema, request.query);

    response.json({ holidays: await listHolidays(context.db, membership, year) });
  });

  router.post('/businesses/:businessId/holidays', async (request, response) => {
    const businessId = getPathId(request, 'businessId');
    requireBusinessSupervisor(request.actor, businessId);
    const holiday = { ...parseInput(createHolidaySchema, request.body), businessId };
    await requireScopeSupervisor(context, request.actor, holiday);

    response.status(201).json(await createHoliday(context, holiday));
  });

  router.delete('/holidays/:holidayId', async (request, response) => {
    const holidayId = getPathId(request, 'holidayId');
    const holiday = await findHoliday(context.db, holidayId);
    if (!holiday || !findMembership(request.actor, holiday.businessId)) {
      throw createNotFoundError('holidayId', holidayId);
    }
    await requireScopeSupervisor(context, request.actor, holiday);

    await deleteHoliday(context, holiday);
    response.status(204).end();
  });

  return router;
}
