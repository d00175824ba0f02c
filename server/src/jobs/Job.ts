import type { ServerContext } from '../context';

/** For a job that is enqueued by the thousand, so that other jobs never wait behind it. */
export const BULK_PRIORITY = 10;

/** A background job. It is retried with exponential backoff, so `run` must be safe to repeat. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC, for a job that runs on a schedule. */
  cron?: string;
  /** Of the runs that are due, the one with the lowest number starts first. The default is 0. */
  priority?: number;
  /** `attemptNumber` starts at 1. The queue makes 25 attempts, which span four days. */
  run(context: ServerContext, payload: Payload, attemptNumber: number): Promise<void>;
}
