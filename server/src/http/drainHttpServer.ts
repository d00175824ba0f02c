import type { Server } from 'node:http';

const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Stops accepting connections, and resolves when the requests in progress have been answered. */
export async function drainHttpServer(server: Server): Promise<void> {
  // `close` only ends the keep-alive connections that are idle at that moment.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);

  await new Promise((resolve) => server.close(resolve));

  clearInterval(idleCheck);
  clearTimeout(drainTimeout);
}
