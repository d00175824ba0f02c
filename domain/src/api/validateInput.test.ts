import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { positivePaiseSchema } from '../money';
import {
  dateRangeSchema,
  emailSchema,
  localDateSchema,
  nameSchema,
  phoneSchema,
} from './fieldSchemas';
import { validateInput } from './validateInput';

const SCHEMAS = {
  name: nameSchema,
  date: localDateSchema,
  phone: phoneSchema,
  email: emailSchema,
  ratePaise: positivePaiseSchema,
};

function validateField(field, value) {
  return validateInput(z.object({ [field]: SCHEMAS[field] }), { [field]: value });
}

describe('validateInput', () => {
  it.each([
    ['name', undefined, 'required'],
    ['name', '   ', 'required'],
    ['name', 7, 'invalid'],
    ['name', 'Ravi\0', 'invalid'],
    ['name', 'Ravi\ud800', 'invalid'],
    ['name', 'r'.repeat(101), 'too_long'],
    ['date', '2026-02-30', 'invalid_date'],
    ['date', '0026-02-01', 'invalid_date'],
    ['phone', '12345', 'invalid_phone'],
    ['email', 'ravi@', 'invalid_email'],
    ['ratePaise', -1, 'amount_not_positive'],
    ['ratePaise', 1e21, 'amount_too_large'],
    ['ratePaise', 10.5, 'invalid'],
  ])('gives %s=%j the error %s', (field, value, expectedCode) => {
    expect(validateField(field, value).fieldErrors).toEqual({ [field]: expectedCode });
  });

  it.each([
    ['name', ' रवि 🙂 ', 'रवि 🙂'],
    ['phone', '98765 43210', '+919876543210'],
    ['phone', '+91 98765-43210', '+919876543210'],
    ['phone', '09876543210', '+919876543210'],
    ['phone', '९८७६५४३२१०', '+919876543210'],
    ['email', ' Ravi@Example.com ', 'ravi@example.com'],
  ])('normalises %s=%j to %j', (field, value, expectedValue) => {
    expect(validateField(field, value).data).toEqual({ [field]: expectedValue });
  });

  it.each([
    ['2026-05-31', 'date_before_start'],
    ['2027-06-02', 'date_range_too_long'],
  ])('gives a range from 2026-06-01 to %s the error %s', (to, expectedCode) => {
    const result = validateInput(dateRangeSchema, { from: '2026-06-01', to });

    expect(result.fieldErrors).toEqual({ to: expectedCode });
  });
});
