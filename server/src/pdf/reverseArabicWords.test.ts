import { expect, it } from 'vitest';

import { reverseArabicWords } from './reverseArabicWords';

const FIRST_NAME = 'عمران';
const LAST_NAME = 'خان';

it('reverses the words of an Urdu name and keeps the text around it', () => {
  expect(reverseArabicWords(`Imran Khan (${FIRST_NAME} ${LAST_NAME}) 2026`)).toBe(
    `Imran Khan (${LAST_NAME} ${FIRST_NAME}) 2026`,
  );
});
