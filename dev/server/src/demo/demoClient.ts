import type { SignInResult } from '@dinbahi/domain/auth';

import { findSignInCode } from '../findSignInCode';
import type { DevServer } from '../startDevServer';

/** Calls the API as one user. Any status other than 2xx throws. */
export interface DemoClient {
  token: string;
  get<Result>(path: string): Promise<Result>;
  post<Result>(path: string, body?: object): Promise<Result>;
  put<Result>(path: string, body: object): Promise<Result>;
  patch<Result>(path: string, body: object): Promise<Result>;
}

function createDemoClient(server: DevServer, token = ''): DemoClient {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isMultipart = body instanceof FormData;
    const response = await fetch(server.url + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(!isMultipart && { 'Content-Type': 'application/json' }),
      },
      body: isMultipart ? body : JSON.stringify(body),
    });

    const text = await response.text();
    if (!response.ok) {
      throw new Error(`Demo request ${method} ${path} failed with ${response.status} ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  return {
    token,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
  };
}

export async function signInByEmail(server: DevServer, email: string): Promise<DemoClient> {
  const anonymousClient = createDemoClient(server);

  await anonymousClient.post('/auth/request', { email });
  const code = findSignInCode(server.emails, email);
  const { token } = await anonymousClient.post<SignInResult>('/auth/verify', { email, code });

  return createDemoClient(server, token);
}
