import { acceptInviteSchema } from '@dinbahi/domain/staff';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getAddressKey } from '../../http/getAddressKey';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { requireStaffSupervisor } from '../access';
import { acceptInvite } from './acceptInvite';
import { reissueInvite } from './reissueInvite';

const ACCOUNT_RATE_LIMIT: RateLimit = {
  name: 'invite_account',
  maxRequests: 10,
  windowSeconds: 900,
};

/** Bounds guesses spread over many accounts, and still lets 1,000 staff join from one Wi-Fi. */
const ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'invite_address',
  maxRequests: 1500,
  windowSeconds: 900,
};

export function createInvitesRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/invites/accept', async (request, response) => {
    const { scopeStaffId, userId } = request.actor;
    await enforceRateLimit(context, ACCOUNT_RATE_LIMIT, scopeStaffId ?? userId);
    await enforceRateLimit(context, ADDRESS_RATE_LIMIT, getAddressKey(request.ip));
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
