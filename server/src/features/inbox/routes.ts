import { pageQuerySchema } from '@dinbahi/domain/api';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { requireStaffSelf } from '../access';
import { markBroadcastRead } from './markBroadcastRead';
import { loadInbox, loadInboxBroadcast } from './queries';

export function createInboxRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/staff/:staffId/inbox', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    await requireStaffSelf(context, request.actor, staffId);
    const page = parseInput(pageQuerySchema, request.query);

    response.json(await loadInbox(context, staffId, page));
  });

  router.get('/staff/:staffId/broadcasts/:broadcastId', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    await requireStaffSelf(context, request.actor, staffId);

    response.json(await loadInboxBroadcast(context, staffId, getPathId(request, 'broadcastId')));
  });

  router.post('/staff/:staffId/broadcasts/:broadcastId/read', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const membership = await requireStaffSelf(context, request.actor, staffId);
    const { id } = await loadInboxBroadcast(context, staffId, getPathId(request, 'broadcastId'));

    await markBroadcastRead(context, membership, id);
    response.status(204).end();
  });

  return router;
}
