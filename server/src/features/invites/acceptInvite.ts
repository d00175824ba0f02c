import type { Staff } from '@dinbahi/domain/staff';
import { toLocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { isConstraintViolation } from '../../db/errors';
import { ApiError } from '../../http/ApiError';
import { type Actor, requireFullSession } from '../access';
import { setInitialUserName } from '../auth/setInitialUserName';
import { publishStaffChange } from '../staff/publishStaffChange';
import { loadStaff, updateStaffRow } from '../staff/queries';
import { NO_INVITE } from './inviteCodes';

interface OpenInvite {
  staffId: string;
  staffName: string;
  timeZone: string;
}

async function lockOpenInvite(
  transaction: Database,
  inviteCode: string,
  now: Date,
): Promise<OpenInvite> {
  const invite = await transaction
    .selectFrom('staff')
    .innerJoin('businesses', 'businesses.id', 'staff.businessId')
    .select(['staff.id as staffId', 'staff.name as staffName', 'inviteExpiresAt', 'timeZone'])
    .where('inviteCode', '=', inviteCode)
    .where('status', '<>', 'inactive')
    .forNoKeyUpdate('staff')
    .executeTakeFirst();

  if (!invite?.inviteExpiresAt) {
    throw new ApiError(404, 'invalid_invite_code', 'inviteCode is unknown, used or replaced');
  }
  if (invite.inviteExpiresAt <= now) {
    const message = `inviteCode expired at ${invite.inviteExpiresAt.toISOString()}`;
    throw new ApiError(410, 'invite_expired', message);
  }
  return invite;
}

async function linkUser(transaction: Database, invite: OpenInvite, userId: string): Promise<void> {
  try {
    await updateStaffRow(transaction, invite.staffId, { userId, status: 'active', ...NO_INVITE });
  } catch (error) {
    if (isConstraintViolation(error, 'staff_user_unique')) {
      throw new ApiError(409, 'already_member', `userId=${userId} has a record in this business`);
    }
    throw error;
  }

  await setInitialUserName(transaction, userId, invite.staffName);
}

/** A shared sign-in code activates a record but leaves its invite open, so it may be active here. */
export async function acceptInvite(
  { db, clock, realtime }: ServerContext,
  actor: Actor,
  inviteCode: string,
): Promise<Staff> {
  const now = clock.now();

  const staff = await db.transaction().execute(async (transaction) => {
    const invite = await lockOpenInvite(transaction, inviteCode, now);
    if (actor.scopeStaffId !== invite.staffId) {
      requireFullSession(actor);
    }

    await linkUser(transaction, invite, actor.userId);
    return loadStaff(transaction, invite.staffId, toLocalDate(now.getTime(), invite.timeZone));
  });

  publishStaffChange(realtime, staff, ['staff']);
  realtime.disconnectStaff(staff.id);
  realtime.disconnectSession(actor.sessionId);
  return staff;
}
