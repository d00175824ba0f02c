import { expect, it } from 'vitest';

import { formatRupees } from './formatRupees';

it.each([
  [0, '₹0'],
  [999_00, '₹999'],
  [7_200_00, '₹7,200'],
  [1_23_456_00, '₹1,23,456'],
  [1_00_00_000_00, '₹1,00,00,000'],
  [322_05, '₹322.05'],
  [-2_000_00, '−₹2,000'],
])('formats %i paise as %s', (amountPaise, expectedText) => {
  expect(formatRupees(amountPaise)).toBe(expectedText);
});
