import {
  deleteAccountSchema,
  deleteAccountWithCodeSchema,
  requestCodeSchema,
  updateProfileSchema,
  verifyCodeSchema,
} from '@dinbahi/domain/auth';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getAddressKey } from '../../http/getAddressKey';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { requireBusinessOwner, requireFullSession, requireStaffOwner } from '../access';
import { loadAccount, renameUser } from './account';
import { deleteAccount, deleteAccountWithCode } from './deleteAccount';
import { requestSignInCode } from './requestSignInCode';
import { revokeOtherSessions, revokeSession } from './sessions';
import { shareSignInCode } from './shareSignInCode';
import { listSignInRequests } from './signInRequests';
import { verifySignInCode } from './verifySignInCode';

/** Lets 1,000 staff behind one Wi-Fi address each request and enter a code, with a retry. */
const ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'sign_in_address',
  maxRequests: 3000,
  windowSeconds: 900,
};

export function createSignInRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/request', async (request, response) => {
    const input = parseInput(requestCodeSchema, request.body);
    await enforceRateLimit(context, ADDRESS_RATE_LIMIT, getAddressKey(request.ip));

    await requestSignInCode(context, input);
    response.json({});
  });

  router.post('/auth/verify', async (request, response) => {
    const input = parseInput(verifyCodeSchema, request.body);
    await enforceRateLimit(context, ADDRESS_RATE_LIMIT, getAddressKey(request.ip));

    response.json(await verifySignInCode(context, input));
  });

  router.post('/auth/delete-account', async (request, response) => {
    const input = parseInput(deleteAccountWithCodeSchema, request.body);
    await enforceRateLimit(context, ADDRESS_RATE_LIMIT, getAddressKey(request.ip));

    await deleteAccountWithCode(context, input);
    response.status(204).end();
  });

  return router;
}

export function createAccountRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/sign-out', async (request, response) => {
    await revokeSession(context, request.actor.sessionId);
    response.status(204).end();
  });

  router.post('/auth/sign-out-others', async (request, response) => {
    await revokeOtherSessions(context, request.actor);
    response.status(204).end();
  });

  router.get('/me', async (request, response) => {
    response.json(await loadAccount(context.db, request.actor));
  });

  router.patch('/me', async (request, response) => {
    requireFullSession(request.actor);
    const { name } = parseInput(updateProfileSchema, request.body);

    response.json(await renameUser(context.db, request.actor, name));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, request.actor, parseInput(deleteAccountSchema, request.body));
    response.status(204).end();
  });

  router.get('/businesses/:businessId/sign-in-requests', async (request, response) => {
    const { businessId } = requireBusinessOwner(request.actor, getPathId(request, 'businessId'));

    response.json({ signInRequests: await listSignInRequests(context, businessId) });
  });

  router.post('/staff/:staffId/sign-in-code', async (request, response) => {
    const access = await requireStaffOwner(context, request.actor, getPathId(request, 'staffId'));

    response.json(await shareSignInCode(context, access));
  });

  return router;
}
