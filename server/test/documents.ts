import { randomUUID } from 'node:crypto';

export const PDF_CONTENT = Buffer.from('%PDF-1.7\n%%EOF\n');

/** Returns the supertest request. */
export function postDocument(
  { client },
  { staffId },
  { id = randomUUID(), name = 'Aadhaar', content = PDF_CONTENT } = {},
) {
  return client
    .post(`/staff/${staffId}/documents`)
    .field({ id, name })
    .attach('file', content, 'upload.pdf');
}
