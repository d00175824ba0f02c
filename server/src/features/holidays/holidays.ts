import type { Holiday } from '@dinbahi/domain/outlets';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { lockAssignedStaff } from '../outlets/lockAssignedStaff';
import { assertPeriodOpen } from '../payroll/assertPeriodOpen';
import { listAffectedOutletIds } from './queries';

type HolidayFields = Omit<Holiday, 'id'>;

const AFFECTED_TOPICS = ['outlets', 'attendance', 'leave', 'payroll'] as const;

export function createHoliday(context: ServerContext, fields: HolidayFields): Promise<Holiday> {
  return applyHolidayChange(context, fields, async (transaction) => {
    const holiday = await transaction
      .insertInto('holidays')
      .values(fields)
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!holiday) {
      const message = `A holiday exists for date=${fields.date} outletId=${fields.outletId}`;
      throw new ApiError(409, 'holiday_exists', message);
    }

    return holiday;
  });
}

export async function deleteHoliday(context: ServerContext, holiday: Holiday): Promise<void> {
  await applyHolidayChange(context, holiday, (transaction) =>
    transaction.deleteFrom('holidays').where('id', '=', holiday.id).execute(),
  );
}

/** Runs `writeChange` if the holiday's pay period is open, then publishes the change. */
async function applyHolidayChange<Result>(
  { db, realtime }: ServerContext,
  holiday: HolidayFields,
  writeChange: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const outletIds = await listAffectedOutletIds(db, holiday);

  const result = await db.transaction().execute(async (transaction) => {
    const staffIds = await lockAssignedStaff(transaction, outletIds);
    await assertPeriodOpen(transaction, { staffIds, from: holiday.date });

    return writeChange(transaction);
  });

  for (const outletId of outletIds) {
    for (const topic of AFFECTED_TOPICS) {
      realtime.publish({ topic, businessId: holiday.businessId, outletId });
    }
  }

  return result;
}
