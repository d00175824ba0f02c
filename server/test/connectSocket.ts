import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Opens a Socket.IO connection for the current test, and records what it receives. */
export async function connectSocket(server: { url: string }, token?: string) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => {
    socket.close();
  });

  const changes = [];
  const notifications = [];
  socket.on('change', (event) => changes.push(event));
  socket.on('notification', (notification) => notifications.push(notification));

  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, changes, notifications };
}
