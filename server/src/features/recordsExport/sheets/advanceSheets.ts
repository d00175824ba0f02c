import { toRupeeCell } from '../../../csv';
import { defineStaffSheet, type Sheet } from '../defineSheet';

export const ADVANCE_SHEETS: Sheet[] = [
  defineStaffSheet({
    name: 'advances',
    tables: ['advances'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('advances', 'staffId', 'staff.id')
        .selectAll('advances')
        .orderBy('date')
        .orderBy('sequenceNumber'),
    columns: {
      Date: (row) => row.date,
      'Amount (₹)': (row) => toRupeeCell(row.amountPaise),
      'Recovery per month (₹)': (row) => toRupeeCell(row.recoverPerMonthPaise),
      'Balance (₹)': (row) => toRupeeCell(row.balancePaise),
      Note: (row) => row.note,
      Cancelled: (row) => row.isVoided,
    },
  }),
  defineStaffSheet({
    name: 'advance-repayments',
    tables: ['advanceEntries'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('advances', 'staffId', 'staff.id')
        .innerJoin('advanceEntries', 'advanceId', 'advances.id')
        .selectAll('advanceEntries')
        .select(['advances.date as advanceDate', 'advances.amountPaise as advancePaise'])
        .orderBy('advanceEntries.sequenceNumber'),
    columns: {
      Date: (row) => row.date,
      'Repaid (₹)': (row) => toRupeeCell(row.amountPaise),
      'Repaid from': (row) => (row.payslipId ? 'Pay' : 'Cash'),
      'Advance date': (row) => row.advanceDate,
      'Advance (₹)': (row) => toRupeeCell(row.advancePaise),
    },
  }),
];
