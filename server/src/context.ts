import type { Clock } from '@dinbahi/domain/time';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { PdfRenderer } from './pdf/createPdfRenderer';
import type { PushGateway } from './push/PushGateway';
import type { Realtime } from './realtime/realtime';

/** The dependencies of every router and job. */
export interface ServerContext {
  db: Database;
  /** The pool under `db`, for libraries that take a pg pool. */
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pdfRenderer: PdfRenderer;
  pushGateway: PushGateway;
  realtime: Realtime;
}
