import { pageQuerySchema } from '@dinbahi/domain/api';
import type { SelfieRequestDetail } from '@dinbahi/domain/selfies';
import { Router, type Request } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { sendFile } from '../../http/sendFile';
import {
  requireRecordInOwnBusiness,
  requireStaffSelf,
  requireStaffSelfOrSupervisor,
  requireStaffSupervisor,
} from '../access';
import { markSelfieRequestOpened } from './markSelfieRequestOpened';
import { listSelfieRequests, loadSelfiePhoto, loadSelfieRequest } from './queries';
import { receiveSelfieUpload } from './receiveSelfieUpload';
import { requestSelfie } from './requestSelfie';
import { submitSelfie } from './submitSelfie';

export function createSelfiesRouter(context: ServerContext): Router {
  const router = Router();

  async function loadPathSelfieRequest(request: Request): Promise<SelfieRequestDetail> {
    const selfieRequest = await loadSelfieRequest(context, getPathId(request, 'selfieRequestId'));
    await requireRecordInOwnBusiness(context, request.actor, 'selfieRequestId', selfieRequest);

    return selfieRequest;
  }

  router.post('/staff/:staffId/selfie-requests', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const access = await requireStaffSupervisor(context, request.actor, staffId);

    const selfieRequestId = await requestSelfie(context, access);

    response.status(201).json(await loadSelfieRequest(context, selfieRequestId));
  });

  router.get('/staff/:staffId/selfie-requests', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    await requireStaffSelfOrSupervisor(context, request.actor, staffId);
    const page = parseInput(pageQuerySchema, request.query);

    response.json(await listSelfieRequests(context, staffId, page));
  });

  router.get('/selfie-requests/:selfieRequestId', async (request, response) => {
    const selfieRequest = await loadPathSelfieRequest(request);
    await requireStaffSelfOrSupervisor(context, request.actor, selfieRequest.staffId);

    response.json(selfieRequest);
  });

  router.post('/selfie-requests/:selfieRequestId/open', async (request, response) => {
    const { id, staffId } = await loadPathSelfieRequest(request);
    const membership = await requireStaffSelf(context, request.actor, staffId);

    await markSelfieRequestOpened(context, membership, id);

    response.status(204).end();
  });

  router.post('/selfie-requests/:selfieRequestId/photo', async (request, response) => {
    const selfieRequest = await loadPathSelfieRequest(request);
    const membership = await requireStaffSelf(context, request.actor, selfieRequest.staffId);

    if (!selfieRequest.selfie) {
      const upload = await receiveSelfieUpload(context.clock, request, response);
      await submitSelfie(context, membership, selfieRequest, upload);
    }

    response.json(await loadSelfieRequest(context, selfieRequest.id));
  });

  router.get('/selfie-requests/:selfieRequestId/photo', async (request, response) => {
    const { id, staffId } = await loadPathSelfieRequest(request);
    await requireStaffSelfOrSupervisor(context, request.actor, staffId);

    const content = await loadSelfiePhoto(context.db, id);

    await sendFile(response, { fileName: 'selfie.jpg', mimeType: 'image/jpeg', content });
  });

  return router;
}
