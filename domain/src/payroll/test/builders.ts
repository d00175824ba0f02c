import { classifyAttendanceDay, summarisePunches } from '../../attendance';
import { listWorkdays } from '../../schedule';
import { MINUTE_MS } from '../../time';
import { getPayPeriod, toPayDay } from '..';

const CALENDAR = {
  timeZone: 'Asia/Kolkata',
  schedules: [
    {
      effectiveFrom: '2020-01-01',
      schedule: {
        shiftStart: '09:00',
        shiftEnd: '18:00',
        graceMin: 15,
        breakMin: 0,
        weeklyOff: [0],
      },
    },
  ],
};

/** 30 days, with Sundays on the 6th, 13th, 20th and 27th. */
export const SEPTEMBER = getPayPeriod('2026-09', 1);

export const ABSENT = { workedMin: 0 };
export const PAID_LEAVE = { workedMin: 0, leave: { paid: true, halfDay: false } };
export const UNPAID_LEAVE = { workedMin: 0, leave: { paid: false, halfDay: false } };

export function buildPayTerms(overrides = {}) {
  return {
    effectiveFrom: '2020-01-01',
    payType: 'monthly',
    ratePaise: 30_000_00,
    otRatePerHourPaise: 0,
    ...overrides,
  };
}

/**
 * Classifies a period in which each scheduled day that has ended is like `scheduledDay`.
 * `exceptions` maps a day of the month to its `workedMin`, `leave` and `isHoliday`.
 */
function buildAttendanceDays({
  period = SEPTEMBER,
  employedRange = period,
  scheduledDay = { workedMin: 540 },
  exceptions = {},
  now = '2040-01-01T00:00:00+05:30',
} = {}) {
  const nowMs = Date.parse(now);

  return listWorkdays(CALENDAR, employedRange).map((workday) => {
    const usualDay = workday.isWeeklyOff || workday.endMs > nowMs ? ABSENT : scheduledDay;
    const day = exceptions[Number(workday.date.slice(8))] ?? usualDay;
    const punches = [
      { kind: 'in', atMs: workday.shiftStartMs },
      { kind: 'out', atMs: workday.shiftStartMs + day.workedMin * MINUTE_MS },
    ];

    return classifyAttendanceDay({
      workday,
      summary: summarisePunches(day.workedMin > 0 ? punches : []),
      punchFlags: [],
      isHoliday: day.isHoliday ?? false,
      leave: day.leave ?? null,
      correction: null,
      nowMs,
    });
  });
}

/** Takes the options of `buildAttendanceDays`, and any field of the payslip's input. */
export function buildPayslipInput({ pay, includeRemainingDays = false, ...options } = {}) {
  return {
    period: SEPTEMBER,
    days: buildAttendanceDays(options).map((day) => toPayDay(day, includeRemainingDays)),
    payTerms: [buildPayTerms(pay)],
    adjustments: [],
    advances: [],
    recoveryOverridePaise: null,
    ...options,
  };
}

export function buildAdjustment(amountPaise, kind = 'one_time') {
  return { kind, id: 'adjustment-1', label: 'Adjustment', amountPaise };
}

export function buildAdvance(overrides = {}) {
  return { id: 'advance-1', recoverPerMonthPaise: 2_000_00, balancePaise: 5_000_00, ...overrides };
}
