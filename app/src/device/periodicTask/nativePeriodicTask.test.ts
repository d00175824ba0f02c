import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { nativePeriodicTask } from './nativePeriodicTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

function runTask(handler) {
  nativePeriodicTask.defineHandler(handler);
  return defineTask.mock.lastCall[1]();
}

it('registers with an interval of 15 minutes', async () => {
  await nativePeriodicTask.register();

  expect(registerTaskAsync).toHaveBeenCalledWith('periodic-sync', { minimumInterval: 15 });
});

it('reports success when the handler resolves', async () => {
  expect(await runTask(async () => {})).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the handler rejects', async () => {
  expect(await runTask(() => Promise.reject(new Error('Offline')))).toBe(
    BackgroundTaskResult.Failed,
  );
});
