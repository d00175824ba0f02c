import { sumBy } from '../collections';
import type { DatedPayTerms } from '../staff';
import { countDays, type DateRange, getEffectiveEntry } from '../time';
import { calculateDayPay, type DayPay } from './calculateDayPay';
import { roundSum, ZERO } from './fraction';
import type { AttendanceTotals, PayDay, PayslipDay, PayslipRate, WageLines } from './payslip';

export interface WageInput {
  period: DateRange;
  /** The dates of `period` on which the person was employed, in order. */
  days: readonly PayDay[];
  /** Sorted by `effectiveFrom`. */
  payTerms: readonly DatedPayTerms[];
}

export interface Wages {
  lines: WageLines;
  totals: AttendanceTotals;
  rates: PayslipRate[];
}

export function calculateWages(input: WageInput): Wages {
  const dayPays = listDayPays(input);

  return {
    lines: roundLines(dayPays),
    totals: getAttendanceTotals(input.days, dayPays),
    rates: listRates(input),
  };
}

export function listPayslipDays(input: WageInput): PayslipDay[] {
  // On Node 20, spreading two objects takes several times as long as `Object.assign`.
  return listDayPays(input).map((dayPay) => Object.assign({}, dayPay.day, roundLines([dayPay])));
}

/** Returns what attendance earned, before adjustments and advances. */
export function getEarnedPaise(lines: WageLines): number {
  return lines.grossPaise + lines.otPayPaise - lines.unpaidLeaveDeductionPaise;
}

function listDayPays({ period, days, payTerms }: WageInput): DayPay[] {
  const periodDayCount = countDays(period);
  const dayPays = days.map((day) =>
    calculateDayPay(day, getEffectiveEntry(payTerms, day.date), periodDayCount),
  );

  // A period with no work and no paid leave pays nothing, not even for its days off.
  return dayPays.some(({ units }) => units.worked > 0 || units.paidLeave > 0)
    ? dayPays
    : dayPays.map((pay) => ({ ...pay, grossUnits: 0, gross: ZERO, unpaidLeaveDeduction: ZERO }));
}

function roundLines(dayPays: readonly DayPay[]): WageLines {
  return {
    grossPaise: roundSum(dayPays.map((pay) => pay.gross)),
    otPayPaise: roundSum(dayPays.map((pay) => pay.otPay)),
    unpaidLeaveDeductionPaise: roundSum(dayPays.map((pay) => pay.unpaidLeaveDeduction)),
  };
}

function getAttendanceTotals(
  days: readonly PayDay[],
  dayPays: readonly DayPay[],
): AttendanceTotals {
  const dayCounts = { full: 0, half: 0, part: 0, absent: 0, leave: 0, off: 0 };
  for (const day of days) {
    if (day.class) {
      dayCounts[day.class] += 1;
    }
  }

  return {
    dayCounts,
    grossDays: sumDays(dayPays, (pay) => pay.grossUnits),
    paidLeaveDays: sumDays(dayPays, (pay) => pay.units.paidLeave),
    unpaidLeaveDays: sumDays(dayPays, (pay) => pay.units.unpaidLeave),
    workedMin: sumBy(days, (day) => day.workedMin),
    overtimeMin: sumBy(days, (day) => day.overtimeMin),
  };
}

function sumDays(dayPays: readonly DayPay[], getUnits: (dayPay: DayPay) => number): number {
  const dayCount = sumBy(dayPays, (pay) => getUnits(pay) / pay.units.whole);

  return Math.round(dayCount * 100) / 100;
}

function listRates({ days, payTerms }: WageInput): PayslipRate[] {
  const ratesByTerms = new Map<DatedPayTerms, PayslipRate>();

  for (const { date } of days) {
    const terms = getEffectiveEntry(payTerms, date);
    const rate = ratesByTerms.get(terms);
    if (rate) {
      rate.to = date;
    } else {
      const { payType, ratePaise, otRatePerHourPaise } = terms;
      ratesByTerms.set(terms, { from: date, to: date, payType, ratePaise, otRatePerHourPaise });
    }
  }

  return [...ratesByTerms.values()];
}
