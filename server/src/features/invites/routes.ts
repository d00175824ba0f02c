import { acceptInviteSchema } from '@dinbahi/domain/staff';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { requireStaffSupervisor } from '../access';
import { acceptInvite } from './acceptInvite';
import { reissueInvite } from './reissueInvite';

const ACCEPT_RATE_LIMIT: RateLimit = { name: 'invite_accept', maxRequests: 10, windowSeconds: 900 };

export function createInvitesRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/invites/accept', async (request, response) => {
    await enforceRateLimit(context, ACCEPT_RATE_LIMIT, request.actor.userId);
    const { inviteCode } = parseInput(acceptInviteSchema, request.body);

    response.json(await acceptInvite(context, request.actor, inviteCode));
  });

  router.post('/staff/:staffId/invite', async (request, response) => {
    const access = await requireStaffSupervisor(
      context,
      request.actor,
      getPathId(request, 'staffId'),
    );

    response.json(await reissueInvite(context, access));
  });

  return router;
}
