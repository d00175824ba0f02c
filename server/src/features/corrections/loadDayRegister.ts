import { type DayRegister, getUnworkedClass } from '@dinbahi/domain/corrections';
import type { LocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { OutletAccess } from '../access';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import { listSupervisedStaff } from './listSupervisedStaff';

/** Lists the people whom `markDay` accepts for `date`. */
export async function loadDayRegister(
  context: ServerContext,
  access: OutletAccess,
  date: LocalDate,
): Promise<DayRegister> {
  const staff = await listSupervisedStaff(context, access);
  const getDays = await loadAttendanceDays(context.db, {
    businessId: access.outlet.businessId,
    staffIds: staff.map(({ staffId }) => staffId),
    range: { from: date, to: date },
    nowMs: context.clock.now().getTime(),
  });

  const entries = staff.flatMap((person) =>
    getDays(person.staffId)
      .filter(({ phase }) => phase !== 'future')
      .map((day) => ({
        ...person,
        class: day.class,
        isCheckedIn: day.openInMs !== null,
        isCorrected: day.isCorrected,
        unworkedClass: getUnworkedClass(day),
      })),
  );

  return { entries };
}
