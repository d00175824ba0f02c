import { z } from 'zod';

import { toLatinDigits } from '../text';

/** Omits 0, 1, I and O, which are read as one another. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_DAYS = 7;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** Normalises a typed code to upper case, without spaces or hyphens. */
export const inviteCodeSchema = z
  .string()
  .transform((text) => toLatinDigits(text).replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(INVITE_CODE_PATTERN, 'invalid_invite_code'));

export const acceptInviteSchema = z.object({ inviteCode: inviteCodeSchema });

export type AcceptInviteInput = z.infer<typeof acceptInviteSchema>;

export function buildInviteLink(inviteCode: string): string {
  return `dinbahi://invite/${inviteCode}`;
}
