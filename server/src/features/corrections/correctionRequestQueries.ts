import type { CorrectionRequest } from '@dinbahi/domain/corrections';
import type { DateRange } from '@dinbahi/domain/time';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import type { Tables } from '../../db/tables';
import { createNotFoundError } from '../../http/ApiError';

function selectCorrectionRequests(
  db: Database,
): SelectQueryBuilder<Tables, 'correctionRequests' | 'staff', CorrectionRequest> {
  return db
    .selectFrom('correctionRequests')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select([
      'correctionRequests.id',
      'staffId',
      'staff.name as staffName',
      'date',
      'inTime',
      'outTime',
      'breakMin',
      'reason',
      'correctionRequests.status',
    ])
    .orderBy('correctionRequests.createdAt');
}

export function loadCorrectionRequest(db: Database, id: string): Promise<CorrectionRequest> {
  return selectCorrectionRequests(db)
    .where('correctionRequests.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('correctionRequestId', id));
}

export function listCorrectionRequests(
  db: Database,
  staffId: string,
  range: DateRange,
): Promise<CorrectionRequest[]> {
  return selectCorrectionRequests(db)
    .where('staffId', '=', staffId)
    .where((eb) => eb.between('date', range.from, range.to))
    .execute();
}

export function listPendingCorrectionRequests(
  db: Database,
  staffIds: readonly string[],
): Promise<CorrectionRequest[]> {
  return selectCorrectionRequests(db)
    .where(matchIds('staffId', staffIds))
    .where('correctionRequests.status', '=', 'pending')
    .execute();
}
