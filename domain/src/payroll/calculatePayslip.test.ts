import { describe, expect, it } from 'vitest';

import { calculatePayslip } from '.';
import {
  ABSENT,
  buildAdjustment,
  buildAdvance,
  buildPayslipInput,
  UNPAID_LEAVE,
} from './test/builders';

describe('advances', () => {
  it('leaves ₹26,000 and a balance of ₹3,000 after two unpaid days and an instalment', () => {
    const exceptions = { 8: UNPAID_LEAVE, 9: UNPAID_LEAVE };

    const payslip = calculatePayslip(buildPayslipInput({ exceptions, advances: [buildAdvance()] }));

    expect(payslip).toMatchObject({
      netPaise: 26_000_00,
      breakdown: { advanceBalancePaise: 3_000_00 },
    });
  });

  it('recovers no more than the pay', () => {
    const input = buildPayslipInput({ pay: { ratePaise: 1_200_00 }, advances: [buildAdvance()] });

    expect(calculatePayslip(input)).toMatchObject({
      netPaise: 0,
      breakdown: { advanceBalancePaise: 3_800_00 },
    });
  });

  it('recovers no more than the balance', () => {
    const input = buildPayslipInput({ advances: [buildAdvance({ balancePaise: 1_000_00 })] });

    expect(calculatePayslip(input).advanceDeductionPaise).toBe(1_000_00);
  });

  it('recovers the oldest advance first', () => {
    const advances = [buildAdvance({ id: 'older' }), buildAdvance({ id: 'newer' })];

    const payslip = calculatePayslip(buildPayslipInput({ pay: { ratePaise: 2_500_00 }, advances }));

    expect(payslip.breakdown.advanceRecoveries).toEqual([
      { advanceId: 'older', amountPaise: 2_000_00 },
      { advanceId: 'newer', amountPaise: 500_00 },
    ]);
  });

  it.each([0, 500_00, 7_000_00])(
    'replaces the instalments with an override of %i paise',
    (recoveryOverridePaise) => {
      const advances = [buildAdvance({ id: 'older' }), buildAdvance({ id: 'newer' })];

      const payslip = calculatePayslip(buildPayslipInput({ advances, recoveryOverridePaise }));

      expect(payslip.advanceDeductionPaise).toBe(recoveryOverridePaise);
    },
  );
});

describe('adjustments', () => {
  it('adds positive and negative amounts', () => {
    const adjustments = [buildAdjustment(1_500_00), buildAdjustment(-400_00)];

    const payslip = calculatePayslip(buildPayslipInput({ adjustments }));

    expect(payslip).toMatchObject({ adjustmentsPaise: 1_100_00, netPaise: 31_100_00 });
  });

  it('carries forward the part of a deduction that the pay cannot cover', () => {
    const input = buildPayslipInput({ adjustments: [buildAdjustment(-32_000_00)] });

    expect(calculatePayslip(input)).toMatchObject({
      adjustmentsPaise: -30_000_00,
      netPaise: 0,
      breakdown: { carriedForwardPaise: 2_000_00 },
    });
  });

  it('recovers an advance only from the pay that a deduction leaves', () => {
    const input = buildPayslipInput({
      adjustments: [buildAdjustment(-29_500_00)],
      advances: [buildAdvance()],
    });

    expect(calculatePayslip(input).advanceDeductionPaise).toBe(500_00);
  });

  it.each([
    ['recurring', 0],
    ['one_time', 500_00],
  ])('pays a %s ₹500 as %i paise in a period with no work', (kind, expectedNetPaise) => {
    const input = buildPayslipInput({
      scheduledDay: ABSENT,
      adjustments: [buildAdjustment(500_00, kind)],
    });

    expect(calculatePayslip(input).netPaise).toBe(expectedNetPaise);
  });
});

describe('the cap of half the wages', () => {
  it.each([
    { ratePaise: 4_000_00, adjustmentPaise: 0, expectedPaise: null },
    { ratePaise: 3_999_99, adjustmentPaise: 0, expectedPaise: 1_999_99 },
    { ratePaise: 1_200_00, adjustmentPaise: 0, expectedPaise: 600_00 },
    { ratePaise: 3_000_00, adjustmentPaise: 1_000_00, expectedPaise: null },
    { ratePaise: 4_000_00, adjustmentPaise: -500_00, expectedPaise: 1_500_00 },
    { ratePaise: 4_000_00, adjustmentPaise: -2_500_00, expectedPaise: 0 },
  ])(
    'limits a ₹2,000 recovery to $expectedPaise at rate $ratePaise with adjustment $adjustmentPaise',
    ({ ratePaise, adjustmentPaise, expectedPaise }) => {
      const input = buildPayslipInput({
        pay: { ratePaise },
        adjustments: [buildAdjustment(adjustmentPaise)],
        advances: [buildAdvance()],
      });

      expect(calculatePayslip(input).breakdown.cappedRecoveryPaise).toBe(expectedPaise);
    },
  );
});
