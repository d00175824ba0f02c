import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { toLatinDigits } from '../text';
import { countDays, type DateRange } from '../time';

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;
const MAX_RANGE_DAYS = 366;

// PostgreSQL stores neither NUL in text nor an unpaired surrogate in JSON.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

// 1950 to 2099. Dates outside these years are typing errors.
const SUPPORTED_YEAR = /^(19[5-9]\d|20\d\d)-/;

/** Returns a schema for trimmed text, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text));
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const idSchema = z.guid().toLowerCase();

export const localDateSchema = z.iso.date('invalid_date').regex(SUPPORTED_YEAR, 'invalid_date');

export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'invalid_date')
  .regex(SUPPORTED_YEAR, 'invalid_date');

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'invalid_time' })
  .regex(SUPPORTED_YEAR, 'invalid_time');

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('invalid_email'));

/** Normalises a mobile number to E.164. A number with no country code is Indian. */
export const phoneSchema = z
  .string()
  .max(32, 'invalid_phone')
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(toLatinDigits(text), 'IN');
    if (!phoneNumber?.isValid()) {
      context.addIssue({ code: 'custom', message: 'invalid_phone' });
      return z.NEVER;
    }

    return String(phoneNumber.number);
  });

/** Refines a schema that has `from` and `to`: they are in order and span at most `MAX_RANGE_DAYS`. */
export function checkDateRange(range: DateRange, context: z.RefinementCtx): void {
  if (range.to < range.from) {
    context.addIssue({ code: 'custom', path: ['to'], message: 'date_before_start' });
  } else if (countDays(range) > MAX_RANGE_DAYS) {
    context.addIssue({ code: 'custom', path: ['to'], message: 'date_range_too_long' });
  }
}

export const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .superRefine(checkDateRange);
