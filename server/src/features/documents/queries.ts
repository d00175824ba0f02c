import type { DocumentMimeType, StaffDocument } from '@dinbahi/domain/documents';

import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/ApiError';

export interface DocumentFile {
  mimeType: DocumentMimeType;
  content: Buffer;
}

/** Returns one person's documents, newest first. */
export async function listDocuments(db: Database, staffId: string): Promise<StaffDocument[]> {
  const rows = await db
    .selectFrom('staffDocuments')
    .select(['id', 'staffId', 'name', 'mimeType', 'sizeBytes', 'createdAt'])
    .where('staffId', '=', staffId)
    .orderBy('createdAt', 'desc')
    .orderBy('name')
    .execute();

  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function loadDocumentFile(
  db: Database,
  staffId: string,
  documentId: string,
): Promise<DocumentFile & { name: string }> {
  return db
    .selectFrom('staffDocuments')
    .select(['name', 'mimeType', 'content'])
    .where('id', '=', documentId)
    .where('staffId', '=', staffId)
    .executeTakeFirstOrThrow(() => createNotFoundError('documentId', documentId));
}
