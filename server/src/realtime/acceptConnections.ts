import type { ErrorCode } from '@dinbahi/domain/api';

import type { ServerContext } from '../context';
import { findActor, type Actor } from '../features/access/actor';
import { getRoomName, type SocketServer } from './socketServer';

function listActorRooms(actor: Actor): string[] {
  const rooms = [getRoomName('session', actor.sessionId)];

  for (const { staffId, role, businessId, outletId } of actor.memberships) {
    rooms.push(getRoomName('staff', staffId));
    if (role === 'owner') {
      rooms.push(getRoomName('business', businessId));
    }
    if (role === 'manager' && outletId) {
      rooms.push(getRoomName('outlet', outletId));
    }
  }
  return rooms;
}

/** The client receives `code` as the message of its `connect_error` event. */
function createHandshakeError(code: ErrorCode): Error {
  return new Error(code);
}

/** Accepts connections whose handshake has a session token in `auth.token`. */
export function acceptConnections(io: SocketServer, context: ServerContext): void {
  io.use(async (socket, next) => {
    const token: unknown = socket.handshake.auth.token;

    try {
      const actor = typeof token === 'string' && (await findActor(context, token));
      if (!actor) {
        return next(createHandshakeError('unauthenticated'));
      }
      socket.data = { actor, token };
      next();
    } catch (err) {
      context.logger.error({ err }, 'Socket.IO handshake failed');
      next(createHandshakeError('service_unavailable'));
    }
  });

  io.on('connection', async (socket) => {
    await socket.join(listActorRooms(socket.data.actor));
    await context.pushGateway
      .register(socket.data.token)
      .catch((err) => context.logger.warn({ err }, 'Push registration failed'));
  });
}
