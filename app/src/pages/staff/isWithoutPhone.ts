import type { Staff } from '@dinbahi/domain/staff';

/** True for a person who was added with no contact details, and so is not expected to join. */
export function isWithoutPhone({ status, phone, email }: Staff): boolean {
  return status === 'invited' && phone === null && email === null;
}
