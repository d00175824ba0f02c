import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import type { PdfData } from '../features/pdfDocuments';
import type { PdfTask } from './worker';

const MAX_OLD_GENERATION_MB = 128;
const MAX_YOUNG_GENERATION_MB = 16;

/** An idle worker exits, which frees its parsed fonts. */
const IDLE_TIMEOUT_MS = 60_000;

export interface PdfRenderer {
  render<Kind extends keyof PdfData>(kind: Kind, data: PdfData[Kind]): Promise<Buffer>;
  stop(): Promise<void>;
}

/** Renders one PDF at a time in a worker thread, so that requests are served meanwhile. */
export function createPdfRenderer(workerUrl: URL, logger: Logger): PdfRenderer {
  const pool = new Piscina<PdfTask, Uint8Array>({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_OLD_GENERATION_MB,
      maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_MB,
    },
  });
  pool.on('error', (err) => logger.error({ err }, 'PDF worker failed'));

  return {
    render: async (kind, data) => Buffer.from(await pool.run({ kind, data })),
    stop: () => pool.destroy(),
  };
}
