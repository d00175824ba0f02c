import { createOutletSchema, updateOutletSchema } from '@dinbahi/domain/outlets';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import {
  requireBusinessOwner,
  requireBusinessSupervisor,
  requireOutletOwner,
  requireOutletSupervisor,
} from '../access';
import { createOutlet } from './createOutlet';
import { deleteOutlet } from './deleteOutlet';
import { listOutlets, loadOutlet } from './queries';
import { updateOutlet } from './updateOutlet';

export function createOutletsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/businesses/:businessId/outlets', async (request, response) => {
    const membership = requireBusinessSupervisor(request.actor, getPathId(request, 'businessId'));

    response.json({ outlets: await listOutlets(context, membership) });
  });

  router.post('/businesses/:businessId/outlets', async (request, response) => {
    const owner = requireBusinessOwner(request.actor, getPathId(request, 'businessId'));
    const input = parseInput(createOutletSchema, request.body);

    response.status(201).json(await createOutlet(context, owner, input));
  });

  router.get('/outlets/:outletId', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    const { membership } = await requireOutletSupervisor(context, request.actor, outletId);

    response.json(await loadOutlet(context, membership, outletId));
  });

  router.patch('/outlets/:outletId', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    const { membership } = await requireOutletSupervisor(context, request.actor, outletId);
    const outlet = await loadOutlet(context, membership, outletId);
    // Rules that span fields, such as `breakMin` against the shift length, need the merged values.
    const input = parseInput(updateOutletSchema, { ...outlet, ...request.body });

    response.json(await updateOutlet(context, membership, outlet, input));
  });

  router.delete('/outlets/:outletId', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    const { membership } = await requireOutletOwner(context, request.actor, outletId);

    await deleteOutlet(context, membership, outletId);
    response.status(204).end();
  });

  return router;
}
