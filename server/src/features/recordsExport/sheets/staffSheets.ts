import { formatPhone } from '@dinbahi/domain/text';

import { toRupeeCell } from '../../../csv';
import { selectCurrentOutletId } from '../../access';
import { formatCode } from '../cellFormats';
import { defineStaffSheet, type Sheet } from '../defineSheet';
import { getDocumentPath, selectDocuments } from '../fileEntries';
import { SCHEDULE_COLUMNS } from './commonColumns';

export const STAFF_SHEETS: Sheet[] = [
  defineStaffSheet({
    name: 'staff',
    tables: ['staff'],
    selectRows: (staffQuery, { now }) =>
      staffQuery
        .leftJoin('outlets', (join) => join.on('outlets.id', '=', selectCurrentOutletId(now)))
        .select(['phone', 'email', 'role', 'isField', 'joinDate', 'endDate', 'status'])
        .select(['staff.createdAt', 'outlets.name as outletName']),
    columns: {
      // A leading plus sign would be escaped as a formula.
      Phone: (row) => row.phone && formatPhone(row.phone).replace('+91 ', ''),
      'E-mail': (row) => row.email,
      Outlet: (row) => row.outletName,
      Role: (row) => formatCode(row.role),
      'Field staff': (row) => row.isField,
      Status: (row) => formatCode(row.status),
      'Joining date': (row) => row.joinDate,
      'Last day': (row) => row.endDate,
      Added: (row) => row.createdAt,
    },
  }),
  defineStaffSheet({
    name: 'staff-pay-rates',
    tables: ['payTerms'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('payTerms', 'staffId', 'staff.id')
        .selectAll('payTerms')
        .orderBy('effectiveFrom'),
    columns: {
      From: (row) => row.effectiveFrom,
      'Pay type': (row) => formatCode(row.payType),
      'Rate (₹)': (row) => toRupeeCell(row.ratePaise),
      'Overtime per hour (₹)': (row) => toRupeeCell(row.otRatePerHourPaise),
    },
  }),
  defineStaffSheet({
    name: 'staff-outlets',
    tables: ['outletAssignments'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('outletAssignments', 'staffId', 'staff.id')
        .innerJoin('outlets', 'outlets.id', 'outletId')
        .select(['effectiveFrom', 'outlets.name as outletName'])
        .orderBy('effectiveFrom'),
    columns: { From: (row) => row.effectiveFrom, Outlet: (row) => row.outletName },
  }),
  defineStaffSheet({
    name: 'staff-shifts',
    tables: ['staffSchedules'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('staffSchedules', 'staffId', 'staff.id')
        .select(['effectiveFrom', 'schedule'])
        .orderBy('effectiveFrom'),
    columns: {
      From: (row) => row.effectiveFrom,
      'Same as outlet': (row) => row.schedule === null,
      ...SCHEDULE_COLUMNS,
    },
  }),
  defineStaffSheet({
    name: 'staff-employment-gaps',
    tables: ['employmentGaps'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('employmentGaps', 'staffId', 'staff.id')
        .select(['fromDate', 'toDate'])
        .orderBy('fromDate'),
    columns: { From: (row) => row.fromDate, To: (row) => row.toDate },
  }),
  defineStaffSheet({
    name: 'documents',
    tables: ['staffDocuments'],
    selectRows: selectDocuments,
    columns: { Document: (row) => row.name, Added: (row) => row.createdAt, File: getDocumentPath },
  }),
];
