import { Readable } from 'node:stream';

import { type DocumentMimeType, getDocumentExtension } from '@dinbahi/domain/documents';
import { toSafeFileName } from '@dinbahi/domain/text';

import { loadDocumentFile } from '../documents/queries';
import { loadSelfiePhoto } from '../selfies/queries';
import type { ZipEntry } from './createZipStream';
import { iterateStaffRows, type SelectStaffRows, type StaffRow } from './defineSheet';
import type { ExportScope } from './exportScope';

interface DocumentRow extends StaffRow {
  id: string;
  name: string;
  mimeType: DocumentMimeType;
  createdAt: Date;
}

export const selectDocuments: SelectStaffRows<DocumentRow> = (staffQuery) =>
  staffQuery
    .innerJoin('staffDocuments as document', 'staffId', 'staff.id')
    .select(['document.id', 'document.name', 'mimeType', 'document.createdAt'])
    .orderBy('document.createdAt');

export function getDocumentPath({ id, staffName, name, mimeType }: DocumentRow): string {
  const title = toSafeFileName(`${staffName} - ${name}`);

  return `documents/${title} - ${id}.${getDocumentExtension(mimeType)}`;
}

export function getSelfiePath({ id, staffName }: StaffRow & { id: string }): string {
  return `selfies/${toSafeFileName(staffName)} - ${id}.jpg`;
}

/** JPEG and PDF files are compressed already. */
function createFileEntry(path: string, loadContent: () => Promise<Buffer>): ZipEntry {
  async function* readContent(): AsyncGenerator<Buffer> {
    yield await loadContent();
  }

  return { path, shouldCompress: false, openContent: () => Readable.from(readContent()) };
}

export async function* iterateDocumentEntries(scope: ExportScope): AsyncGenerator<ZipEntry> {
  for await (const row of iterateStaffRows(scope, selectDocuments)) {
    yield createFileEntry(getDocumentPath(row), async () => {
      const { content } = await loadDocumentFile(scope.db, row.staffId, row.id);
      return content;
    });
  }
}

export async function* iterateSelfieEntries(scope: ExportScope): AsyncGenerator<ZipEntry> {
  const rows = iterateStaffRows(scope, (staffQuery) =>
    staffQuery
      .innerJoin('selfieRequests', 'staffId', 'staff.id')
      .innerJoin('selfiePhotos', 'selfieRequestId', 'selfieRequests.id')
      .select('selfieRequests.id'),
  );

  for await (const row of rows) {
    yield createFileEntry(getSelfiePath(row), () => loadSelfiePhoto(scope.db, row.id));
  }
}
