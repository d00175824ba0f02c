import { findSignInCode } from '@dinbahi/dev-server/findSignInCode';
import { spawnTestServer, type TestServerProcess } from '@dinbahi/dev-server/spawnTestServer';

let server: TestServerProcess;

export async function startServer() {
  server = await spawnTestServer();
}

/** Returns the server process of the current test file. */
export function getServer() {
  return server;
}

export async function readSignInCode(email: string) {
  return findSignInCode(await server.listEmails(), email);
}

/** Calls the server directly, bypassing every phone's network. A failure status throws. */
export function createApiClient(token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${server.url}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: body && JSON.stringify(body),
    });

    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} failed with status=${response.status} body=${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body = {}) => sendRequest('POST', path, body),
    put: (path: string, body: object) => sendRequest('PUT', path, body),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body),
    delete: (path: string, body?: object) => sendRequest('DELETE', path, body),
  };
}
