import type { PayTerms } from '../staff';
import { MINUTES_PER_HOUR } from '../time';
import { type Fraction, ZERO } from './fraction';
import type { PayDay } from './payslip';

/** Parts of one day, in half minutes so that half of any shift is an integer. */
interface DayUnits {
  whole: number;
  worked: number;
  dayOff: number;
  paidLeave: number;
  unpaidLeave: number;
}

/** One day's exact amounts in paise, and the parts of the day that they pay for. */
export interface DayPay {
  day: PayDay;
  units: DayUnits;
  grossUnits: number;
  gross: Fraction;
  otPay: Fraction;
  unpaidLeaveDeduction: Fraction;
}

export function calculateDayPay(payDay: PayDay, terms: PayTerms, periodDayCount: number): DayPay {
  const { payType, ratePaise } = terms;
  const day = payType === 'monthly' ? payDay : markLeaveUnpaid(payDay);
  const units = getDayUnits(day);
  const otPay = scaleRate(terms.otRatePerHourPaise, day.overtimeMin, MINUTES_PER_HOUR);

  if (payType === 'monthly') {
    const grossUnits = units.worked + units.dayOff + units.paidLeave + units.unpaidLeave;
    const periodUnits = units.whole * periodDayCount;

    return {
      day,
      units,
      grossUnits,
      gross: scaleRate(ratePaise, grossUnits, periodUnits),
      otPay,
      unpaidLeaveDeduction: scaleRate(ratePaise, units.unpaidLeave, periodUnits),
    };
  }

  const gross =
    payType === 'daily'
      ? scaleRate(ratePaise, units.worked, units.whole)
      : scaleRate(ratePaise, day.workedMin, MINUTES_PER_HOUR);

  return { day, units, grossUnits: units.worked, gross, otPay, unpaidLeaveDeduction: ZERO };
}

/** Leave can have been approved as paid before a change to daily or hourly pay. */
function markLeaveUnpaid(day: PayDay): PayDay {
  return day.leave?.paid ? { ...day, leave: { ...day.leave, paid: false } } : day;
}

function getDayUnits(day: PayDay): DayUnits {
  const whole = 2 * day.shiftMin;
  if (day.class === null) {
    return { whole, worked: 0, dayOff: 0, paidLeave: 0, unpaidLeave: 0 };
  }

  const worked = getWorkedUnits(day, whole);
  const requestedLeave = day.leave?.halfDay ? whole / 2 : whole;
  const leave = day.leave ? Math.min(requestedLeave, whole - worked) : 0;
  const paidLeave = day.leave?.paid ? leave : 0;

  return {
    whole,
    worked,
    dayOff: day.isDayOff ? whole : 0,
    paidLeave,
    unpaidLeave: leave - paidLeave,
  };
}

function getWorkedUnits(day: PayDay, wholeUnits: number): number {
  switch (day.class) {
    case 'full':
      return wholeUnits;
    case 'half':
      return wholeUnits / 2;
    case 'part':
      return 2 * day.workedMin;
    default:
      return 0;
  }
}

function scaleRate(ratePaise: number, quantity: number, quantityPerRate: number): Fraction {
  return quantity === 0 ? ZERO : { numerator: ratePaise * quantity, denominator: quantityPerRate };
}
