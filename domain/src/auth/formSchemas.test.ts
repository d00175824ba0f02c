import { expect, it } from 'vitest';

import { validateInput } from '../api';
import { signInFormSchema } from './formSchemas';

it.each([
  ['98765 43210', { phone: '+919876543210' }],
  ['९८७६५४३२१०', { phone: '+919876543210' }],
  [' Anil@Example.com ', { email: 'anil@example.com' }],
])('reads recipient "%s" as %o', (recipient, expected) => {
  expect(signInFormSchema.parse({ recipient })).toEqual({ recipient: expected });
});

it.each(['', '12345', 'anil@', 'anil'])('rejects recipient "%s"', (recipient) => {
  expect(validateInput(signInFormSchema, { recipient })).toEqual({
    isValid: false,
    fieldErrors: { recipient: 'invalid_phone_or_email' },
  });
});
