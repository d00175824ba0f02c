import { formatCode, formatCodes } from '../cellFormats';
import { addStaffColumns, defineSheet, defineStaffSheet, type Sheet } from '../defineSheet';
import { type AttendanceRow, iterateAttendanceDays } from '../iterateAttendanceDays';
import { POSITION_COLUMNS } from './commonColumns';

export const ATTENDANCE_SHEETS: Sheet[] = [
  defineSheet({
    name: 'attendance',
    tables: ['attendanceDays'],
    readRows: iterateAttendanceDays,
    columns: addStaffColumns<AttendanceRow>({
      Date: ({ day }) => day.date,
      Day: ({ day }) => formatCode(day.class),
      'First in': ({ day }) => day.firstInMs && new Date(day.firstInMs),
      'Last out': ({ day }) => day.lastOutMs && new Date(day.lastOutMs),
      'Worked (min)': ({ day }) => day.workedMin,
      'Overtime (min)': ({ day }) => day.overtimeMin,
      'Late (min)': ({ day }) => day.lateMin,
      Corrected: ({ day }) => day.isCorrected,
      Flags: ({ day }) => formatCodes(day.flags),
    }),
  }),
  defineStaffSheet({
    name: 'scans',
    tables: ['punches'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('punches', 'staffId', 'staff.id')
        .leftJoin('checkpoints', 'checkpoints.id', 'checkpointId')
        .leftJoin('outlets', 'outlets.id', 'checkpoints.outletId')
        .selectAll('punches')
        .select(['checkpoints.name as checkpointName', 'outlets.name as outletName'])
        .orderBy('at'),
    columns: {
      Time: (row) => row.at,
      Outlet: (row) => row.outletName,
      Checkpoint: (row) => row.checkpointName,
      Status: (row) => formatCode(row.status),
      'Rejection reason': (row) => formatCode(row.reason),
      Flags: (row) => formatCodes(row.flags),
      ...POSITION_COLUMNS,
      'Accuracy (m)': (row) => row.accuracyM,
      'Phone model': (row) => row.deviceModel,
      Received: (row) => row.syncedAt,
    },
  }),
  defineStaffSheet({
    name: 'attendance-corrections',
    tables: ['attendanceCorrections'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('attendanceCorrections', 'staffId', 'staff.id')
        .selectAll('attendanceCorrections')
        .orderBy('date'),
    columns: {
      Date: (row) => row.date,
      Day: (row) => formatCode(row.class),
      In: (row) => row.inAt,
      Out: (row) => row.outAt,
      'Break (min)': (row) => row.breakMin,
      Reason: (row) => row.reason,
      'Corrected by': (row) => row.correctedByName,
      Corrected: (row) => row.correctedAt,
    },
  }),
  defineStaffSheet({
    name: 'attendance-correction-requests',
    tables: ['correctionRequests'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('correctionRequests', 'staffId', 'staff.id')
        .selectAll('correctionRequests')
        .orderBy('date'),
    columns: {
      Date: (row) => row.date,
      In: (row) => row.inTime,
      Out: (row) => row.outTime,
      'Break (min)': (row) => row.breakMin,
      Reason: (row) => row.reason,
      Status: (row) => formatCode(row.status),
      Requested: (row) => row.createdAt,
    },
  }),
];
