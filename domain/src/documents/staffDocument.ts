import { z } from 'zod';

import { idSchema, nameSchema } from '../api';

export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export const MAX_DOCUMENTS_PER_STAFF = 50;
/** Keeps the print on a photographed A4 page legible. */
export const MAX_DOCUMENT_SIDE_PX = 2000;

const EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };

export type DocumentMimeType = keyof typeof EXTENSIONS;

export interface StaffDocument {
  id: string;
  staffId: string;
  name: string;
  mimeType: DocumentMimeType;
  sizeBytes: number;
  createdAt: string;
}

/** The text parts of the multipart request. The content is in the part `file`. */
export const createDocumentSchema = z.object({ id: idSchema, name: nameSchema });

export type CreateDocumentInput = z.infer<typeof createDocumentSchema>;

export function getDocumentExtension(mimeType: DocumentMimeType): string {
  return EXTENSIONS[mimeType];
}
