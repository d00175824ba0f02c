import { createFakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createCoreRuntime } from '../redux/createCoreRuntime';
import { api } from './api';

const { getSample, createSample } = api.injectEndpoints({
  endpoints: (build) => ({
    getSample: build.query({ query: () => ({ url: '/sample' }) }),
    createSample: build.mutation({ query: () => ({ url: '/sample', method: 'POST' }) }),
  }),
}).endpoints;

/** Calls `endpoint` once against a server that answers every request with `status`. */
async function countRequests(endpoint, status) {
  const body = JSON.stringify({ error: { code: 'sample_error', message: 'Sample error' } });
  const handleRequest = jest.fn((_request, response) => response.writeHead(status).end(body));
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const runtime = createCoreRuntime(
    createFakeDevice(),
    `http://127.0.0.1:${server.address().port}`,
  );
  await runtime.restored;
  await runtime.store.dispatch(endpoint.initiate());

  await runtime.stop();
  server.close().closeAllConnections();
  return handleRequest.mock.calls.length;
}

it('retries a read twice after a 503', async () => {
  expect(await countRequests(getSample, 503)).toBe(3);
});

it('does not retry a read after a 404', async () => {
  expect(await countRequests(getSample, 404)).toBe(1);
});

it('does not retry a write', async () => {
  expect(await countRequests(createSample, 503)).toBe(1);
});
