import {
  createRowParser,
  type ImportContext,
  type ImportOptions,
  type ImportRow,
  planStaffImport,
} from '@dinbahi/domain/staffImport';
import { toLocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { mapInTimeSlices } from '../../mapInTimeSlices';
import type { OutletAccess } from '../access';
import { deriveStaffId } from './deriveStaffId';
import type { StaffFile } from './files/readStaffFile';

export interface ImportRequest extends OutletAccess, StaffFile {
  options: ImportOptions;
}

/** Plans an import against the business's outlets and staff, including people who have left. */
export async function loadImportRows(
  db: Database,
  { membership, outlet, table, options }: ImportRequest,
  now: Date,
): Promise<ImportRow[]> {
  const { businessId, role, timeZone } = membership;
  const outlets = await db
    .selectFrom('outlets')
    .select(['id', 'name'])
    .where('businessId', '=', businessId)
    .where('deletedAt', 'is', null)
    .$if(role !== 'owner', (query) => query.where('id', '=', outlet.id))
    .execute();
  const storedStaff = await db
    .selectFrom('staff')
    .select(['id', 'name', 'phone', 'email'])
    .where('businessId', '=', businessId)
    .orderBy('id')
    .execute();

  const context: ImportContext = {
    outletId: outlet.id,
    payType: options.payType,
    today: toLocalDate(now.getTime(), timeZone),
    outlets,
    storedStaff,
    deriveStaffId: (person) => deriveStaffId(businessId, person),
  };
  const parsedRows = await mapInTimeSlices(table.staffRows, createRowParser(table, context));

  return planStaffImport(parsedRows, table, context);
}
