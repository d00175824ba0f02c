import type { Checkpoint } from '@dinbahi/domain/outlets';
import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { createInvalidInputError } from '../../http/parseInput';

type CheckpointTable = Tables['checkpoints'];

export async function listActiveCheckpoints(db: Database, outletId: string): Promise<Checkpoint[]> {
  const rows = await db
    .selectFrom('checkpoints')
    .selectAll()
    .where('outletId', '=', outletId)
    .where('deactivatedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('name')
    .execute();

  return rows.map(toCheckpoint);
}

/** A repeat with the same `id` returns the stored checkpoint. */
export async function insertCheckpoint(
  db: Database,
  values: Insertable<CheckpointTable> & { id: string },
): Promise<Checkpoint> {
  await db
    .insertInto('checkpoints')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();

  const row = await db
    .selectFrom('checkpoints')
    .selectAll()
    .where('id', '=', values.id)
    .where('outletId', '=', values.outletId)
    .executeTakeFirstOrThrow(() => createInvalidInputError({ id: 'already_used' }));

  return toCheckpoint(row);
}

export async function updateCheckpoint(
  db: Database,
  checkpointId: string,
  values: Updateable<CheckpointTable>,
): Promise<Checkpoint> {
  const row = await db
    .updateTable('checkpoints')
    .set(values)
    .where('id', '=', checkpointId)
    .returningAll()
    .executeTakeFirstOrThrow();

  return toCheckpoint(row);
}

/** Locks the checkpoint, so that concurrent revocations each store a different secret. */
export async function insertRevokedSecret(
  transaction: Database,
  checkpointId: string,
  revokedAt: Date,
): Promise<void> {
  const { secret } = await transaction
    .selectFrom('checkpoints')
    .select('secret')
    .where('id', '=', checkpointId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  await transaction
    .insertInto('revokedCheckpointSecrets')
    .values({ checkpointId, secret, revokedAt })
    .execute();
}

function toCheckpoint(row: Selectable<CheckpointTable>): Checkpoint {
  return {
    id: row.id,
    outletId: row.outletId,
    name: row.name,
    secret: row.secret,
    lat: row.lat,
    lng: row.lng,
    relocateUntil: row.relocateUntil?.toISOString() ?? null,
    active: row.deactivatedAt === null,
  };
}
