import { validateInput } from '@dinbahi/domain/api';
import {
  type PunchInput,
  type PunchResult,
  punchSchema,
  type SyncPunchesInput,
} from '@dinbahi/domain/attendance';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Actor } from '../access';
import type { PunchBatch } from './punchRecords';
import { announceRelocation } from './relocation';
import { storePunches } from './storePunches';

const itemIdSchema = z.object({ id: z.string() });

/** Stores a request's punches and returns a result for each item, in the request's order. */
export async function syncPunches(
  context: ServerContext,
  actor: Actor,
  input: SyncPunchesInput,
): Promise<PunchResult[]> {
  const receivedAtMs = context.clock.now().getTime();
  const timing = { receivedAtMs, clockSkewMs: Date.parse(input.sentAt) - receivedAtMs };

  const items = input.punches.map((item) => ({
    id: itemIdSchema.safeParse(item).data?.id ?? null,
    validation: validateInput(punchSchema, item),
  }));
  const wellFormedPunches = removeRepeatedIds(
    items.flatMap(({ validation }) => (validation.isValid ? [validation.data] : [])),
  );

  const storedResults: PunchResult[] = [];
  for (const membership of actor.memberships.filter(({ role }) => role !== 'owner')) {
    const punches = wellFormedPunches.filter(({ staffId }) => staffId === membership.staffId);
    if (punches.length > 0) {
      storedResults.push(...(await commitBatch(context, { membership, punches, timing })));
    }
  }
  const storedResultById = new Map(storedResults.map((result) => [result.id, result]));

  return items.map(({ id, validation }): PunchResult => {
    if (!validation.isValid) {
      return {
        id,
        status: 'rejected',
        reason: 'invalid_punch',
        fieldErrors: validation.fieldErrors,
      };
    }

    return (
      storedResultById.get(validation.data.id) ?? { id, status: 'rejected', reason: 'forbidden' }
    );
  });
}

async function commitBatch(context: ServerContext, batch: PunchBatch): Promise<PunchResult[]> {
  const { results, relocations, newPunchCount } = await storePunches(context.db, batch);

  const { businessId, outletId, staffId } = batch.membership;
  if (newPunchCount > 0) {
    context.realtime.publish({ topic: 'attendance', businessId, outletId, staffId });
  }
  for (const relocation of relocations) {
    await announceRelocation(context, batch.membership, relocation);
  }

  return results;
}

function removeRepeatedIds(punches: PunchInput[]): PunchInput[] {
  return punches.filter((punch, index) => punches.findIndex(({ id }) => id === punch.id) === index);
}
