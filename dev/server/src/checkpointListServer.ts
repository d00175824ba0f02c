import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { encodeCheckpointCode } from '@dinbahi/domain/attendance';
import type { Database } from '@dinbahi/server/db/database';
import { drainHttpServer } from '@dinbahi/server/http/drainHttpServer';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** A checkpoint's QR code text, and the position at which a scan of it is valid. */
interface ListedCheckpoint {
  id: string;
  name: string;
  outletName: string;
  payload: string;
  lat: number;
  lng: number;
}

interface CheckpointListServer {
  url: string;
  stop(): Promise<void>;
}

async function listCheckpoints(db: Database): Promise<ListedCheckpoint[]> {
  const rows = await db
    .selectFrom('checkpoints')
    .innerJoin('outlets', 'outlets.id', 'checkpoints.outletId')
    .select(({ fn }) => [
      'checkpoints.id',
      'checkpoints.name',
      'checkpoints.secret',
      'outlets.name as outletName',
      fn.coalesce('checkpoints.lat', 'outlets.lat').as('lat'),
      fn.coalesce('checkpoints.lng', 'outlets.lng').as('lng'),
    ])
    .where('checkpoints.deactivatedAt', 'is', null)
    .where('outlets.deletedAt', 'is', null)
    .orderBy('checkpoints.createdAt', 'desc')
    .orderBy('checkpoints.name')
    .execute();

  return rows.map(({ secret, ...row }) => ({
    ...row,
    payload: encodeCheckpointCode({ checkpointId: row.id, secret }),
  }));
}

/**
 * Answers every request with `{ checkpoints }`, for the preview's fake camera. The list holds
 * secrets, so it is served only on loopback and to pages from loopback.
 */
export async function startCheckpointListServer(
  db: Database,
  port: number,
): Promise<CheckpointListServer> {
  const server = createServer(async (request, response) => {
    const { origin = '' } = request.headers;
    if (LOOPBACK_ORIGIN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
    }

    try {
      const body = JSON.stringify({ checkpoints: await listCheckpoints(db) });
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(body);
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => drainHttpServer(server),
  };
}
