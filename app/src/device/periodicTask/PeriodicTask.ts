/** One task that the system runs in the background, at most every 15 minutes and often less. */
export interface PeriodicTask {
  /** Call once from the entry file: `handler` also runs with no screen mounted. */
  defineHandler(handler: () => Promise<void>): void;
  /** Idempotent. The registration survives restarts. */
  register(): Promise<void>;
}
