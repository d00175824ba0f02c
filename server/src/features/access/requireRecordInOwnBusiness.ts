import { createNotFoundError } from '../../http/ApiError';
import type { AccessContext, Actor } from './actor';
import { findMembership } from './businessGuards';

/** A record that belongs to one person, such as an advance or a leave request. */
export interface PersonalRecord {
  id: string;
  staffId: string;
}

/**
 * Answers another business's record exactly as an unknown `idName`. Call it before a staff guard,
 * whose own 404 would name the record's `staffId`.
 */
export async function requireRecordInOwnBusiness(
  { db }: AccessContext,
  actor: Actor,
  idName: string,
  record: PersonalRecord,
): Promise<void> {
  const staff = await db
    .selectFrom('staff')
    .select('businessId')
    .where('id', '=', record.staffId)
    .executeTakeFirst();

  if (!staff || !findMembership(actor, staff.businessId)) {
    throw createNotFoundError(idName, record.id);
  }
}
