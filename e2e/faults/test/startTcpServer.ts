import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Listens on loopback until the current test ends. */
export async function startTcpServer(handleConnection: (socket: Socket) => void, port = 0) {
  const server = createServer(handleConnection).listen(port, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
  });

  return { port: server.address().port, firstConnection: once(server, 'connection') };
}
