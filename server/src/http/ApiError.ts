import type { ErrorCode, FieldErrors } from '@dinbahi/domain/api';

/** An error that is sent to the client. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
  }
}

/** Also the answer for another business's id, so that its existence is not revealed. */
export function createNotFoundError(idName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `No record with ${idName}=${id}`);
}
