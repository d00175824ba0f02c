import type { AuditEvent } from '@dinbahi/domain/audit';
import {
  type CreateDocumentInput,
  MAX_DOCUMENT_SIDE_PX,
  MAX_DOCUMENTS_PER_STAFF,
  type StaffDocument,
} from '@dinbahi/domain/documents';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { createInvalidInputError } from '../../http/parseInput';
import { normaliseImage } from '../../images/normaliseImage';
import type { StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { recordStaffAuditEntry } from '../audit/recordAuditEntries';
import { type DocumentFile, listDocuments } from './queries';

const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept the signature anywhere in this many leading bytes. */
const PDF_HEADER_BYTES = 1024;

type RecordAuditEvent = (event: AuditEvent) => Promise<void>;

/** A repeat with the same `id` changes nothing. */
export async function addDocument(
  context: ServerContext,
  access: StaffAccess,
  input: CreateDocumentInput,
  uploadedContent: Buffer,
): Promise<StaffDocument> {
  const staffId = access.staff.id;
  const createdAt = context.clock.now();
  const file = await toDocumentFile(uploadedContent);

  return changeDocuments(context, access, async (transaction, recordAuditEvent) => {
    const documents = await listDocuments(transaction, staffId);
    const storedDocument = documents.find(({ id }) => id === input.id);
    if (storedDocument) {
      return storedDocument;
    }
    if (documents.length >= MAX_DOCUMENTS_PER_STAFF) {
      const message = `staffId=${staffId} already has ${MAX_DOCUMENTS_PER_STAFF} documents`;
      throw new ApiError(409, 'document_limit_reached', message);
    }

    const row = await transaction
      .insertInto('staffDocuments')
      .values({ ...input, ...file, staffId, createdAt })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(['id', 'staffId', 'name', 'mimeType', 'sizeBytes'])
      .executeTakeFirstOrThrow(() => createInvalidInputError({ id: 'already_used' }));
    await recordAuditEvent({ action: 'document_added', documentName: input.name });

    return { ...row, createdAt: createdAt.toISOString() };
  });
}

export function deleteDocument(
  context: ServerContext,
  access: StaffAccess,
  documentId: string,
): Promise<void> {
  return changeDocuments(context, access, async (transaction, recordAuditEvent) => {
    const { name } = await transaction
      .deleteFrom('staffDocuments')
      .where('id', '=', documentId)
      .where('staffId', '=', access.staff.id)
      .returning('name')
      .executeTakeFirstOrThrow(() => createNotFoundError('documentId', documentId));

    await recordAuditEvent({ action: 'document_deleted', documentName: name });
  });
}

async function toDocumentFile(content: Buffer): Promise<DocumentFile> {
  if (content.subarray(0, PDF_HEADER_BYTES).includes(PDF_SIGNATURE)) {
    return { mimeType: 'application/pdf', content };
  }

  try {
    return { mimeType: 'image/jpeg', content: await normaliseImage(content, MAX_DOCUMENT_SIDE_PX) };
  } catch (error) {
    throw new ApiError(
      400,
      'invalid_document',
      `File is neither a PDF nor a photo: ${String(error)}`,
    );
  }
}

/** Runs `applyChange` in a transaction that locks the staff record, and publishes the change. */
async function changeDocuments<Result>(
  { db, clock, realtime }: ServerContext,
  access: StaffAccess,
  applyChange: (transaction: Database, recordAuditEvent: RecordAuditEvent) => Promise<Result>,
): Promise<Result> {
  const { id: staffId, businessId, outletId } = access.staff;

  const result = await db.transaction().execute(async (transaction) => {
    await lockStaff(transaction, [staffId]);

    return applyChange(transaction, (event) =>
      recordStaffAuditEntry(transaction, access, event, clock.now()),
    );
  });

  realtime.publish({ topic: 'documents', businessId, outletId, staffId });
  return result;
}
