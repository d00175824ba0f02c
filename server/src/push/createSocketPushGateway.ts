import { findActor } from '../features/access/actor';
import type { PushGateway, PushGatewayDependencies } from './PushGateway';
import { insertNotifications, listUndeliveredNotifications, type Push } from './queries';

/** Stores each notification and emits it over Socket.IO to the sessions that open its staff record. */
export function createSocketPushGateway(dependencies: PushGatewayDependencies): PushGateway {
  const { db, clock, realtime } = dependencies;
  const pendingPushes: Push[] = [];
  let pendingDelivery = Promise.resolve();

  async function deliverPendingPushes(): Promise<void> {
    const notifications = await insertNotifications(db, pendingPushes.splice(0), clock.now());
    notifications.forEach(realtime.emitNotification);
  }

  return {
    async register(token) {
      const actor = await findActor(dependencies, token);
      if (actor) {
        const notifications = await listUndeliveredNotifications(db, actor, clock.now());
        notifications.forEach(realtime.emitNotification);
      }
    },

    // Sends made in the same tick share one insert, so a broadcast costs one query at any size.
    send(userId, title, body, data) {
      if (pendingPushes.length === 0) {
        pendingDelivery = Promise.resolve().then(deliverPendingPushes);
      }
      pendingPushes.push({ userId, title, body, data });
      return pendingDelivery;
    },
  };
}
