/** The IPC messages between `spawnTestServer` and the process that runs `testEntry`. */

export type TestCommand =
  { name: 'setTime'; time: string | number } | { name: 'listEmails' } | { name: 'listPushes' };

export interface TestRequest {
  requestId: number;
  command: TestCommand;
}

export interface TestResponse {
  requestId: number;
  result: unknown;
}

/** The child sends this response unasked, with a TestServerAddress, once it is listening. */
export const READY_REQUEST_ID = 0;

export interface TestServerAddress {
  url: string;
  databaseUrl: string;
}
