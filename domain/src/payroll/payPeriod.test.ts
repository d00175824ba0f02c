import { expect, it } from 'vitest';

import { getPayMonth, getPayPeriod } from '.';

it.each([
  ['2026-09', 1, '2026-09-01', '2026-09-30'],
  ['2026-09', 7, '2026-09-07', '2026-10-06'],
  ['2026-12', 28, '2026-12-28', '2027-01-27'],
  ['2028-02', 1, '2028-02-01', '2028-02-29'],
])('runs month %s with payCycleDay %i from %s to %s', (month, payCycleDay, from, to) => {
  expect(getPayPeriod(month, payCycleDay)).toEqual({ from, to });
});

it.each([
  ['2026-10-06', '2026-09'],
  ['2026-10-07', '2026-10'],
  ['2027-01-01', '2026-12'],
])('puts %s in month %s with payCycleDay 7', (date, expectedMonth) => {
  expect(getPayMonth(date, 7)).toBe(expectedMonth);
});
