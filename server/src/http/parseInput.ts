import { validateInput, type FieldErrors } from '@dinbahi/domain/api';
import type { z } from 'zod';

import { ApiError } from './ApiError';

export function createInvalidInputError(fieldErrors: FieldErrors): ApiError {
  const fieldNames = Object.keys(fieldErrors).join(', ');
  return new ApiError(400, 'invalid_input', `Invalid input: ${fieldNames}`, fieldErrors);
}

/** Parses a request's body or query. Express leaves `body` undefined when the request has none. */
export function parseInput<Data>(schema: z.ZodType<Data>, value: unknown): Data {
  const result = validateInput(schema, value ?? {});
  if (!result.isValid) {
    throw createInvalidInputError(result.fieldErrors);
  }
  return result.data;
}
