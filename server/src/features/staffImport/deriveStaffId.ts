import { createHash } from 'node:crypto';

import { getIdentityKey, type ImportedStaff } from '@dinbahi/domain/staffImport';

/**
 * Returns a name-based UUID (version 8). A later import of the same row finds the record by it,
 * even after the person's name or phone number was edited in the app.
 */
export function deriveStaffId(businessId: string, person: ImportedStaff): string {
  const digest = createHash('sha256')
    .update(`${businessId}:${getIdentityKey(person)}`)
    .digest('hex');

  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}
