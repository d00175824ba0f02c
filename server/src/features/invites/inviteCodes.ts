import { randomInt } from 'node:crypto';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
} from '@dinbahi/domain/staff';
import { DAY_MS } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';

/** The values of a `staff` row that has no open invite. */
export const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Returns `count` distinct codes that no record holds. */
export async function generateUnusedInviteCodes(db: Database, count: number): Promise<string[]> {
  const codes = new Set<string>();

  while (codes.size < count) {
    const candidates = Array.from({ length: count - codes.size }, generateInviteCode);
    const { rows } = await sql<{ code: string }>`
      select code from unnest(${candidates}::text[]) as code
      where not exists (select from staff where invite_code = code)
    `.execute(db);
    rows.forEach(({ code }) => codes.add(code));
  }

  return [...codes];
}

export function getInviteExpiry(now: Date): Date {
  return new Date(now.getTime() + INVITE_LIFETIME_DAYS * DAY_MS);
}

/** Replaces the record's invite code, so that the earlier one stops working. */
export async function issueInvite(db: Database, staffId: string, now: Date): Promise<void> {
  const [inviteCode] = await generateUnusedInviteCodes(db, 1);

  await db
    .updateTable('staff')
    .set({ inviteCode, inviteExpiresAt: getInviteExpiry(now) })
    .where('id', '=', staffId)
    .execute();
}
