import type { z } from 'zod';

import { type FieldErrorCode, type FieldErrors, isFieldErrorCode } from './fieldErrorCodes';

type ValidationResult<Data> =
  { isValid: true; data: Data } | { isValid: false; fieldErrors: FieldErrors };

/** Validates a form or a request. A schema's own messages must be `FieldErrorCode` values. */
export function validateInput<Data>(
  schema: z.ZodType<Data>,
  input: unknown,
): ValidationResult<Data> {
  const result = schema.safeParse(input, { error: getDefaultErrorCode });
  if (result.success) {
    return { isValid: true, data: result.data };
  }

  const fieldErrors: FieldErrors = {};
  for (const { path, message } of result.error.issues) {
    fieldErrors[path.join('.') || 'body'] ??= isFieldErrorCode(message) ? message : 'invalid';
  }

  return { isValid: false, fieldErrors };
}

function getDefaultErrorCode(issue: z.core.$ZodRawIssue): FieldErrorCode {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string' || issue.origin === 'array' ? 'too_long' : 'too_large';
  }

  return issue.code === 'too_small' ? 'too_small' : 'invalid';
}
