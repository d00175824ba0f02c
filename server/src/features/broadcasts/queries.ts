import type {
  Broadcast,
  BroadcastPage,
  RecipientPage,
  RecipientQuery,
} from '@dinbahi/domain/broadcasts';
import type { PageQuery } from '@dinbahi/domain/api';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { fetchPage } from '../../http/fetchPage';
import {
  type AccessContext,
  type ActorMembership,
  isOutletSupervisor,
  selectCurrentOutletId,
} from '../access';

type BroadcastRow = Omit<Broadcast, 'sentAt'> & { sentAt: Date };

function selectBroadcasts(
  db: Database,
): SelectQueryBuilder<Tables, 'broadcasts' | 'staff', BroadcastRow> {
  return db
    .selectFrom('broadcasts')
    .innerJoin('staff', 'staff.id', 'broadcasts.senderStaffId')
    .selectAll('broadcasts')
    .select((eb) => [
      'staff.name as senderName',
      eb
        .selectFrom('outlets')
        .select('outlets.name')
        .whereRef('outlets.id', '=', 'broadcasts.outletId')
        .as('outletName'),
    ]);
}

function toBroadcast(row: BroadcastRow): Broadcast {
  return { ...row, sentAt: row.sentAt.toISOString() };
}

export async function findBroadcast(db: Database, id: string): Promise<Broadcast | undefined> {
  const row = await selectBroadcasts(db).where('broadcasts.id', '=', id).executeTakeFirst();

  return row && toBroadcast(row);
}

/** Lists all of the business's broadcasts for its owner, and those to their outlet for a manager. */
export async function listBroadcasts(
  db: Database,
  { businessId, outletId, role }: ActorMembership,
  page: PageQuery,
): Promise<BroadcastPage> {
  const { rows, nextCursor } = await fetchPage(
    selectBroadcasts(db)
      .where('broadcasts.businessId', '=', businessId)
      .$if(role !== 'owner', (query) => query.where('broadcasts.outletId', '=', outletId)),
    { columns: ['broadcasts.sentAt', 'broadcasts.id'], direction: 'desc' },
    page,
  );

  return { broadcasts: rows.map(toBroadcast), nextCursor };
}

export async function listRecipients(
  { db, clock }: AccessContext,
  membership: ActorMembership,
  broadcastId: string,
  { status, ...page }: RecipientQuery,
): Promise<RecipientPage> {
  const { rows, nextCursor } = await fetchPage(
    db
      .selectFrom('broadcastRecipients')
      .innerJoin('staff', 'staff.id', 'broadcastRecipients.staffId')
      .select(['staffId', 'name', 'phone', 'status', 'readAt'])
      .select(selectCurrentOutletId(clock.now()).as('outletId'))
      .where('broadcastId', '=', broadcastId)
      .where('readAt', status === 'read' ? 'is not' : 'is', null),
    { columns: ['staff.name', 'staff.id'], direction: 'asc' },
    page,
  );

  const recipients = rows.map(({ outletId, phone, readAt, ...recipient }) => ({
    ...recipient,
    phone: isOutletSupervisor(membership, outletId) ? phone : null,
    readAt: readAt?.toISOString() ?? null,
  }));
  return { recipients, nextCursor };
}
