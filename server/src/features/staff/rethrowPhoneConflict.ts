import { isConstraintViolation } from '../../db/errors';
import { createInvalidInputError } from '../../http/parseInput';

/** Rethrows `error`, as a field error if another record of the business has the phone number. */
export function rethrowPhoneConflict(error: unknown): never {
  if (isConstraintViolation(error, 'staff_phone_unique')) {
    throw createInvalidInputError({ phone: 'already_used' });
  }
  throw error;
}
