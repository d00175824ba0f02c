import { formatRupees } from '@dinbahi/domain/money';
import type { Adjustment, PayslipDay } from '@dinbahi/domain/payroll';
import { sql } from 'kysely';

import { toRupeeCell } from '../../../csv';
import { formatCode, toOptionalRupeeCell } from '../cellFormats';
import { defineStaffSheet, type Sheet } from '../defineSheet';

function formatAdjustment(adjustment: Adjustment): string {
  const label =
    'label' in adjustment
      ? adjustment.label
      : `${formatCode(adjustment.kind)} from ${adjustment.sourceMonth}`;

  return `${label}: ${formatRupees(adjustment.amountPaise)}`;
}

export const PAYROLL_SHEETS: Sheet[] = [
  defineStaffSheet({
    name: 'payslips',
    tables: ['payslips', 'payrollRuns'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('payslips', 'staffId', 'staff.id')
        .innerJoin('payrollRuns', 'payrollRuns.id', 'runId')
        // A payslip keeps the name that the person had when it was finalised.
        .clearSelect()
        .selectAll('payslips')
        .select(['outletName', 'fromDate', 'toDate', 'finalisedAt'])
        .orderBy('fromDate'),
    columns: {
      Outlet: (row) => row.outletName,
      From: (row) => row.fromDate,
      To: (row) => row.toDate,
      'Days in gross pay': (row) => row.breakdown.grossDays,
      'Unpaid leave days': (row) => row.breakdown.unpaidLeaveDays,
      'Worked (min)': (row) => row.breakdown.workedMin,
      'Overtime (min)': (row) => row.breakdown.overtimeMin,
      'Gross pay (₹)': (row) => toRupeeCell(row.grossPaise),
      'Overtime pay (₹)': (row) => toRupeeCell(row.otPayPaise),
      'Unpaid leave deduction (₹)': (row) => toRupeeCell(row.unpaidLeaveDeductionPaise),
      'Advance deduction (₹)': (row) => toRupeeCell(row.advanceDeductionPaise),
      'Adjustments (₹)': (row) => toRupeeCell(row.adjustmentsPaise),
      'Net pay (₹)': (row) => toRupeeCell(row.netPaise),
      'Adjustment details': (row) => row.breakdown.adjustments.map(formatAdjustment).join('; '),
      'Deduction carried forward (₹)': (row) => toRupeeCell(row.breakdown.carriedForwardPaise),
      'Advance left (₹)': (row) => toRupeeCell(row.breakdown.advanceBalancePaise),
      Finalised: (row) => row.finalisedAt,
      Sent: (row) => row.sentAt,
      Read: (row) => row.readAt,
      'E-mail status': (row) => formatCode(row.emailStatus),
      Paid: (row) => row.paidAt,
      'Payment method': (row) => formatCode(row.paymentMethod),
    },
  }),
  defineStaffSheet({
    name: 'payslip-days',
    tables: ['payslips'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('payslips', 'staffId', 'staff.id')
        .select(sql<PayslipDay>`json_array_elements(days)`.as('day'))
        .orderBy('month'),
    columns: {
      Date: ({ day }) => day.date,
      Day: ({ day }) => formatCode(day.class),
      'Counted in advance': ({ day }) => day.isAssumed,
      'Worked (min)': ({ day }) => day.workedMin,
      'Overtime (min)': ({ day }) => day.overtimeMin,
      'Gross pay (₹)': ({ day }) => toRupeeCell(day.grossPaise),
      'Overtime pay (₹)': ({ day }) => toRupeeCell(day.otPayPaise),
      'Unpaid leave deduction (₹)': ({ day }) => toRupeeCell(day.unpaidLeaveDeductionPaise),
    },
  }),
  defineStaffSheet({
    name: 'pay-adjustments',
    tables: ['payrollAdjustments'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('payrollAdjustments', 'staffId', 'staff.id')
        .selectAll('payrollAdjustments')
        .orderBy('sequenceNumber'),
    columns: {
      Label: (row) => row.label,
      'Amount (₹)': (row) => toRupeeCell(row.amountPaise),
      'Every month': (row) => row.kind === 'recurring',
      'First month': (row) => row.fromMonth,
      'Last month': (row) => row.toMonth,
    },
  }),
  defineStaffSheet({
    name: 'pay-deductions-due',
    tables: ['carriedDeductions'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('carriedDeductions', 'staffId', 'staff.id')
        .select(['sourceMonth', 'amountPaise'])
        .orderBy('sourceMonth'),
    columns: {
      'Carried from month': (row) => row.sourceMonth,
      'Amount (₹)': (row) => toRupeeCell(row.amountPaise),
    },
  }),
  defineStaffSheet({
    name: 'pay-overrides',
    tables: ['payslipOverrides'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('payslipOverrides', 'staffId', 'staff.id')
        .selectAll('payslipOverrides')
        .orderBy('month'),
    columns: {
      Month: (row) => row.month,
      'Advance recovery set to (₹)': (row) => toOptionalRupeeCell(row.recoveryOverridePaise),
      'Dismissed pay difference (₹)': (row) => toOptionalRupeeCell(row.dismissedDifferencePaise),
    },
  }),
];
