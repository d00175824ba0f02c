import {
  importOptionsSchema,
  importTemplateQuerySchema,
  MAX_IMPORT_BYTES,
  type StaffImportPreview,
  TEMPLATE_HEADERS,
} from '@dinbahi/domain/staffImport';
import { type Request, type Response, Router } from 'express';

import type { ServerContext } from '../../context';
import { createCsvStream, CSV_CONTENT_TYPE } from '../../csv';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { receiveUpload } from '../../http/receiveUpload';
import { sendFile } from '../../http/sendFile';
import { requireOutletSupervisor } from '../access';
import { readStaffFile } from './files/readStaffFile';
import { importStaff } from './importStaff';
import { type ImportRequest, loadImportRows } from './loadImportRows';

// Reading a file blocks the event loop, so one user must not be able to do it continuously.
const UPLOAD_LIMIT: RateLimit = { name: 'staff_import', maxRequests: 60, windowSeconds: 600 };

async function receiveImport(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<ImportRequest> {
  const { actor } = request;
  const access = await requireOutletSupervisor(context, actor, getPathId(request, 'outletId'));
  await enforceRateLimit(context, UPLOAD_LIMIT, actor.userId);

  const { content, fields } = await receiveUpload(request, response, {
    fieldName: 'file',
    maxBytes: MAX_IMPORT_BYTES,
  });
  const options = parseInput(importOptionsSchema, fields);

  return { ...access, ...(await readStaffFile(content, options.sheetName)), options };
}

export function createStaffImportRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/outlets/:outletId/staff-imports/template', async (request, response) => {
    await requireOutletSupervisor(context, request.actor, getPathId(request, 'outletId'));
    const { language } = parseInput(importTemplateQuerySchema, request.query);

    await sendFile(response, {
      fileName: 'staff-template.csv',
      mimeType: CSV_CONTENT_TYPE,
      content: createCsvStream([TEMPLATE_HEADERS[language]]),
    });
  });

  router.post('/outlets/:outletId/staff-imports/preview', async (request, response) => {
    const importRequest = await receiveImport(context, request, response);
    const { table, sheetNames } = importRequest;

    response.json({
      sheetName: table.sheet.name,
      sheetNames,
      columns: table.columns,
      rows: await loadImportRows(context.db, importRequest, context.clock.now()),
    } satisfies StaffImportPreview);
  });

  router.post('/outlets/:outletId/staff-imports', async (request, response) => {
    const importRequest = await receiveImport(context, request, response);

    response.status(201).json(await importStaff(context, importRequest));
  });

  return router;
}
