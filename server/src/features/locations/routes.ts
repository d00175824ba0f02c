import { dateParameterSchema } from '@dinbahi/domain/corrections';
import { buildTrail, syncPingsSchema, trackingStatusSchema } from '@dinbahi/domain/locations';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { requireOutletSupervisor, requireStaffSelf, requireStaffSelfOrSupervisor } from '../access';
import { loadFieldStaff } from './loadFieldStaff';
import { loadTrails } from './loadTrails';
import { saveTrackingStatus } from './saveTrackingStatus';
import { syncPings } from './syncPings';

export function createLocationsRouter(context: ServerContext): Router {
  const router = Router();

  // A batch can span a person's businesses, so syncPings authorises each ping by its staffId.
  router.post('/location-pings/sync', async ({ actor, body }, response) => {
    response.json(await syncPings(context, actor, parseInput(syncPingsSchema, body)));
  });

  router.put('/staff/:staffId/tracking-status', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const membership = await requireStaffSelf(context, request.actor, staffId);
    const { status } = parseInput(trackingStatusSchema, request.body);

    await saveTrackingStatus(context, membership, status);

    response.status(204).end();
  });

  router.get('/outlets/:outletId/field-staff', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    const access = await requireOutletSupervisor(context, request.actor, outletId);

    response.json({ entries: await loadFieldStaff(context, access) });
  });

  router.get('/staff/:staffId/trails/:date', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const { staff } = await requireStaffSelfOrSupervisor(context, request.actor, staffId);
    const { date } = parseInput(dateParameterSchema, request.params);

    const trailsByStaffId = await loadTrails(context.db, {
      businessId: staff.businessId,
      staffIds: [staffId],
      range: { from: date, to: date },
    });

    response.json(trailsByStaffId.get(staffId)?.[0] ?? { date, ...buildTrail([], []) });
  });

  return router;
}
