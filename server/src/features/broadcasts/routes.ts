import { pageQuerySchema } from '@dinbahi/domain/api';
import {
  type Broadcast,
  createBroadcastSchema,
  recipientQuerySchema,
} from '@dinbahi/domain/broadcasts';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/ApiError';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import {
  type Actor,
  type ActorMembership,
  createForbiddenError,
  findMembership,
  isOutletSupervisor,
  requireBusinessSupervisor,
  requireScopeSupervisor,
} from '../access';
import { findBroadcast, listBroadcasts, listRecipients } from './queries';
import { sendBroadcast } from './sendBroadcast';

export function createBroadcastsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/businesses/:businessId/broadcasts', async (request, response) => {
    const membership = requireBusinessSupervisor(request.actor, getPathId(request, 'businessId'));
    const page = parseInput(pageQuerySchema, request.query);

    response.json(await listBroadcasts(context.db, membership, page));
  });

  router.post('/businesses/:businessId/broadcasts', async (request, response) => {
    const businessId = getPathId(request, 'businessId');
    const membership = requireBusinessSupervisor(request.actor, businessId);
    const input = parseInput(createBroadcastSchema, request.body);
    await requireScopeSupervisor(context, request.actor, { businessId, outletId: input.outletId });

    await sendBroadcast(context, membership, input);

    response.status(201).json(await findBroadcast(context.db, input.id));
  });

  router.get('/broadcasts/:broadcastId', async (request, response) => {
    const broadcastId = getPathId(request, 'broadcastId');
    const { broadcast } = await requireBroadcastSupervisor(context, request.actor, broadcastId);

    response.json(broadcast);
  });

  router.get('/broadcasts/:broadcastId/recipients', async (request, response) => {
    const broadcastId = getPathId(request, 'broadcastId');
    const { membership } = await requireBroadcastSupervisor(context, request.actor, broadcastId);
    const query = parseInput(recipientQuerySchema, request.query);

    response.json(await listRecipients(context, membership, broadcastId, query));
  });

  return router;
}

/** Allows the owner, and for a broadcast to one outlet also its managers. */
async function requireBroadcastSupervisor(
  { db }: ServerContext,
  actor: Actor,
  broadcastId: string,
): Promise<{ membership: ActorMembership; broadcast: Broadcast }> {
  const broadcast = await findBroadcast(db, broadcastId);

  const membership = broadcast && findMembership(actor, broadcast.businessId);
  if (!membership) {
    throw createNotFoundError('broadcastId', broadcastId);
  }
  if (!isOutletSupervisor(membership, broadcast.outletId)) {
    throw createForbiddenError(`the owner or a manager of outletId=${broadcast.outletId}`);
  }
  return { membership, broadcast };
}
