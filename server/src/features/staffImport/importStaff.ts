import type { ImportedStaff, StaffImportResult } from '@dinbahi/domain/staffImport';

import type { ServerContext } from '../../context';
import { acquireAdvisoryLock } from '../../db/acquireAdvisoryLock';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { createInvalidInputError } from '../../http/parseInput';
import { recordAuditEntry } from '../audit/recordAuditEntries';
import { insertStaff } from '../staff/insertStaff';
import { publishStaffChange } from '../staff/publishStaffChange';
import { deriveStaffId } from './deriveStaffId';
import { type ImportRequest, loadImportRows } from './loadImportRows';

type StaffRecord = ImportedStaff & { id: string };

/** Adds every new person of the file, or nobody if any row is invalid. */
export async function importStaff(
  { db, clock, realtime }: ServerContext,
  request: ImportRequest,
): Promise<StaffImportResult> {
  const { businessId } = request.membership;
  const now = clock.now();

  const addedStaff = await db.transaction().execute(async (transaction) => {
    await lockForImport(transaction, businessId);
    const records = await loadNewRecords(transaction, request, now);
    if (records.length > 0) {
      await storeRecords(transaction, request, records, now);
    }
    return records;
  });

  for (const outletId of new Set(addedStaff.map((staff) => staff.outletId))) {
    publishStaffChange(realtime, { businessId, outletId });
  }

  return {
    addedStaff: addedStaff.map(({ id, name, phone }) => ({ id, name, phone })),
    existingCount: request.table.staffRows.length - addedStaff.length,
  };
}

/** Serialises a business's imports, and keeps its outlets from being deleted during one. */
async function lockForImport(transaction: Database, businessId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `staff_import:${businessId}`);

  await transaction
    .selectFrom('outlets')
    .select('id')
    .where('businessId', '=', businessId)
    .orderBy('id')
    .forKeyShare()
    .execute();
}

async function loadNewRecords(
  transaction: Database,
  request: ImportRequest,
  now: Date,
): Promise<StaffRecord[]> {
  const rows = await loadImportRows(transaction, request, now);

  const invalidRow = rows.find((row) => row.status === 'invalid');
  if (invalidRow) {
    const message = `File has invalid rows, the first at rowNumber=${invalidRow.rowNumber}`;
    throw new ApiError(400, 'import_has_invalid_rows', message);
  }

  const { businessId } = request.membership;
  return rows.flatMap((row) =>
    row.status === 'new' ? [{ ...row.staff, id: deriveStaffId(businessId, row.staff) }] : [],
  );
}

async function storeRecords(
  transaction: Database,
  { membership: { businessId, staffId }, options: { fileName } }: ImportRequest,
  records: StaffRecord[],
  now: Date,
): Promise<void> {
  const insertedIds = await insertStaff(transaction, { businessId, records, now });
  if (insertedIds.length !== records.length) {
    throw createInvalidInputError({ id: 'already_used' });
  }

  await recordAuditEntry(transaction, {
    businessId,
    actorStaffId: staffId,
    event: { action: 'staff_imported', staffCount: records.length, fileName },
    createdAt: now,
  });
}
