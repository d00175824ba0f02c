import {
  acknowledgeNotificationsSchema,
  type NotificationList,
} from '@dinbahi/domain/notifications';
import { Router } from 'express';

import type { ServerContext } from '../../context';
import { parseInput } from '../../http/parseInput';
import { listUndeliveredNotifications } from '../../push/queries';
import { acknowledgeNotifications } from './acknowledgeNotifications';

export function createNotificationsRouter(context: ServerContext): Router {
  const router = Router();
  const { db, clock } = context;

  router.get('/notifications/undelivered', async (request, response) => {
    const notifications = await listUndeliveredNotifications(db, request.actor, clock.now());

    response.json({ notifications } satisfies NotificationList);
  });

  router.post('/notifications/acknowledge', async (request, response) => {
    const { ids } = parseInput(acknowledgeNotificationsSchema, request.body);

    await acknowledgeNotifications(context, request.actor, ids);
    response.status(204).end();
  });

  return router;
}
