import {
  createBusinessSchema,
  deleteBusinessSchema,
  updateBusinessSchema,
} from '@dinbahi/domain/businesses';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { requireBusinessOwner, requireFullSession } from '../access';
import { loadBusinessSettings, updateBusinessSettings } from './businessSettings';
import { createBusiness } from './createBusiness';
import { deleteBusiness } from './deleteBusiness';

export function createBusinessesRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/businesses', async (request, response) => {
    requireFullSession(request.actor);
    const input = parseInput(createBusinessSchema, request.body);

    response.status(201).json(await createBusiness(context, request.actor, input));
  });

  router.get('/businesses/:businessId', async (request, response) => {
    const { businessId } = requireBusinessOwner(request.actor, getPathId(request, 'businessId'));

    response.json(await loadBusinessSettings(context.db, businessId));
  });

  router.patch('/businesses/:businessId', async (request, response) => {
    const owner = requireBusinessOwner(request.actor, getPathId(request, 'businessId'));
    const input = parseInput(updateBusinessSchema, request.body);

    response.json(await updateBusinessSettings(context, owner.businessId, input));
  });

  router.delete('/businesses/:businessId', async (request, response) => {
    const owner = requireBusinessOwner(request.actor, getPathId(request, 'businessId'));
    const { confirmationName } = parseInput(deleteBusinessSchema, request.body);

    await deleteBusiness(context, owner, confirmationName);
    response.status(204).end();
  });

  return router;
}
