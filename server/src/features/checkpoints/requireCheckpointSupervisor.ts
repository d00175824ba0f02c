import { createNotFoundError } from '../../http/ApiError';
import {
  type AccessContext,
  type Actor,
  createForbiddenError,
  findMembership,
  isOutletSupervisor,
} from '../access';

export interface CheckpointIds {
  businessId: string;
  outletId: string;
  checkpointId: string;
}

/** Allows the owner and the managers of an active checkpoint's outlet. */
export async function requireCheckpointSupervisor(
  { db }: AccessContext,
  actor: Actor,
  checkpointId: string,
): Promise<CheckpointIds> {
  const ids = await db
    .selectFrom('checkpoints')
    .innerJoin('outlets', 'outlets.id', 'checkpoints.outletId')
    .select(['businessId', 'outletId', 'checkpoints.id as checkpointId'])
    .where('checkpoints.id', '=', checkpointId)
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();

  const membership = ids && findMembership(actor, ids.businessId);
  if (!membership) {
    throw createNotFoundError('checkpointId', checkpointId);
  }
  if (!isOutletSupervisor(membership, ids.outletId)) {
    throw createForbiddenError(`the owner or a manager of outletId=${ids.outletId}`);
  }

  return ids;
}
