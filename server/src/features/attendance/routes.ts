import { dateRangeSchema } from '@dinbahi/domain/api';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { requireOutletSupervisor, requireStaffSelfOrSupervisor } from '../access';
import { loadCalendarDays } from './loadCalendarDays';
import { loadOutletToday } from './loadOutletToday';
import { loadStaffCalendars } from './loadStaffCalendars';

export function createAttendanceRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/outlets/:outletId/today', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    const { membership } = await requireOutletSupervisor(context, request.actor, outletId);

    response.json(await loadOutletToday(context, { ...membership, outletId }));
  });

  router.get('/staff/:staffId/attendance', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const { staff } = await requireStaffSelfOrSupervisor(context, request.actor, staffId);
    const range = parseInput(dateRangeSchema, request.query);

    const filter = { businessId: staff.businessId, staffIds: [staffId], range };
    const [calendar] = await loadStaffCalendars(context.db, filter);

    response.json({ days: calendar ? await loadCalendarDays(context, calendar, range) : [] });
  });

  return router;
}
