import { expect, it } from 'vitest';

import { addMonths, getMonthRange } from './month';

it.each([
  ['2026-02', '2026-02-28'],
  ['2028-02', '2028-02-29'],
  ['2026-12', '2026-12-31'],
])('ends month %s on %s', (month, expectedDate) => {
  expect(getMonthRange(month).to).toBe(expectedDate);
});

it('subtracts a month across New Year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
