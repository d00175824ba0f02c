import { MINUTE_MS } from '@dinbahi/domain/time';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import type { PdfData } from '../features/pdfDocuments';
import type { PdfTask } from './worker';

const HEAP_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 16 };

/** Includes the wait for earlier tasks. Without it, a task hangs if the worker cannot start. */
const RENDER_TIMEOUT_MS = 2 * MINUTE_MS;

type PdfPool = Piscina<PdfTask, Uint8Array>;

export interface PdfRenderer {
  render<Kind extends keyof PdfData>(kind: Kind, data: PdfData[Kind]): Promise<Buffer>;
  stop(): Promise<void>;
}

/** Renders one PDF at a time in a worker thread, which starts with the first PDF. */
export function createPdfRenderer(workerUrl: URL, logger: Logger): PdfRenderer {
  let pool: PdfPool | undefined;

  return {
    async render(kind, data) {
      pool ??= startPool(workerUrl, logger);
      const signal = AbortSignal.timeout(RENDER_TIMEOUT_MS);

      return Buffer.from(await pool.run({ kind, data }, { signal }));
    },
    async stop() {
      await pool?.destroy();
    },
  };
}

function startPool(workerUrl: URL, logger: Logger): PdfPool {
  const pool: PdfPool = new Piscina({
    filename: workerUrl.href,
    // The minimum makes the pool replace a worker that runs out of memory.
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: HEAP_LIMITS,
  });
  pool.on('error', (err) => logger.error({ err }, 'PDF worker failed'));

  return pool;
}
