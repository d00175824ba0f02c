import type { Holiday } from '@dinbahi/domain/outlets';

import type { Database } from '../../db/database';

type HolidayScope = Pick<Holiday, 'businessId' | 'outletId'>;

/** Returns the business-wide holidays with those of `outletId`, or of every outlet if it is null. */
export function listHolidays(
  db: Database,
  { businessId, outletId }: HolidayScope,
  year: number,
): Promise<Holiday[]> {
  return db
    .selectFrom('holidays')
    .leftJoin('outlets', 'outlets.id', 'holidays.outletId')
    .selectAll('holidays')
    .where('holidays.businessId', '=', businessId)
    .where((eb) => eb.between('date', `${year}-01-01`, `${year}-12-31`))
    .where('outlets.deletedAt', 'is', null)
    .$if(outletId !== null, (query) =>
      query.where((eb) => eb('outletId', 'is', null).or('outletId', '=', outletId)),
    )
    .orderBy('date')
    .orderBy('outlets.name')
    .execute();
}

export function findHoliday(db: Database, holidayId: string): Promise<Holiday | undefined> {
  return db.selectFrom('holidays').selectAll().where('id', '=', holidayId).executeTakeFirst();
}

export async function listAffectedOutletIds(
  db: Database,
  { businessId, outletId }: HolidayScope,
): Promise<string[]> {
  if (outletId !== null) {
    return [outletId];
  }

  const outlets = await db
    .selectFrom('outlets')
    .select('id')
    .where('businessId', '=', businessId)
    .execute();

  return outlets.map(({ id }) => id);
}
