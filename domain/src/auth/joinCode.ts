import { z } from 'zod';

import { phoneSchema } from '../api';
import { inviteCodeSchema } from '../staff';
import { signInCodeSchema } from './schemas';

const payloadSchema = z.object({
  v: z.literal(1),
  p: phoneSchema,
  c: signInCodeSchema,
  i: inviteCodeSchema.nullable(),
});

/** What the owner's "Join by QR" code carries, so that the person who scans it types nothing. */
export interface JoinCode {
  phone: string;
  /** A shared sign-in code. */
  code: string;
  /** Null for a person who has already joined and only signs in again. */
  inviteCode: string | null;
}

export function encodeJoinCode({ phone, code, inviteCode }: JoinCode): string {
  return JSON.stringify({ v: 1, p: phone, c: code, i: inviteCode });
}

/** Returns null if `text` is from any other QR code. */
export function decodeJoinCode(text: string): JoinCode | null {
  try {
    const payload = payloadSchema.parse(JSON.parse(text));

    return { phone: payload.p, code: payload.c, inviteCode: payload.i };
  } catch {
    return null;
  }
}
