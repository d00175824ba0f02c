import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseUnavailableError, isInvalidValueError } from '../db/errors';
import { ApiError } from './ApiError';
import { RateLimitError } from './rateLimit';

/** Express and its middleware mark the client's errors with a 4xx `status`. */
function getErrorStatus(error: unknown): number {
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }

  const status = getErrorStatus(error);
  if (status === 413) {
    return new ApiError(413, 'payload_too_large', 'Request body exceeds the size limit');
  }
  if (status < 500) {
    return new ApiError(status, 'invalid_input', 'Request body or URL is malformed');
  }
  if (isInvalidValueError(error)) {
    return new ApiError(400, 'invalid_input', 'Request has a malformed or out-of-range value');
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError(503, 'service_unavailable', 'Database is unavailable');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, fieldErrors } = toApiError(error);

    const logFields = { method: request.method, path: request.path, status };
    if (status >= 500) {
      logger.error({ ...logFields, err: error }, 'Request failed');
    } else if (isInvalidValueError(error)) {
      logger.warn({ ...logFields, err: error }, 'Database rejected a validated value');
    }

    if (response.headersSent) {
      // A broken connection tells the client that the streamed body is incomplete.
      response.destroy();
      return;
    }
    if (error instanceof RateLimitError) {
      response.set('Retry-After', String(Math.ceil(error.retryAfterMs / 1000)));
    }
    response.removeHeader('Content-Disposition');
    response.status(status).type('json').json({ error: { code, message, fieldErrors } });
  };
}
