import { randomBytes, randomUUID } from 'node:crypto';

import { RELOCATION_WINDOW_MS } from '@dinbahi/domain/attendance';
import type { Checkpoint, CreateCheckpointInput, Outlet } from '@dinbahi/domain/outlets';

import type { ServerContext } from '../../context';
import { insertCheckpoint, insertRevokedSecret, updateCheckpoint } from './queries';
import type { CheckpointIds } from './requireCheckpointSupervisor';

const SECRET_BYTE_COUNT = 16;

export async function createCheckpoint(
  { db, clock, realtime }: ServerContext,
  { id: outletId, businessId }: Pick<Outlet, 'id' | 'businessId'>,
  { id = randomUUID(), name }: CreateCheckpointInput,
): Promise<Checkpoint> {
  const secret = generateSecret();
  const checkpoint = await insertCheckpoint(db, {
    id,
    outletId,
    name,
    secret,
    createdAt: clock.now(),
  });
  realtime.publish({ topic: 'checkpoints', businessId, outletId });

  return checkpoint;
}

export async function renameCheckpoint(
  { db, realtime }: ServerContext,
  { businessId, outletId, checkpointId }: CheckpointIds,
  name: string,
): Promise<Checkpoint> {
  const checkpoint = await updateCheckpoint(db, checkpointId, { name });
  realtime.publish({ topic: 'checkpoints', businessId, outletId });

  return checkpoint;
}

/** The row remains, because punches refer to it and earlier scans may still sync. */
export async function deactivateCheckpoint(
  { db, clock, realtime }: ServerContext,
  { businessId, outletId, checkpointId }: CheckpointIds,
): Promise<void> {
  await updateCheckpoint(db, checkpointId, { deactivatedAt: clock.now() });
  realtime.publish({ topic: 'checkpoints', businessId, outletId });
}

export async function allowRelocation(
  { db, clock, realtime }: ServerContext,
  { businessId, outletId, checkpointId }: CheckpointIds,
): Promise<Checkpoint> {
  const relocateUntil = new Date(clock.now().getTime() + RELOCATION_WINDOW_MS);
  const checkpoint = await updateCheckpoint(db, checkpointId, { relocateUntil });
  realtime.publish({ topic: 'checkpoints', businessId, outletId });

  return checkpoint;
}

/** Also ends a relocation window, so that a scan of the revoked code cannot move the checkpoint. */
export async function revokeSecret(
  { db, clock, realtime }: ServerContext,
  { businessId, outletId, checkpointId }: CheckpointIds,
): Promise<Checkpoint> {
  const checkpoint = await db.transaction().execute(async (transaction) => {
    await insertRevokedSecret(transaction, checkpointId, clock.now());

    return updateCheckpoint(transaction, checkpointId, {
      secret: generateSecret(),
      relocateUntil: null,
    });
  });
  realtime.publish({ topic: 'checkpoints', businessId, outletId });

  return checkpoint;
}

function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}
