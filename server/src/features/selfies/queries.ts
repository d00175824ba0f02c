import type { PageQuery } from '@dinbahi/domain/api';
import {
  getSelfieStatus,
  type Selfie,
  type SelfieRequest,
  type SelfieRequestDetail,
  type SelfieRequestPage,
} from '@dinbahi/domain/selfies';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { createNotFoundError } from '../../http/ApiError';
import { fetchPage } from '../../http/fetchPage';
import type { AccessContext } from '../access';

interface SelfieRequestRow extends Selectable<Tables['selfieRequests']> {
  staffName: string;
  staffPhone: string | null;
  requestedByName: string;
  deliveredAt: Date | null;
}

const REQUESTED_BY_NAME = sql<string>`(
  select name from staff as requester where requester.id = selfie_requests.requested_by
)`;

const DELIVERED_AT = sql<Date | null>`least(opened_at, received_at, (
  select min(delivered_at)
  from notifications
  where notifications.staff_id = selfie_requests.staff_id
    and data ->> 'selfieRequestId' = selfie_requests.id::text
))`;

function selectSelfieRequests(
  db: Database,
): SelectQueryBuilder<Tables, 'selfieRequests' | 'staff', SelfieRequestRow> {
  return db
    .selectFrom('selfieRequests')
    .innerJoin('staff', 'staff.id', 'staffId')
    .selectAll('selfieRequests')
    .select([
      'staff.name as staffName',
      'staff.phone as staffPhone',
      REQUESTED_BY_NAME.as('requestedByName'),
      DELIVERED_AT.as('deliveredAt'),
    ]);
}

function toSelfie(row: SelfieRequestRow): Selfie | null {
  const { id, takenAt, receivedAt, lat, lng, accuracyM, isMocked } = row;
  if (!takenAt || !receivedAt || lat === null || lng === null || accuracyM === null) {
    return null;
  }

  return {
    photoUrl: `/selfie-requests/${id}/photo`,
    takenAt: takenAt.toISOString(),
    receivedAt: receivedAt.toISOString(),
    lat,
    lng,
    accuracyM,
    isMocked: isMocked === true,
  };
}

function toSelfieRequest(row: SelfieRequestRow, now: Date): SelfieRequest {
  return {
    id: row.id,
    staffId: row.staffId,
    staffName: row.staffName,
    staffPhone: row.staffPhone,
    requestedBy: row.requestedBy,
    requestedByName: row.requestedByName,
    requestedAt: row.requestedAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    status: getSelfieStatus(row, now),
    deliveredAt: row.deliveredAt?.toISOString() ?? null,
    selfie: toSelfie(row),
  };
}

/** Throws a 404 for an unknown id. The caller authorises access to the result's `staffId`. */
export async function loadSelfieRequest(
  { db, clock }: AccessContext,
  selfieRequestId: string,
): Promise<SelfieRequestDetail> {
  const row = await selectSelfieRequests(db)
    .where('selfieRequests.id', '=', selfieRequestId)
    .executeTakeFirstOrThrow(() => createNotFoundError('selfieRequestId', selfieRequestId));
  const now = clock.now();

  return { ...toSelfieRequest(row, now), serverTime: now.toISOString() };
}

export async function listSelfieRequests(
  { db, clock }: AccessContext,
  staffId: string,
  page: PageQuery,
): Promise<SelfieRequestPage> {
  const { rows, nextCursor } = await fetchPage(
    selectSelfieRequests(db).where('staffId', '=', staffId),
    { columns: ['requestedAt', 'selfieRequests.id'], direction: 'desc' },
    page,
  );
  const now = clock.now();

  return { selfieRequests: rows.map((row) => toSelfieRequest(row, now)), nextCursor };
}

export async function loadSelfiePhoto(db: Database, selfieRequestId: string): Promise<Buffer> {
  const { content } = await db
    .selectFrom('selfiePhotos')
    .select('content')
    .where('selfieRequestId', '=', selfieRequestId)
    .executeTakeFirstOrThrow(() => createNotFoundError('selfieRequestId', selfieRequestId));

  return content;
}
