import { pipeline } from 'node:stream/promises';

import { toSafeFileName } from '@dinbahi/domain/text';
import type { Response } from 'express';

export interface FileResponse {
  /** May contain any text that a user typed. */
  fileName: string;
  mimeType: string;
  content: Uint8Array | NodeJS.ReadableStream;
}

const DISCONNECT_ERROR_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

function isClientDisconnect(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && DISCONNECT_ERROR_CODES.includes(String(error.code))
  );
}

/**
 * Sends a file as an attachment. A stream is destroyed if the client disconnects, which is not an
 * error. If the stream fails, the connection is closed and the promise rejects.
 */
export async function sendFile(
  response: Response,
  { fileName, mimeType, content }: FileResponse,
): Promise<void> {
  response.attachment(toSafeFileName(fileName)).type(mimeType);

  if (content instanceof Uint8Array) {
    response.send(content);
    return;
  }

  try {
    await pipeline(content, response);
  } catch (error) {
    if (!isClientDisconnect(error)) {
      throw error;
    }
  }
}
