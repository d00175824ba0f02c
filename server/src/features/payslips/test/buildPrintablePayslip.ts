/** The payslip of acceptance check 8: two unpaid days and one instalment of an advance. */
export function buildPrintablePayslip({ breakdown = {}, ...overrides } = {}) {
  const period = { from: '2026-09-01', to: '2026-09-30' };

  return {
    id: '7b0c6f0e-52a4-4c0b-9d53-0e1f6a2b3c4d',
    businessName: 'Agrawal Stores',
    outletName: 'Vijay Nagar',
    address: '14 Scheme 54, Indore 452010',
    staffName: 'Meena Joshi',
    phone: '+919876543202',
    joinDate: '2024-04-15',
    month: '2026-09',
    period,
    issueDate: '2026-10-01',
    includeRemainingDays: false,
    grossPaise: 30_000_00,
    otPayPaise: 0,
    unpaidLeaveDeductionPaise: 2_000_00,
    advanceDeductionPaise: 2_000_00,
    adjustmentsPaise: 0,
    netPaise: 26_000_00,
    breakdown: {
      dayCounts: { full: 24, half: 0, part: 0, absent: 0, leave: 2, off: 4 },
      grossDays: 30,
      paidLeaveDays: 0,
      unpaidLeaveDays: 2,
      workedMin: 12_960,
      overtimeMin: 0,
      rates: [{ ...period, payType: 'monthly', ratePaise: 30_000_00, otRatePerHourPaise: 100_00 }],
      adjustments: [],
      carriedForwardPaise: 0,
      advanceBalancePaise: 3_000_00,
      ...breakdown,
    },
    ...overrides,
  };
}
