import { exitWithStartupError } from '@dinbahi/server/exitWithStartupError';
import { stopOnSignals } from '@dinbahi/server/stopOnSignals';

import { createTemporaryDatabase } from './databases';
import { startDevServer } from './startDevServer';
import {
  READY_REQUEST_ID,
  type TestCommand,
  type TestRequest,
  type TestResponse,
  type TestServerAddress,
} from './testProtocol';

const database = await createTemporaryDatabase().catch(exitWithStartupError);
const server = await startDevServer({ databaseUrl: database.url }).catch(async (error) => {
  await database.drop();
  return exitWithStartupError(error);
});

async function runCommand(command: TestCommand): Promise<unknown> {
  switch (command.name) {
    case 'setTime':
      return server.clock.setTime(command.time);
    case 'listEmails':
      return server.emails;
    case 'listPushes':
      return server.pushes;
  }
}

function sendResponse(response: TestResponse): void {
  process.send?.(response);
}

stopOnSignals(async () => {
  await server.stop();
  await database.drop();
});
// The channel closes when the test process dies without stopping this one.
process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));
process.on('message', async ({ requestId, command }: TestRequest) => {
  sendResponse({ requestId, result: await runCommand(command) });
});

const address: TestServerAddress = { url: server.url, databaseUrl: database.url };
sendResponse({ requestId: READY_REQUEST_ID, result: address });
