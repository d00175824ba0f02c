import type { ApiErrorBody, ErrorCode, FieldErrors } from '@dinbahi/domain/api';
import { z } from 'zod';

/** The API answered with its own error body. */
interface ApiRequestError {
  kind: 'api';
  status: number;
  code: ErrorCode;
  message: string;
  fieldErrors?: FieldErrors;
}

/**
 * No answer of the API arrived, so a write may or may not have been committed.
 * `foreign_response` is a reply from something else, such as a Wi-Fi login page.
 */
interface TransportError {
  kind: 'network' | 'timeout' | 'foreign_response';
}

export type RequestError = ApiRequestError | TransportError;

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
const requestErrorSchema = z.object({
  kind: z.enum(['api', 'network', 'timeout', 'foreign_response']),
});

function isApiErrorBody(body: unknown): body is ApiErrorBody {
  return errorBodySchema.safeParse(body).success;
}

/** Classifies a response that is not a success of the API. */
export function toResponseError(status: number, body: unknown): RequestError {
  return isApiErrorBody(body)
    ? { ...body.error, kind: 'api', status }
    : { kind: 'foreign_response' };
}

export function isRequestError(error: unknown): error is RequestError {
  return requestErrorSchema.safeParse(error).success;
}

export function isApiError(error: unknown): error is ApiRequestError {
  return isRequestError(error) && error.kind === 'api';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return isApiError(error) && error.code === code;
}

/** Returns true if the API rejected the request itself, so that a retry cannot succeed. */
export function isRefusal(error: unknown): boolean {
  return (
    isApiError(error) && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
