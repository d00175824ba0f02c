import {
  createDocumentSchema,
  getDocumentExtension,
  MAX_DOCUMENT_BYTES,
} from '@dinbahi/domain/documents';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { receiveUpload } from '../../http/receiveUpload';
import { sendFile } from '../../http/sendFile';
import { requireStaffSelfOrSupervisor, requireStaffSupervisor } from '../access';
import { addDocument, deleteDocument } from './changeDocuments';
import { listDocuments, loadDocumentFile } from './queries';

export function createDocumentsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/staff/:staffId/documents', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    await requireStaffSelfOrSupervisor(context, request.actor, staffId);

    response.json({ documents: await listDocuments(context.db, staffId) });
  });

  router.post('/staff/:staffId/documents', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const access = await requireStaffSupervisor(context, request.actor, staffId);
    const { content, fields } = await receiveUpload(request, response, {
      fieldName: 'file',
      maxBytes: MAX_DOCUMENT_BYTES,
    });
    const input = parseInput(createDocumentSchema, fields);

    response.status(201).json(await addDocument(context, access, input, content));
  });

  router.get('/staff/:staffId/documents/:documentId/file', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const documentId = getPathId(request, 'documentId');
    await requireStaffSelfOrSupervisor(context, request.actor, staffId);

    const { name, mimeType, content } = await loadDocumentFile(context.db, staffId, documentId);
    const fileName = `${name}.${getDocumentExtension(mimeType)}`;

    await sendFile(response, { fileName, mimeType, content });
  });

  router.delete('/staff/:staffId/documents/:documentId', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    const access = await requireStaffSupervisor(context, request.actor, staffId);

    await deleteDocument(context, access, getPathId(request, 'documentId'));
    response.status(204).end();
  });

  return router;
}
