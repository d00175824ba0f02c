import type { DocumentMimeType } from '@dinbahi/domain/documents';
import type { GeneratedAlways } from 'kysely';

export interface DocumentTables {
  staffDocuments: {
    id: string;
    staffId: string;
    name: string;
    mimeType: DocumentMimeType;
    content: Buffer;
    sizeBytes: GeneratedAlways<number>;
    createdAt: Date;
  };
}
