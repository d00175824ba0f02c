import type { Staff } from '@dinbahi/domain/staff';
import type { TFunction } from 'i18next';

import { joinParts } from '../../i18n';

/** Returns the role, the field flag and the outlet. The plain staff role is left out. */
export function describeJob(t: TFunction, { role, isField, outletName }: Staff): string {
  return joinParts([
    role === 'manager' && t('staff.roles.manager'),
    isField && t('staff.fieldWorker'),
    outletName,
  ]);
}
