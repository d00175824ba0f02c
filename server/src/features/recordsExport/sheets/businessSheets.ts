import { sql } from 'kysely';

import { formatCode, formatFields } from '../cellFormats';
import { defineQuerySheet, type Sheet } from '../defineSheet';
import { POSITION_COLUMNS, SCHEDULE_COLUMNS } from './commonColumns';

export const BUSINESS_SHEETS: Sheet[] = [
  defineQuerySheet({
    name: 'business',
    tables: ['businesses'],
    selectRows: ({ db, businessId, now }) =>
      db
        .selectFrom('businesses')
        .selectAll()
        .select(sql<Date>`${now}::timestamptz`.as('exportedAt'))
        .where('id', '=', businessId),
    columns: {
      Business: (row) => row.name,
      'Salary month starts on day': (row) => row.payCycleDay,
      'Time zone of all times': (row) => row.timeZone,
      Created: (row) => row.createdAt,
      Exported: (row) => row.exportedAt,
    },
  }),
  defineQuerySheet({
    name: 'outlets',
    tables: ['outlets'],
    selectRows: ({ db, businessId }) =>
      db.selectFrom('outlets').selectAll().where('businessId', '=', businessId).orderBy('name'),
    columns: {
      Outlet: (row) => row.name,
      Address: (row) => row.address,
      ...POSITION_COLUMNS,
      'Radius (m)': (row) => row.radiusM,
      Created: (row) => row.createdAt,
      Deleted: (row) => row.deletedAt,
    },
  }),
  defineQuerySheet({
    name: 'outlet-shifts',
    tables: ['outletSchedules'],
    selectRows: ({ db, businessId }) =>
      db
        .selectFrom('outletSchedules')
        .innerJoin('outlets', 'outlets.id', 'outletId')
        .select(['name', 'effectiveFrom', 'schedule'])
        .where('businessId', '=', businessId)
        .orderBy('name')
        .orderBy('effectiveFrom'),
    columns: { Outlet: (row) => row.name, From: (row) => row.effectiveFrom, ...SCHEDULE_COLUMNS },
  }),
  defineQuerySheet({
    name: 'checkpoints',
    tables: ['checkpoints'],
    selectRows: ({ db, businessId }) =>
      db
        .selectFrom('checkpoints')
        .innerJoin('outlets', 'outlets.id', 'outletId')
        .selectAll('checkpoints')
        .select('outlets.name as outletName')
        .where('businessId', '=', businessId)
        .orderBy('outlets.name')
        .orderBy('checkpoints.name'),
    columns: {
      Outlet: (row) => row.outletName,
      Checkpoint: (row) => row.name,
      ...POSITION_COLUMNS,
      Created: (row) => row.createdAt,
      Deactivated: (row) => row.deactivatedAt,
    },
  }),
  defineQuerySheet({
    name: 'holidays',
    tables: ['holidays'],
    selectRows: ({ db, businessId }) =>
      db
        .selectFrom('holidays')
        .leftJoin('outlets', 'outlets.id', 'outletId')
        .select(['date', 'holidays.name', 'outlets.name as outletName'])
        .where('holidays.businessId', '=', businessId)
        .orderBy('date'),
    columns: {
      Date: (row) => row.date,
      Holiday: (row) => row.name,
      Outlet: (row) => row.outletName ?? 'All outlets',
    },
  }),
  defineQuerySheet({
    name: 'change-history',
    tables: ['auditEntries'],
    selectRows: ({ db, businessId }) =>
      db
        .selectFrom('auditEntries')
        .innerJoin('staff as actor', 'actor.id', 'actorStaffId')
        .leftJoin('staff as subject', 'subject.id', 'subjectStaffId')
        .selectAll('auditEntries')
        .select(['actor.name as actorName', 'subject.name as subjectName'])
        .where('auditEntries.businessId', '=', businessId)
        .orderBy('auditEntries.id'),
    columns: {
      Time: (row) => row.createdAt,
      By: (row) => row.actorName,
      Change: (row) => formatCode(row.event.action),
      Name: (row) => row.subjectName,
      Details: ({ event: { action, ...details } }) => formatFields(details),
      'Staff ID': (row) => row.subjectStaffId,
    },
  }),
];
