import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Returns the port that `server` listens on, which the system selects when `port` is 0. */
export async function listenOnPort(server: Server, port: number, host?: string): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    throw new Error('PORT is unavailable', { cause });
  }

  return (server.address() as AddressInfo).port;
}
