import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { RecordedPush } from './fakePushGateway';
import type { ReceivedEmail } from './mailSink';
import {
  READY_REQUEST_ID,
  type TestCommand,
  type TestRequest,
  type TestResponse,
  type TestServerAddress,
} from './testProtocol';

export interface TestServerProcess extends TestServerAddress {
  /** Freezes the server's clock at an ISO instant or epoch milliseconds. */
  setTime(time: string | number): Promise<void>;
  listEmails(): Promise<ReceivedEmail[]>;
  listPushes(): Promise<RecordedPush[]>;
  /** Stops the process and drops its database. */
  stop(): Promise<void>;
}

function waitForResponse<Result>(child: ChildProcess, requestId: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    function handleExit(exitCode: number | null): void {
      reject(new Error(`Test server exited with exitCode=${exitCode}`));
    }

    function handleMessage(response: TestResponse): void {
      if (response.requestId === requestId) {
        child.off('message', handleMessage).off('exit', handleExit);
        resolve(response.result as Result);
      }
    }

    child.on('message', handleMessage).on('exit', handleExit);
  });
}

/** Starts the server in a child process on a temporary database, for tests that cannot import it. */
export async function spawnTestServer(): Promise<TestServerProcess> {
  // Jest has no `import.meta`, so the entry is resolved from the working directory.
  const entryPath = createRequire(path.resolve('package.json')).resolve(
    '@dinbahi/dev-server/testEntry',
  );
  const child = fork(entryPath, { execArgv: ['--import', 'tsx'], serialization: 'advanced' });
  const exited = new Promise((resolve) => child.once('exit', resolve));
  const address = await waitForResponse<TestServerAddress>(child, READY_REQUEST_ID);

  let lastRequestId = READY_REQUEST_ID;
  function sendCommand<Result>(command: TestCommand): Promise<Result> {
    lastRequestId += 1;
    const request: TestRequest = { requestId: lastRequestId, command };
    child.send(request);
    return waitForResponse(child, request.requestId);
  }

  return {
    ...address,
    setTime: (time) => sendCommand({ name: 'setTime', time }),
    listEmails: () => sendCommand({ name: 'listEmails' }),
    listPushes: () => sendCommand({ name: 'listPushes' }),
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
