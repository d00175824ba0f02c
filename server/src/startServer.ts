import { createServer } from 'node:http';

import { getUploadTimeoutMs } from '@dinbahi/domain/api';
import { MAX_DOCUMENT_BYTES } from '@dinbahi/domain/documents';
import type { Clock } from '@dinbahi/domain/time';
import type { Logger } from 'pino';

import type { ServerContext } from './context';
import { createDatabase } from './db/database';
import { drainPool } from './db/drainPool';
import { migrateDatabase } from './db/migrateDatabase';
import { createPool } from './db/pool';
import { jobs } from './features/tasks';
import { createHttpApp, type HttpSettings } from './http/createHttpApp';
import { drainHttpServer } from './http/drainHttpServer';
import { listenOnPort } from './http/listenOnPort';
import { startJobRunner } from './jobs/startJobRunner';
import type { Mailer } from './mail/mailer';
import { createPdfRenderer } from './pdf/createPdfRenderer';
import type { PushGateway, PushGatewayDependencies } from './push/PushGateway';
import { acceptConnections } from './realtime/acceptConnections';
import { createAdapterPool } from './realtime/createAdapterPool';
import { createRealtime } from './realtime/realtime';
import { createSocketServer } from './realtime/socketServer';

const MAX_DATABASE_CONNECTIONS = 16;

/** Longer than the 60-second idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ServerDependencies extends HttpSettings {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  /** The address to listen on. The default is every interface. */
  host?: string;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** A module that Node can load, with the default export of `pdf/worker.ts`. */
  pdfWorkerUrl: URL;
  createPushGateway(dependencies: PushGatewayDependencies): PushGateway;
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** Migrates the database, then serves HTTP and Socket.IO and runs background jobs. */
export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { databaseUrl, clock, logger, mailer } = dependencies;

  const pool = createPool(databaseUrl, MAX_DATABASE_CONNECTIONS, logger);
  const db = createDatabase(pool);
  await migrateDatabase(pool, logger);

  const adapterPool = await createAdapterPool(databaseUrl, logger);
  const io = createSocketServer(adapterPool, logger);
  const realtime = createRealtime(io);
  const pushGateway = dependencies.createPushGateway({ db, clock, realtime });
  const pdfRenderer = createPdfRenderer(dependencies.pdfWorkerUrl, logger);
  const context: ServerContext = {
    db,
    pool,
    clock,
    logger,
    mailer,
    pdfRenderer,
    pushGateway,
    realtime,
  };
  acceptConnections(io, context);

  const httpServer = createServer(createHttpApp(context, dependencies));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.requestTimeout = getUploadTimeoutMs(MAX_DOCUMENT_BYTES);
  io.attach(httpServer);
  const port = await listenOnPort(httpServer, dependencies.port, dependencies.host);

  // Last, so that a process that fails to start has locked no job.
  const jobRunner = await startJobRunner(context, databaseUrl, jobs);

  return {
    url: `http://127.0.0.1:${port}`,
    context,
    async stop() {
      logger.info('Server stopping');
      await Promise.all([drainHttpServer(httpServer), io.close(), jobRunner.stop()]);
      realtime.flushCommands();
      await pdfRenderer.stop();
      await drainPool(pool);
      await drainPool(adapterPool);
    },
  };
}
