import type { ServerContext } from '../context';

/** A background job. It is retried with exponential backoff, so `run` must be safe to repeat. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC, for a job that runs on a schedule. */
  cron?: string;
  /** Runs with the same queue name execute one at a time, so a bulk job occupies one worker. */
  queueName?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}
