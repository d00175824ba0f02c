import { checkpointSchema, createCheckpointSchema } from '@dinbahi/domain/outlets';
import { type Request, Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { requireOutletSupervisor } from '../access';
import {
  allowRelocation,
  createCheckpoint,
  deactivateCheckpoint,
  renameCheckpoint,
  revokeSecret,
} from './checkpoints';
import { listActiveCheckpoints } from './queries';
import { type CheckpointIds, requireCheckpointSupervisor } from './requireCheckpointSupervisor';

export function createCheckpointsRouter(context: ServerContext): Router {
  const router = Router();

  function authoriseRequest(request: Request): Promise<CheckpointIds> {
    return requireCheckpointSupervisor(context, request.actor, getPathId(request, 'checkpointId'));
  }

  router.get('/outlets/:outletId/checkpoints', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    await requireOutletSupervisor(context, request.actor, outletId);

    response.json({ checkpoints: await listActiveCheckpoints(context.db, outletId) });
  });

  router.post('/outlets/:outletId/checkpoints', async (request, response) => {
    const outletId = getPathId(request, 'outletId');
    const { outlet } = await requireOutletSupervisor(context, request.actor, outletId);
    const input = parseInput(createCheckpointSchema, request.body);

    response.status(201).json(await createCheckpoint(context, outlet, input));
  });

  router.patch('/checkpoints/:checkpointId', async (request, response) => {
    const ids = await authoriseRequest(request);
    const { name } = parseInput(checkpointSchema, request.body);

    response.json(await renameCheckpoint(context, ids, name));
  });

  router.delete('/checkpoints/:checkpointId', async (request, response) => {
    await deactivateCheckpoint(context, await authoriseRequest(request));
    response.status(204).end();
  });

  router.post('/checkpoints/:checkpointId/allow-relocation', async (request, response) => {
    response.json(await allowRelocation(context, await authoriseRequest(request)));
  });

  router.post('/checkpoints/:checkpointId/revoke', async (request, response) => {
    response.json(await revokeSecret(context, await authoriseRequest(request)));
  });

  return router;
}
