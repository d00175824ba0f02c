import { expect, it } from 'vitest';

import { formatRupeesInWords } from './formatRupeesInWords';

it.each([
  [0, 'Rupees Zero Only'],
  [5, 'Rupees Zero and Five Paise Only'],
  [19_00, 'Rupees Nineteen Only'],
  [20_00, 'Rupees Twenty Only'],
  [26_000_00, 'Rupees Twenty Six Thousand Only'],
  [1_00_010_50, 'Rupees One Lakh Ten and Fifty Paise Only'],
  [
    1_23_45_678_00,
    'Rupees One Crore Twenty Three Lakh Forty Five Thousand Six Hundred Seventy Eight Only',
  ],
])('formats %i paise as "%s"', (amountPaise, expected) => {
  expect(formatRupeesInWords(amountPaise)).toBe(expected);
});
