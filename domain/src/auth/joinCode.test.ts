import { expect, it } from 'vitest';

import { decodeJoinCode, encodeJoinCode } from './joinCode';

it('encodes the phone number, the sign-in code and the invite', () => {
  const text = encodeJoinCode({ phone: '+919876543210', code: '012345', inviteCode: 'AB23CD' });

  expect(text).toBe('{"v":1,"p":"+919876543210","c":"012345","i":"AB23CD"}');
});

it('decodes a code with no invite', () => {
  const joinCode = decodeJoinCode('{"v":1,"p":"+919876543210","c":"012345","i":null}');

  expect(joinCode).toEqual({ phone: '+919876543210', code: '012345', inviteCode: null });
});

it.each([
  'upi://pay?pa=shop@bank',
  'null',
  '{"v":1,"cp":"0b0f6f0e-5d0a-4f0b-9d53-0d6f1d1c2a11","s":"secret"}',
  '{"v":2,"p":"+919876543210","c":"012345","i":null}',
])('decodes %s as null', (text) => {
  expect(decodeJoinCode(text)).toBeNull();
});
