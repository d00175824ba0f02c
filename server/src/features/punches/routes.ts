import { syncPunchesSchema } from '@dinbahi/domain/attendance';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { requireStaffSelf } from '../access';
import { loadScanContext } from './loadScanContext';
import { syncPunches } from './syncPunches';

export function createPunchesRouter(context: ServerContext): Router {
  const router = Router();

  // A batch can span a person's businesses, so syncPunches authorises each punch by its staffId.
  router.post('/punches/sync', async ({ actor, body }, response) => {
    if (actor.memberships.length === 0 && actor.deactivatedBusinessIds.length > 0) {
      throw new ApiError(
        403,
        'staff_deactivated',
        `userId=${actor.userId} has no active staff record`,
      );
    }
    const input = parseInput(syncPunchesSchema, body);

    response.json({ results: await syncPunches(context, actor, input) });
  });

  router.get('/staff/:staffId/scan-context', async (request, response) => {
    const membership = await requireStaffSelf(
      context,
      request.actor,
      getPathId(request, 'staffId'),
    );

    response.json(await loadScanContext(context, membership));
  });

  return router;
}
