import { describe, expect, it } from 'vitest';

import { calculatePayslip, getPayPeriod, listPayslipDays } from '.';
import {
  ABSENT,
  buildPayslipInput,
  buildPayTerms,
  PAID_LEAVE,
  UNPAID_LEAVE,
} from './test/builders';

function calculatePay(options) {
  return calculatePayslip(buildPayslipInput(options));
}

describe('monthly pay', () => {
  it('pays exactly ₹10,000 over 31 days', () => {
    const payslip = calculatePay({
      period: getPayPeriod('2026-10', 1),
      pay: { ratePaise: 10_000_00 },
    });

    expect(payslip.netPaise).toBe(10_000_00);
  });

  it('keeps two unpaid days in gross and deducts them once', () => {
    const payslip = calculatePay({ exceptions: { 8: UNPAID_LEAVE, 9: UNPAID_LEAVE } });

    expect(payslip).toMatchObject({
      grossPaise: 30_000_00,
      unpaidLeaveDeductionPaise: 2_000_00,
      netPaise: 28_000_00,
    });
  });

  it('pays ₹26,750 with two absences, a half day and a day of 135 minutes', () => {
    const exceptions = { 1: ABSENT, 2: ABSENT, 3: { workedMin: 285 }, 4: { workedMin: 135 } };

    expect(calculatePay({ exceptions }).netPaise).toBe(26_750_00);
  });

  it('pays ₹10,000 for joining on the 21st', () => {
    const employedRange = { from: '2026-09-21', to: '2026-09-30' };

    expect(calculatePay({ employedRange }).netPaise).toBe(10_000_00);
  });

  it('pays ₹33,000 with a raise to ₹36,000 from the 16th', () => {
    const raise = buildPayTerms({ effectiveFrom: '2026-09-16', ratePaise: 36_000_00 });

    const payslip = calculatePay({ payTerms: [buildPayTerms(), raise] });

    expect(payslip.netPaise).toBe(33_000_00);
    expect(payslip.breakdown.rates).toMatchObject([
      { from: '2026-09-01', to: '2026-09-15', ratePaise: 30_000_00 },
      { from: '2026-09-16', to: '2026-09-30', ratePaise: 36_000_00 },
    ]);
  });

  it.each([
    ['paid leave', { 8: PAID_LEAVE }, 30_000_00],
    ['a holiday', { 8: { workedMin: 0, isHoliday: true } }, 30_000_00],
    ['a worked weekly off', { 6: { workedMin: 540 } }, 31_000_00],
    ['a half-worked holiday', { 8: { workedMin: 270, isHoliday: true } }, 30_500_00],
  ])('pays for %s', (_name, exceptions, expectedNetPaise) => {
    expect(calculatePay({ exceptions }).netPaise).toBe(expectedNetPaise);
  });

  it.each([
    ['absence', ABSENT],
    ['unpaid leave', UNPAID_LEAVE],
  ])('pays nothing for the weekly offs of a whole period of %s', (_name, scheduledDay) => {
    expect(calculatePay({ scheduledDay })).toMatchObject({
      grossPaise: 0,
      unpaidLeaveDeductionPaise: 0,
      netPaise: 0,
    });
  });

  it('pays a whole period of paid leave in full', () => {
    expect(calculatePay({ scheduledDay: PAID_LEAVE }).netPaise).toBe(30_000_00);
  });
});

describe('leave on a partly worked day', () => {
  it.each([
    { workedMin: 270, paid: true, halfDay: true, grossPaise: 1_000_00, deductionPaise: 0 },
    { workedMin: 0, paid: true, halfDay: true, grossPaise: 500_00, deductionPaise: 0 },
    { workedMin: 135, paid: true, halfDay: true, grossPaise: 750_00, deductionPaise: 0 },
    { workedMin: 540, paid: true, halfDay: false, grossPaise: 1_000_00, deductionPaise: 0 },
    { workedMin: 270, paid: false, halfDay: true, grossPaise: 1_000_00, deductionPaise: 500_00 },
    { workedMin: 135, paid: false, halfDay: false, grossPaise: 1_000_00, deductionPaise: 750_00 },
    { workedMin: 540, paid: false, halfDay: false, grossPaise: 1_000_00, deductionPaise: 0 },
  ])(
    'covers only the rest of $workedMin minutes with paid=$paid halfDay=$halfDay',
    ({ workedMin, paid, halfDay, grossPaise, deductionPaise }) => {
      const input = buildPayslipInput({
        exceptions: { 1: { workedMin, leave: { paid, halfDay } } },
      });

      const [firstDay] = listPayslipDays(input);

      expect(firstDay).toMatchObject({ grossPaise, unpaidLeaveDeductionPaise: deductionPaise });
    },
  );
});

describe('daily pay', () => {
  const pay = { payType: 'daily', ratePaise: 600_00 };

  it('pays ₹14,400 for 24 full days and 2 unpaid, with no deduction', () => {
    const payslip = calculatePay({ pay, exceptions: { 8: UNPAID_LEAVE, 9: UNPAID_LEAVE } });

    expect(payslip).toMatchObject({
      grossPaise: 14_400_00,
      unpaidLeaveDeductionPaise: 0,
      netPaise: 14_400_00,
    });
  });

  it.each([
    ['a full day within the grace period', { 1: { workedMin: 525 } }, 600_00],
    ['a half day', { 1: { workedMin: 285 } }, 300_00],
    ['a part day', { 1: { workedMin: 135 } }, 150_00],
    ['a worked weekly off', { 6: { workedMin: 540 } }, 600_00],
    ['a holiday', { 1: { workedMin: 0, isHoliday: true } }, 0],
  ])('pays only what was worked on %s', (_name, exceptions, expectedNetPaise) => {
    expect(calculatePay({ pay, scheduledDay: ABSENT, exceptions }).netPaise).toBe(expectedNetPaise);
  });

  it('lists leave that was approved as paid under monthly pay as unpaid', () => {
    const [day] = listPayslipDays(
      buildPayslipInput({ pay: { payType: 'daily' }, exceptions: { 1: PAID_LEAVE } }),
    );

    expect(day).toMatchObject({ leave: { paid: false }, grossPaise: 0 });
  });

  it('pays each part of a period by its own pay type', () => {
    const payTerms = [buildPayTerms(pay), buildPayTerms({ effectiveFrom: '2026-09-16' })];

    expect(calculatePay({ payTerms }).netPaise).toBe(22_800_00);
  });
});

describe('hourly pay and overtime', () => {
  it('pays ₹1,050 for ten hours at ₹100 with ₹50 extra', () => {
    const payslip = calculatePay({
      pay: { payType: 'hourly', ratePaise: 100_00, otRatePerHourPaise: 50_00 },
      scheduledDay: ABSENT,
      exceptions: { 1: { workedMin: 600 } },
    });

    expect(payslip).toMatchObject({ grossPaise: 1_000_00, otPayPaise: 50_00, netPaise: 1_050_00 });
  });

  it('pays overtime by the minute on the days that reach 15 minutes', () => {
    const exceptions = { 1: { workedMin: 554 }, 2: { workedMin: 555 }, 3: { workedMin: 580 } };

    const payslip = calculatePay({ pay: { otRatePerHourPaise: 120_00 }, exceptions });

    expect(payslip.otPayPaise).toBe(110_00);
  });
});

describe('rounding', () => {
  it('rounds a line once, not each day', () => {
    const payslip = calculatePay({
      pay: { payType: 'hourly', ratePaise: 100_00 },
      scheduledDay: { workedMin: 10 },
    });

    expect(payslip.grossPaise).toBe(433_33);
  });

  it('rounds half a paisa up', () => {
    const payslip = calculatePay({
      pay: { payType: 'daily', ratePaise: 600_01 },
      scheduledDay: ABSENT,
      exceptions: { 1: { workedMin: 270 } },
    });

    expect(payslip.grossPaise).toBe(300_01);
  });
});

describe('a period that has not ended', () => {
  const now = '2026-09-22T10:00:00+05:30';

  it('pays what is earned so far, without later days off or leave', () => {
    expect(calculatePay({ now, exceptions: { 28: PAID_LEAVE } }).netPaise).toBe(21_000_00);
  });

  it('counts today and the later days as worked with includeRemainingDays', () => {
    expect(calculatePay({ now, includeRemainingDays: true }).netPaise).toBe(30_000_00);
  });

  it.each([
    ['a past absence', { 1: ABSENT }, 29_000_00],
    ['later unpaid leave', { 28: UNPAID_LEAVE }, 29_000_00],
    [
      'a later unpaid half day',
      { 28: { workedMin: 0, leave: { paid: false, halfDay: true } } },
      29_500_00,
    ],
  ])('leaves %s unpaid with includeRemainingDays', (_name, exceptions, expectedNetPaise) => {
    const payslip = calculatePay({ now, exceptions, includeRemainingDays: true });

    expect(payslip.netPaise).toBe(expectedNetPaise);
  });

  it('does not count a remaining weekly off as worked', () => {
    const pay = { payType: 'daily', ratePaise: 600_00 };

    expect(calculatePay({ now, pay, includeRemainingDays: true }).netPaise).toBe(15_600_00);
  });
});

it('counts the days of each class', () => {
  const exceptions = { 1: ABSENT, 2: UNPAID_LEAVE, 3: { workedMin: 285 }, 4: { workedMin: 135 } };

  expect(calculatePay({ exceptions }).breakdown).toMatchObject({
    dayCounts: { full: 22, half: 1, part: 1, absent: 1, leave: 1, off: 4 },
    grossDays: 27.75,
    unpaidLeaveDays: 1,
  });
});
