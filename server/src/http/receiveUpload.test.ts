import { once } from 'node:events';
import { request } from 'node:http';

import { expect, it } from 'vitest';

import { createWorkplace, startTestServer } from '../../test';
import { PDF_CONTENT, postDocument } from '../../test/documents';

const server = await startTestServer();
const { owner, staff } = await createWorkplace(server);
const path = `/staff/${staff.staffId}/documents`;

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-';

it.each([
  [10_485_760, 201],
  [10_485_761, 413],
])('answers a file of %i bytes with %i', async (sizeBytes, expectedStatus) => {
  const content = Buffer.concat([PDF_CONTENT], sizeBytes);

  expect((await postDocument(owner, staff, { content })).status).toBe(expectedStatus);
});

it('refuses an oversized Content-Length before the body is sent', async () => {
  const upload = request(`${server.url}${path}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${owner.token}`,
      'Content-Type': MULTIPART_TYPE,
      'Content-Length': 50_000_000,
    },
  });
  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  upload.destroy();

  expect(response.statusCode).toBe(413);
});

it.each([
  ['no boundary', 'multipart/form-data', FILE_PART],
  ['a truncated part', MULTIPART_TYPE, FILE_PART],
  ['a malformed part header', MULTIPART_TYPE, '--b\r\n :\r\n\r\n\r\n--b--'],
  ['two files', MULTIPART_TYPE, `${FILE_PART}\r\n${FILE_PART}\r\n--b--`],
  ['no parts', MULTIPART_TYPE, '--b--'],
  ['JSON', 'application/json', '{}'],
])('answers 400 for a body with %s', async (_description, contentType, body) => {
  const response = await owner.client.post(path).set('Content-Type', contentType).send(body);

  expect(response.status).toBe(400);
});
