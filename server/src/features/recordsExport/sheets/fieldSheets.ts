import { formatCode } from '../cellFormats';
import { defineStaffSheet, type Sheet } from '../defineSheet';
import { getSelfiePath } from '../fileEntries';
import { POSITION_COLUMNS } from './commonColumns';

export const FIELD_SHEETS: Sheet[] = [
  defineStaffSheet({
    name: 'locations',
    tables: ['locationPings'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('locationPings', 'staffId', 'staff.id')
        .select(['at', 'lat', 'lng', 'accuracyM', 'source'])
        .orderBy('at'),
    columns: {
      Time: (row) => row.at,
      ...POSITION_COLUMNS,
      'Accuracy (m)': (row) => row.accuracyM,
      Source: (row) => formatCode(row.source),
    },
  }),
  defineStaffSheet({
    name: 'selfies',
    tables: ['selfieRequests', 'selfiePhotos'],
    selectRows: (staffQuery) =>
      staffQuery
        .innerJoin('selfieRequests', 'staffId', 'staff.id')
        .innerJoin('staff as requester', 'requester.id', 'requestedBy')
        .selectAll('selfieRequests')
        .select('requester.name as requesterName')
        .orderBy('requestedAt'),
    columns: {
      Requested: (row) => row.requestedAt,
      'Requested by': (row) => row.requesterName,
      Due: (row) => row.expiresAt,
      Taken: (row) => row.takenAt,
      Received: (row) => row.receivedAt,
      ...POSITION_COLUMNS,
      'Accuracy (m)': (row) => row.accuracyM,
      'Fake location': (row) => row.isMocked,
      File: (row) => row.receivedAt && getSelfiePath(row),
    },
  }),
];
