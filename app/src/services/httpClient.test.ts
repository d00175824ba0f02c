import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpClient } from './httpClient';
import { isRefusal } from './requestError';

async function sendToServer(handleRequest, request = {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const client = createHttpClient(`http://127.0.0.1:${server.address().port}`);
  const result = await client.send({ url: '/me', ...request }, 'token-1');

  server.close().closeAllConnections();
  return result;
}

function createResponder(status, body) {
  return (_request, response) => response.writeHead(status).end(body);
}

it('returns the code and field errors of an API error', async () => {
  const apiError = { code: 'invalid_input', message: 'Invalid', fieldErrors: { name: 'required' } };

  const { error } = await sendToServer(createResponder(400, JSON.stringify({ error: apiError })));

  expect(error).toEqual({ kind: 'api', status: 400, ...apiError });
});

it('accepts an empty 204', async () => {
  const { error } = await sendToServer(createResponder(204, ''));

  expect(error).toBeUndefined();
});

it.each([
  [200, '<html>Log in</html>'],
  [200, ''],
  [401, '{"error":"Log in to this Wi-Fi"}'],
  [404, '<html>Not found</html>'],
  [502, 'Bad Gateway'],
])('reports status %i with body "%s" as a foreign response', async (status, body) => {
  const { error } = await sendToServer(createResponder(status, body));

  expect(error).toEqual({ kind: 'foreign_response' });
});

it('reports a dropped connection as a network error', async () => {
  const { error } = await sendToServer((request) => request.socket.destroy());

  expect(error).toEqual({ kind: 'network' });
});

it('reports an unanswered request as a timeout', async () => {
  const { error } = await sendToServer(() => {}, { timeout: 20 });

  expect(error).toEqual({ kind: 'timeout' });
});

it.each([
  [400, true],
  [403, true],
  [401, false],
  [408, false],
  [429, false],
  [500, false],
])('gives an API error with status %i isRefusal=%s', (status, expected) => {
  expect(isRefusal({ kind: 'api', status })).toBe(expected);
});
