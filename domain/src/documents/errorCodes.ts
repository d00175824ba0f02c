export type DocumentErrorCode = 'document_limit_reached' | 'invalid_document';
