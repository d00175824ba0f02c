import { z } from 'zod';

import {
  createTextSchema,
  emailSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  phoneSchema,
} from '../api';
import { toLatinDigits } from '../text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

export const signInCodeSchema = z
  .string()
  .transform((text) => toLatinDigits(text).replace(/\s/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'invalid_sign_in_code'));

export const requestCodeSchema = z
  .object({ phone: phoneSchema.optional(), email: emailSchema.optional() })
  .refine(({ phone, email }) => (phone === undefined) !== (email === undefined), {
    path: ['phone'],
    error: 'invalid_phone_or_email',
  });

export const verifyCodeSchema = requestCodeSchema.safeExtend({ code: signInCodeSchema });

export const updateProfileSchema = z.object({ name: nameSchema });

const MAX_CONFIRMATION_NAMES = 1000;

// A record schema has no `max`, and would validate each entry of an oversized object.
const confirmationNamesSchema = z
  .record(z.string(), z.unknown())
  .refine((names) => Object.keys(names).length <= MAX_CONFIRMATION_NAMES, 'too_long')
  .pipe(z.record(idSchema, createTextSchema(MAX_NAME_LENGTH)));

export const deleteAccountSchema = z.object({
  /** The typed name of each business that the user owns, keyed by business id. */
  confirmationNames: confirmationNamesSchema.default({}),
});

export const deleteAccountWithCodeSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  /** The typed name of each business that the user owns, in any order. */
  businessNames: z
    .array(z.unknown())
    .max(MAX_CONFIRMATION_NAMES)
    .pipe(z.array(createTextSchema(MAX_NAME_LENGTH)))
    .optional(),
});

export type DeleteAccountInput = z.infer<typeof deleteAccountSchema>;
export type DeleteAccountWithCodeInput = z.infer<typeof deleteAccountWithCodeSchema>;
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;
export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;
