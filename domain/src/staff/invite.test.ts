import { describe, expect, it } from 'vitest';

import { validateInput } from '../api';
import { acceptInviteSchema, INVITE_CODE_ALPHABET, inviteCodeSchema } from './invite';

describe('invite codes', () => {
  it('has an alphabet of 32 distinct characters', () => {
    expect(new Set(INVITE_CODE_ALPHABET).size).toBe(32);
  });

  it.each(['k7m2qx', ' K7M 2QX ', 'K7M-2QX', 'K७M२QX'])('normalises %j to K7M2QX', (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('K7M2QX');
  });

  it.each(['K7M2Q', 'K7M2QXA', 'K7M2Q0', 'K7M2QI'])('rejects %j', (inviteCode) => {
    expect(validateInput(acceptInviteSchema, { inviteCode }).fieldErrors).toEqual({
      inviteCode: 'invalid_invite_code',
    });
  });
});
