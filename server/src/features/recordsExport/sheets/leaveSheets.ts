import { formatCode } from '../cellFormats';
import { defineQuerySheet, defineStaffSheet, type Sheet } from '../defineSheet';

export const LEAVE_SHEETS: Sheet[] = [
  defineQuerySheet({
    name: 'leave-types',
    tables: ['leaveTypes'],
    selectRows: ({ db, businessId }) =>
      db
        .selectFrom('leaveTypes')
        .selectAll()
        .where('businessId', '=', businessId)
        .orderBy('paid', 'desc')
        .orderBy('name'),
    columns: {
      'Leave type': (row) => formatCode(row.name),
      Paid: (row) => row.paid,
      'Days a year': (row) => row.yearlyQuota,
    },
  }),
  defineStaffSheet({
    name: 'leave-requests',
    tables: ['leaveRequests'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('leaveRequests', 'staffId', 'staff.id')
        .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
        .leftJoin('staff as decider', 'decider.id', 'decidedBy')
        .selectAll('leaveRequests')
        .select(['leaveTypes.name as leaveName', 'paid', 'decider.name as deciderName'])
        .orderBy('fromDate'),
    columns: {
      'Leave type': (row) => formatCode(row.leaveName),
      Paid: (row) => row.paid,
      From: (row) => row.fromDate,
      To: (row) => row.toDate,
      'Half day': (row) => row.halfDay,
      Reason: (row) => row.reason,
      Status: (row) => formatCode(row.status),
      'Decided by': (row) => row.deciderName,
      Note: (row) => row.note,
      Requested: (row) => row.createdAt,
    },
  }),
];
