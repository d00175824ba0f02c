import { Logger as WorkerLogger, type Job as WorkerJob } from 'graphile-worker';
import type { Logger } from 'pino';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Forwards graphile-worker's messages without their metadata, which holds job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level, message, metadata) => {
    if (!metadata?.failure) {
      logger[PINO_LEVELS[level]](scope, message);
      return;
    }

    // A failed job's message embeds the error's text, which has to pass the `err` serializer.
    const { id, task_identifier: jobName, attempts } = metadata.job as WorkerJob;
    logger.error({ jobId: id, jobName, attempts, err: metadata.error }, 'Job failed');
  });
}
