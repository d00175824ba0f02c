import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sumBy } from '../collections';
import { MAX_AMOUNT_PAISE } from '../money';
import { addMonths } from '../time';
import { calculatePayslip, getEarnedPaise, getPayPeriod } from '.';
import { buildAdjustment, buildPayslipInput } from './test/builders';

fc.configureGlobal({ seed: 20260922, numRuns: 200 });

const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 50_000_00 }),
  fc.integer({ min: 1, max: MAX_AMOUNT_PAISE }),
);

const periodArbitrary = fc
  .tuple(fc.nat(47), fc.integer({ min: 1, max: 28 }))
  .map(([monthCount, payCycleDay]) => getPayPeriod(addMonths('2026-01', monthCount), payCycleDay));

const dayArbitrary = fc.record({
  workedMin: fc.oneof(fc.constant(0), fc.nat(700)),
  leave: fc.option(fc.record({ paid: fc.boolean(), halfDay: fc.boolean() }), { freq: 2 }),
  isHoliday: fc.boolean(),
});

const optionsArbitrary = fc.record({
  period: periodArbitrary,
  pay: fc.record({
    payType: fc.constantFrom('monthly', 'daily', 'hourly'),
    ratePaise: amountArbitrary,
    otRatePerHourPaise: fc.nat(500_00),
  }),
  scheduledDay: dayArbitrary,
  exceptions: fc.array(dayArbitrary, { maxLength: 32, size: 'max' }),
  adjustments: fc.array(
    fc
      .integer({ min: -50_000_00, max: 50_000_00 })
      .map((amountPaise) => buildAdjustment(amountPaise)),
    { maxLength: 3 },
  ),
  advances: fc.array(
    fc.record({
      id: fc.uuid(),
      recoverPerMonthPaise: amountArbitrary,
      balancePaise: amountArbitrary,
    }),
    { maxLength: 3 },
  ),
  recoveryOverridePaise: fc.option(amountArbitrary, { freq: 2 }),
});

const inputArbitrary = optionsArbitrary.map((options) => buildPayslipInput(options));

it('never gives a negative net', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(calculatePayslip(input).netPaise).toBeGreaterThanOrEqual(0);
    }),
  );
});

it('gives lines that add up to the net', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const payslip = calculatePayslip(input);
      const earningsPaise = payslip.grossPaise + payslip.otPayPaise + payslip.adjustmentsPaise;
      const deductionsPaise = payslip.unpaidLeaveDeductionPaise + payslip.advanceDeductionPaise;

      expect(earningsPaise - deductionsPaise).toBe(payslip.netPaise);
    }),
  );
});

it('applies or carries forward every paisa of the adjustments', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { adjustmentsPaise, breakdown } = calculatePayslip(input);

      expect(adjustmentsPaise - breakdown.carriedForwardPaise).toBe(
        sumBy(input.adjustments, (item) => item.amountPaise),
      );
    }),
  );
});

it.each([
  ['2026-02', 28],
  ['2028-02', 29],
  ['2026-09', 30],
  ['2026-10', 31],
])('pays exactly the monthly rate for every scheduled day of %s (%i days)', (month) => {
  fc.assert(
    fc.property(amountArbitrary, fc.integer({ min: 1, max: 28 }), (ratePaise, payCycleDay) => {
      const input = buildPayslipInput({
        period: getPayPeriod(month, payCycleDay),
        pay: { ratePaise },
      });

      expect(calculatePayslip(input).netPaise).toBe(ratePaise);
    }),
  );
});

it('never lowers pay when a check-out moves later', () => {
  const changeArbitrary = fc.record({
    dayOfMonth: fc.integer({ min: 1, max: 28 }),
    day: dayArbitrary,
    delayMin: fc.integer({ min: 1, max: 199 }),
  });

  fc.assert(
    fc.property(optionsArbitrary, changeArbitrary, (options, { dayOfMonth, day, delayMin }) => {
      const [before, after] = [day.workedMin, day.workedMin + delayMin].map((workedMin) => {
        const exceptions = { ...options.exceptions, [dayOfMonth]: { ...day, workedMin } };

        return calculatePayslip(buildPayslipInput({ ...options, exceptions }));
      });

      expect(getEarnedPaise(after)).toBeGreaterThanOrEqual(getEarnedPaise(before));
      expect(after.netPaise).toBeGreaterThanOrEqual(before.netPaise);
    }),
  );
});
