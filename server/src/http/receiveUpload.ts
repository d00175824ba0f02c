import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { ApiError } from './ApiError';
import { createInvalidInputError } from './parseInput';

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 4096;
/** Covers the text fields, the part headers and the boundaries. */
const MAX_OVERHEAD_BYTES = 128 * 1024;

interface UploadOptions {
  /** The name of the multipart part that holds the file. */
  fieldName: string;
  maxBytes: number;
}

export interface Upload {
  /** The declared file name and MIME type are omitted: only the content can be trusted. */
  content: Buffer;
  /** The text parts, for `parseInput`. */
  fields: unknown;
}

function createTooLargeError({ fieldName, maxBytes }: UploadOptions): ApiError {
  return new ApiError(413, 'payload_too_large', `Part ${fieldName} exceeds maxBytes=${maxBytes}`);
}

/**
 * Reads a multipart body with exactly one file into memory. Call it after authorisation, so that
 * the server never buffers a file from someone who may not upload it.
 */
export async function receiveUpload(
  request: Request,
  response: Response,
  options: UploadOptions,
): Promise<Upload> {
  const { fieldName, maxBytes } = options;
  // multer reads the whole body before it reports an error.
  if (Number(request.get('Content-Length')) > maxBytes + MAX_OVERHEAD_BYTES) {
    throw createTooLargeError(options);
  }

  const limits = { fileSize: maxBytes, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES };
  try {
    await promisify(multer({ limits }).single(fieldName))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw createTooLargeError(options);
    }
    // With memory storage, every other failure is a malformed or interrupted body.
    throw new ApiError(400, 'invalid_input', `Multipart body is malformed: ${String(error)}`);
  }

  if (!request.file) {
    throw createInvalidInputError({ [fieldName]: 'required' });
  }
  return { content: request.file.buffer, fields: request.body };
}
