import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatRupees } from './formatRupees';
import { parseRupees } from './parseRupees';

describe('parseRupees', () => {
  it.each([
    ['12500', 12_500_00],
    ['12,500', 12_500_00],
    ['1,23,456', 1_23_456_00],
    ['12 500', 12_500_00],
    ['1\u00A023\u202F456.50', 1_23_456_50],
    ['123,456', 1_23_456_00],
    ['₹12500.50', 12_500_50],
    [' Rs. 600/- ', 600_00],
    ['१२,५००', 12_500_00],
    ['௫௦௦', 500_00],
    ['19.9', 19_90],
    ['0.07', 7],
    ['-₹250', -250_00],
  ])('reads %j as %i paise', (text, expectedPaise) => {
    expect(parseRupees(text)).toBe(expectedPaise);
  });

  it.each(['', '₹', 'abc', '12,50', '15.000', '1e5', '12 50', '12 500,500', '15000 500', '1.2.3'])(
    'returns null for %j',
    (text) => {
      expect(parseRupees(text)).toBeNull();
    },
  );

  it('reads every amount that formatRupees writes', () => {
    fc.assert(
      fc.property(fc.integer(), (amountPaise) => {
        expect(parseRupees(formatRupees(amountPaise))).toBe(amountPaise);
      }),
      { seed: 20260901 },
    );
  });
});
