import { dateParameterSchema, reviewFilterSchema } from '@dinbahi/domain/corrections';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { requireOutletSupervisor, requireStaffSupervisor } from '../access';
import { dismissReview } from './dismissReview';
import { loadOutletReviews } from './loadOutletReviews';

export function createReviewsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/outlets/:outletId/reviews', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    const access = await requireOutletSupervisor(context, request.actor, outletId);
    const filter = parseInput(reviewFilterSchema, request.query);

    response.json(await loadOutletReviews(context, access, filter));
  });

  router.post('/staff/:staffId/attendance/:date/dismiss-review', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const access = await requireStaffSupervisor(context, request.actor, staffId);
    const { date } = parseInput(dateParameterSchema, request.params);

    await dismissReview(context, access, date);

    response.status(204).end();
  });

  return router;
}
