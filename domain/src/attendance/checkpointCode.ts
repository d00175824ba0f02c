import { z } from 'zod';

import { createTextSchema, idSchema } from '../api';

export const checkpointSecretSchema = createTextSchema(200).min(1);

const payloadSchema = z.object({ v: z.literal(1), cp: idSchema, s: checkpointSecretSchema });

export interface CheckpointCode {
  checkpointId: string;
  secret: string;
}

/** Returns the text of a checkpoint's QR code. */
export function encodeCheckpointCode({ checkpointId, secret }: CheckpointCode): string {
  return JSON.stringify({ v: 1, cp: checkpointId, s: secret });
}

/** Returns null if `text` is from any other QR code. */
export function decodeCheckpointCode(text: string): CheckpointCode | null {
  try {
    const payload = payloadSchema.parse(JSON.parse(text));

    return { checkpointId: payload.cp, secret: payload.s };
  } catch {
    return null;
  }
}
