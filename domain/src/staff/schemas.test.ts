import { describe, expect, it } from 'vitest';

import { validateInput } from '../api';
import { createStaffSchema, updateStaffSchema } from './schemas';

const MINIMAL_INPUT = { name: 'Ravi', payType: 'daily', ratePaise: 600_00 };

describe('createStaffSchema', () => {
  it('needs only a name and pay', () => {
    expect(createStaffSchema.parse(MINIMAL_INPUT)).toEqual({
      ...MINIMAL_INPUT,
      otRatePerHourPaise: 0,
    });
  });

  it('reads a blank phone and e-mail as null', () => {
    const input = createStaffSchema.parse({ ...MINIMAL_INPUT, phone: ' ', email: '' });

    expect(input).toMatchObject({ phone: null, email: null });
  });

  it('names each invalid field', () => {
    const input = { name: ' ', phone: '123', email: 'ravi', payType: 'daily', ratePaise: 0 };

    expect(validateInput(createStaffSchema, input).fieldErrors).toEqual({
      name: 'required',
      phone: 'invalid_phone',
      email: 'invalid_email',
      ratePaise: 'amount_not_positive',
    });
  });
});

describe('updateStaffSchema', () => {
  it('adds no default for an omitted field', () => {
    expect(updateStaffSchema.parse({ name: 'Ravi' })).toStrictEqual({ name: 'Ravi' });
  });
});
