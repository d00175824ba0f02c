import { auditQuerySchema } from '@dinbahi/domain/audit';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/ApiError';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { requireBusinessOwner, requireStaffOwner } from '../access';
import { listAuditEntries } from './listAuditEntries';

export function createAuditRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/businesses/:businessId/audit-entries', async (request, response) => {
    const { businessId } = requireBusinessOwner(request.actor, getPathId(request, 'businessId'));
    const query = parseInput(auditQuerySchema, request.query);
    if (query.staffId) {
      const { staff } = await requireStaffOwner(context, request.actor, query.staffId);
      if (staff.businessId !== businessId) {
        throw createNotFoundError('staffId', staff.id);
      }
    }

    response.json(await listAuditEntries(context.db, businessId, query));
  });

  return router;
}
