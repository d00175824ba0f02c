import type { WeeklyReportInput, WeeklyReportSetting } from '@dinbahi/domain/reports';

import type { Database } from '../../../db/database';
import { ApiError } from '../../../http/ApiError';
import type { AccessContext, Actor, ActorMembership } from '../../access';
import { selectDueDate } from './selectDueDate';

/** The report goes to the staff record's address, or else to the account's. */
export async function loadWeeklyReportSetting(
  db: Database,
  actor: Actor,
  { staffId }: ActorMembership,
): Promise<WeeklyReportSetting> {
  const { language, staffEmail, accountEmail } = await db
    .selectFrom('staff')
    .leftJoin('users', 'users.id', 'staff.userId')
    .leftJoin('weeklyReportSubscriptions as subscription', 'subscription.staffId', 'staff.id')
    .select(['subscription.language', 'staff.email as staffEmail', 'users.email as accountEmail'])
    .where('staff.id', '=', staffId)
    .executeTakeFirstOrThrow();

  // A shared-code session never sees the details of the linked account.
  const email = actor.scopeStaffId ? staffEmail : (staffEmail ?? accountEmail);

  return { isEnabled: language !== null, language, email };
}

/** The first report after switching on comes on the next Monday. */
export async function saveWeeklyReportSetting(
  { db, clock }: AccessContext,
  actor: Actor,
  membership: ActorMembership,
  { isEnabled, language }: WeeklyReportInput,
): Promise<WeeklyReportSetting> {
  const { staffId, timeZone } = membership;
  const { email } = await loadWeeklyReportSetting(db, actor, membership);

  if (!isEnabled) {
    await db.deleteFrom('weeklyReportSubscriptions').where('staffId', '=', staffId).execute();
    return { isEnabled, language: null, email };
  }
  if (email === null) {
    throw new ApiError(409, 'report_email_missing', `staffId=${staffId} has no e-mail address`);
  }

  await db
    .insertInto('weeklyReportSubscriptions')
    .values({ staffId, language, lastDueDate: selectDueDate(clock.now(), timeZone) })
    .onConflict((conflict) => conflict.column('staffId').doUpdateSet({ language }))
    .execute();

  return { isEnabled, language, email };
}
