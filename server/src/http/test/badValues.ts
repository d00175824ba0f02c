import fc from 'fast-check';

function encodeCursor(sortKey: unknown) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

const NUMBERS = [-1, 0, 0.5, 5e-324, 1e9, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308];
const TEXTS = ['a\0b', 'a\ud800', '%E0%A4', '\'"\\{}$1', 'कि'.repeat(50), 'a'.repeat(5000)];
const CURSORS = [
  '!',
  encodeCursor({}),
  ...[1, 2, 3].flatMap((length) =>
    ['text', '\0', '9'.repeat(30)].map((key) => encodeCursor(Array(length).fill(key))),
  ),
];

/** The first pattern that matches a field's valid text selects its values. */
const VALUES_BY_FORMAT = [
  [/^[\da-f]{8}-/, ['42', '\0', '%', '00000000-0000-0000-0000-000000000000']],
  [/^\d{4}-\d\d$/, ['2026-13', '0000-01', '1950-01', '2099-12']],
  [/^\d{4}-\d\d-\d\d$/, ['2026-02-30', '2026-13-01', '0000-01-01', '1950-01-01', '2099-12-31']],
  [/^\d\d:\d\d$/, ['24:00', '9:60', '00:00', '23:59']],
  [
    /^\d{4}-\d\d-\d\dT/,
    [
      '2026-02-30T09:00:00Z',
      '2026-09-22T03:29:60Z',
      '2026-09-23T03:29:00+23:59',
      '2026-09-21T03:31:00-23:59',
      '2026-09-22T09:00:00+99:99',
      `2026-09-22T03:29:59.${'9'.repeat(200)}Z`,
      '1950-01-01T00:00:00Z',
      '2099-12-31T23:59:59Z',
      '+275760-09-13T00:00:00Z',
    ],
  ],
];

/** Lists values just outside and just inside what a field like `validValue` accepts. */
export function listBoundaryValues(fieldName: string, validValue: unknown): unknown[] {
  if (fieldName === 'cursor') {
    return CURSORS;
  }
  if (typeof validValue === 'number') {
    return NUMBERS;
  }
  if (typeof validValue === 'string') {
    return VALUES_BY_FORMAT.find(([pattern]) => pattern.test(validValue))?.[1] ?? TEXTS;
  }
  return Array.isArray(validValue) ? [[], [null], [...validValue, ...validValue]] : [null];
}

/** A value of any type, or none. */
export const arbitraryValue = fc.oneof(
  fc.constantFrom(undefined, null, true, '', ' ', 7, [], {}, ['a', 'b'], { toString: 1 }),
  fc.constantFrom('__proto__', 'constructor', 'NaN', 'Infinity', '1e999', '९'),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
