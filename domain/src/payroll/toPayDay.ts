import type { AttendanceDay } from '../attendance';
import { getHalfShiftMin } from '../schedule';
import type { PayDay } from './payslip';

/** With `includeRemainingDays`, a workday that has not ended counts as if it went as scheduled. */
export function toPayDay(day: AttendanceDay, includeRemainingDays: boolean): PayDay {
  const payDay: PayDay = {
    date: day.date,
    class: day.class,
    workedMin: day.workedMin,
    shiftMin: day.shiftMin,
    overtimeMin: day.overtimeMin,
    isDayOff: day.isDayOff,
    leave: day.leave,
    isAssumed: false,
  };
  const isRemaining = day.phase !== 'ended' && !day.isCorrected;

  return includeRemainingDays && isRemaining ? assumeScheduledDay(payDay) : payDay;
}

function assumeScheduledDay(day: PayDay): PayDay {
  const scheduledWork = getScheduledWork(day);
  const isScheduleMet = day.class !== null && day.workedMin >= scheduledWork.workedMin;

  return isScheduleMet ? day : { ...day, ...scheduledWork, isAssumed: true };
}

function getScheduledWork(day: PayDay): Pick<PayDay, 'class' | 'workedMin'> {
  if (day.isDayOff) {
    return { class: 'off', workedMin: 0 };
  }
  if (!day.leave) {
    return { class: 'full', workedMin: day.shiftMin };
  }

  return day.leave.halfDay
    ? { class: 'half', workedMin: getHalfShiftMin(day.shiftMin) }
    : { class: 'leave', workedMin: 0 };
}
