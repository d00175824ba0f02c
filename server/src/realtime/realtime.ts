import type { AppNotification } from '@dinbahi/domain/notifications';
import type { ChangeEvent } from '@dinbahi/domain/realtime';

import { getRoomName, type RoomCommand, type SocketServer } from './socketServer';

/** Commands are relayed to other processes in batches, so a burst of scans costs one NOTIFY. */
const RELAY_DELAY_MS = 50;

/** Call these after the transaction has committed: clients react by reading the database. */
export interface Realtime {
  publish(event: ChangeEvent): void;
  emitNotification(notification: AppNotification): void;
  /** Rooms are fixed at connection. A client that reconnects is authorised again. */
  disconnectSession(sessionId: string): void;
  disconnectStaff(staffId: string): void;
  /** Relays the pending commands to the other processes now. */
  flushCommands(): void;
}

function listChangeRooms({ businessId, outletId, staffId }: ChangeEvent): string[] {
  const rooms = [getRoomName('business', businessId)];
  if (outletId) {
    rooms.push(getRoomName('outlet', outletId));
  }
  if (staffId) {
    rooms.push(getRoomName('staff', staffId));
  }
  return rooms;
}

function runCommand(io: SocketServer, command: RoomCommand): void {
  const sockets = io.local.to(command.rooms);

  switch (command.type) {
    case 'change':
      sockets.emit('change', command.event);
      break;
    case 'notification':
      sockets.emit('notification', command.notification);
      break;
    case 'disconnect':
      sockets.disconnectSockets(true);
  }
}

export function createRealtime(io: SocketServer): Realtime {
  const pendingCommands: RoomCommand[] = [];

  function flushCommands(): void {
    if (pendingCommands.length > 0) {
      io.serverSideEmit('commands', pendingCommands.splice(0));
    }
  }

  function dispatchCommand(command: RoomCommand): void {
    runCommand(io, command);

    if (pendingCommands.length === 0) {
      setTimeout(flushCommands, RELAY_DELAY_MS);
    }
    pendingCommands.push(command);
  }

  io.on('commands', (commands) => commands.forEach((command) => runCommand(io, command)));

  return {
    publish(event) {
      dispatchCommand({ type: 'change', rooms: listChangeRooms(event), event });
    },
    emitNotification(notification) {
      const rooms = [getRoomName('staff', notification.data.staffId)];
      dispatchCommand({ type: 'notification', rooms, notification });
    },
    disconnectSession(sessionId) {
      dispatchCommand({ type: 'disconnect', rooms: [getRoomName('session', sessionId)] });
    },
    disconnectStaff(staffId) {
      dispatchCommand({ type: 'disconnect', rooms: [getRoomName('staff', staffId)] });
    },
    flushCommands,
  };
}
