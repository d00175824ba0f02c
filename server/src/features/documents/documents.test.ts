import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  createOutlet,
  createOwner,
  createStaff,
  createWorkplace,
  startTestServer,
} from '../../../test';
import { PDF_CONTENT, postDocument } from '../../../test/documents';

const server = await startTestServer();

async function createDocument(fields = {}) {
  const { owner, staff } = await createWorkplace(server);
  const { body: document } = await postDocument(owner, staff, fields).expect(201);
  const listPath = `/staff/${staff.staffId}/documents`;

  return {
    owner,
    staff,
    document,
    listPath,
    path: `${listPath}/${document.id}`,
    listDocuments: async () => (await owner.client.get(listPath)).body.documents,
  };
}

it('lists an uploaded document', async () => {
  const { listDocuments } = await createDocument({ name: ' आधार ' });

  expect(await listDocuments()).toMatchObject([
    { name: 'आधार', mimeType: 'application/pdf', sizeBytes: 15 },
  ]);
});

it('returns the bytes of a PDF unchanged', async () => {
  const { owner, path } = await createDocument();

  const response = await owner.client.get(`${path}/file`).responseType('blob');

  expect(response.body).toEqual(PDF_CONTENT);
});

it('encodes any document name in Content-Disposition', async () => {
  const { owner, path } = await createDocument({ name: 'प"a\r\nb/c' });

  const { headers } = await owner.client.get(`${path}/file`);

  expect(headers['content-disposition']).toMatch(
    /^attachment;.* filename\*=UTF-8''%E0%A4%AA-a--b-c\.pdf$/,
  );
});

it('stores an image as a JPEG, whatever type was declared', async () => {
  const create = { width: 8, height: 8, channels: 3, background: 'white' };

  const { document } = await createDocument({ content: await sharp({ create }).png().toBuffer() });

  expect(document.mimeType).toBe('image/jpeg');
});

it('refuses content that is neither a PDF nor a photo', async () => {
  const { owner, staff } = await createWorkplace(server);

  const response = await postDocument(owner, staff, { content: Buffer.from('<html></html>') });

  expect(response.body.error.code).toBe('invalid_document');
});

it('stores a retried upload once', async () => {
  const { owner, staff, document, listDocuments } = await createDocument();

  await postDocument(owner, staff, { id: document.id }).expect(201);

  expect(await listDocuments()).toEqual([document]);
});

it("refuses the id of another person's document", async () => {
  const { owner, document } = await createDocument();

  const response = await postDocument(owner, await createStaff(server, owner), { id: document.id });

  expect(response.body.error.fieldErrors).toEqual({ id: 'already_used' });
});

it('refuses the 51st of concurrent uploads', async () => {
  const { owner, staff } = await createWorkplace(server);

  const responses = await Promise.all(Array.from({ length: 51 }, () => postDocument(owner, staff)));

  expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual([
    'document_limit_reached',
  ]);
});

it('deletes a document', async () => {
  const { owner, path, listDocuments } = await createDocument();

  await owner.client.delete(path).expect(204);

  expect(await listDocuments()).toEqual([]);
});

it('audits the upload and the deletion', async () => {
  const { owner, staff, path } = await createDocument();
  await owner.client.delete(path);

  const entries = await server.db
    .selectFrom('auditEntries')
    .select('event')
    .where('subjectStaffId', '=', staff.staffId)
    .orderBy('id')
    .execute();

  expect(entries).toEqual([
    { event: { action: 'document_added', documentName: 'Aadhaar' } },
    { event: { action: 'document_deleted', documentName: 'Aadhaar' } },
  ]);
});

describe('access', () => {
  it.each([
    ['the person', [200, 200, 403, 403], ({ staff }) => staff],
    ['a colleague', [403, 403, 403, 403], ({ owner }) => createStaff(server, owner)],
    [
      'their manager',
      [200, 200, 201, 204],
      ({ owner }) => createStaff(server, owner, { role: 'manager' }),
    ],
    [
      "another outlet's manager",
      [403, 403, 403, 403],
      async ({ owner }) =>
        createStaff(server, await createOutlet(server, owner), { role: 'manager' }),
    ],
    ["another business's owner", [404, 404, 404, 404], () => createOwner(server)],
  ])('answers %s with %j for list, read, add and delete', async (_name, expected, getActor) => {
    const fixture = await createDocument();
    const actor = await getActor(fixture);

    const responses = [
      await actor.client.get(fixture.listPath),
      await actor.client.get(`${fixture.path}/file`),
      await postDocument(actor, fixture.staff),
      await actor.client.delete(fixture.path),
    ];

    expect(responses.map(({ status }) => status)).toEqual(expected);
  });

  it("does not serve a colleague's document under the actor's own staffId", async () => {
    const { owner, document } = await createDocument();
    const { client, staffId } = await createStaff(server, owner);

    expect((await client.get(`/staff/${staffId}/documents/${document.id}/file`)).status).toBe(404);
  });
});
