import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { PeriodicTask } from './PeriodicTask';

const TASK_NAME = 'periodic-sync';
const MIN_INTERVAL_MIN = 15;

export const nativePeriodicTask: PeriodicTask = {
  defineHandler(handler) {
    defineTask(TASK_NAME, async () => {
      try {
        await handler();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    });
  },
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MIN }),
};
