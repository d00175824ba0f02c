import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { createApiClient, createOwner, startTestServer } from '../../test';

const webDirectory = await mkdtemp(path.join(tmpdir(), 'dinbahi-web-'));
afterAll(() => rm(webDirectory, { recursive: true }));

const server = await startTestServer({ webDirectory });
const { client } = await createOwner(server);

function getOutcome({ status, body }) {
  return `${status} ${body.error.code}`;
}

it('answers /health without a token', async () => {
  expect((await server.anonymousClient.get('/health')).body).toEqual({ status: 'ok' });
});

it('serves the web version without a token', async () => {
  await writeFile(path.join(webDirectory, 'index.html'), '<title>Dinbahi</title>');

  expect((await server.anonymousClient.get('/')).text).toBe('<title>Dinbahi</title>');
});

it.each([undefined, 'unknown-token'])('answers 401 for token=%s', async (token) => {
  expect(getOutcome(await createApiClient(server, token).get('/me'))).toBe('401 unauthenticated');
});

it('answers 404 for an unknown route', async () => {
  expect(getOutcome(await client.get('/unknown'))).toBe('404 not_found');
});

it('answers 404 for a path id that is not a UUID', async () => {
  expect(getOutcome(await client.post('/staff/42/sign-in-code'))).toBe('404 not_found');
});

it('answers 400 for a malformed percent-encoding in the path', async () => {
  expect(getOutcome(await client.post('/staff/%E0%A4/sign-in-code'))).toBe('400 invalid_input');
});

it.each(['{"name":', '"text"', '[]'])('answers 400 for the body %s', async (body) => {
  expect(getOutcome(await client.patch('/me').type('json').send(body))).toBe('400 invalid_input');
});

it('names the required field when the request has no body', async () => {
  expect((await client.patch('/me')).body.error.fieldErrors).toEqual({ name: 'required' });
});

it('answers 413 for a body over 1 MB', async () => {
  const response = await client.patch('/me', { name: 'a'.repeat(1024 * 1024) });

  expect(getOutcome(response)).toBe('413 payload_too_large');
});
