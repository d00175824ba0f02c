import type { PeriodicTask } from '@dinbahi/app/src/device/periodicTask/PeriodicTask';

export interface FakePeriodicTask extends PeriodicTask {
  /** Runs the handler as the system would. Does nothing before `register`. */
  run(): Promise<void>;
}

export function createFakePeriodicTask(): FakePeriodicTask {
  let taskHandler: (() => Promise<void>) | null = null;
  let isRegistered = false;

  return {
    defineHandler(handler) {
      taskHandler = handler;
    },
    async register() {
      isRegistered = true;
    },
    async run() {
      if (isRegistered) {
        await taskHandler?.();
      }
    },
  };
}
