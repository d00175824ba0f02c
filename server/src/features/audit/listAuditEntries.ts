import type { AuditEntryPage, AuditQuery } from '@dinbahi/domain/audit';

import type { Database } from '../../db/database';
import { fetchPage } from '../../http/fetchPage';

/** Returns one page of a business's entries, newest first. */
export async function listAuditEntries(
  db: Database,
  businessId: string,
  { staffId, ...pageQuery }: AuditQuery,
): Promise<AuditEntryPage> {
  let query = db
    .selectFrom('auditEntries as entry')
    .innerJoin('staff as actor', 'actor.id', 'entry.actorStaffId')
    .leftJoin('staff as subject', 'subject.id', 'entry.subjectStaffId')
    .select(['entry.id', 'entry.event', 'entry.createdAt'])
    .select(['actor.name as actorName', 'subject.name as subjectName'])
    .where('entry.businessId', '=', businessId);
  if (staffId) {
    query = query.where((eb) =>
      eb.or({ 'entry.subjectStaffId': staffId, 'entry.actorStaffId': staffId }),
    );
  }

  const { rows, nextCursor } = await fetchPage(
    query,
    { columns: ['entry.createdAt', 'entry.id'], direction: 'desc' },
    pageQuery,
  );

  return {
    entries: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    nextCursor,
  };
}
