import { Router } from 'express';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getPathId } from '../../http/getPathId';
import { requireBusinessOwner } from '../access';
import { sendRecordsExport } from './sendRecordsExport';

/** Per process. Each export holds a pooled connection until its client has read the whole file. */
const MAX_CONCURRENT_EXPORTS = 4;

export function createRecordsExportRouter(context: ServerContext): Router {
  const router = Router();
  const exportingUserIds = new Set<string>();

  router.get('/businesses/:businessId/export', async (request, response) => {
    const owner = requireBusinessOwner(request.actor, getPathId(request, 'businessId'));
    const { userId } = request.actor;
    if (exportingUserIds.has(userId) || exportingUserIds.size >= MAX_CONCURRENT_EXPORTS) {
      const message = `Exports are limited to 1 per user and ${MAX_CONCURRENT_EXPORTS} at a time`;
      throw new ApiError(429, 'export_in_progress', message);
    }

    exportingUserIds.add(userId);
    try {
      await sendRecordsExport(context, owner, response);
    } finally {
      exportingUserIds.delete(userId);
    }
  });

  return router;
}
