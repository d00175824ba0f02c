import type { AppNotification } from '@dinbahi/domain/notifications';
import type { ChangeEvent, ServerToClientEvents } from '@dinbahi/domain/realtime';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import type { Actor } from '../features/access/actor';
import { limitToOneListener } from './limitToOneListener';

/** Clients send nothing but the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

/** What each server process does to its own connections in `rooms`. */
export type RoomCommand = { rooms: string[] } & (
  | { type: 'change'; event: ChangeEvent }
  | { type: 'notification'; notification: AppNotification }
  | { type: 'disconnect' }
);

export type SocketServer = Server<
  Record<string, never>,
  ServerToClientEvents,
  { commands: (commands: RoomCommand[]) => void },
  { actor: Actor; token: string }
>;

export function getRoomName(kind: 'session' | 'staff' | 'outlet' | 'business', id: string): string {
  return `${kind}:${id}`;
}

export function createSocketServer(adapterPool: Pool, logger: Logger): SocketServer {
  return new Server({
    serveClient: false,
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(limitToOneListener(adapterPool), {
      errorHandler: (err) => logger.warn({ err }, 'Socket.IO adapter query failed'),
    }),
  });
}
