import { expect, it } from 'vitest';

import { toSafeFileName } from './toSafeFileName';

it.each([
  ['रवि - आधार.pdf', 'रवि - आधार.pdf'],
  ['../Ravi s/o Mohan\\.pdf', '..-Ravi s-o Mohan-.pdf'],
  ['a"b\r\nc:d.csv', 'a-b--c-d.csv'],
  ['unpaired \uD83D.zip', 'unpaired -.zip'],
  ['reversed \u202Efdp.jpg', 'reversed -fdp.jpg'],
])('converts %j to %j', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

it('truncates a long name to 200 bytes and keeps its extension', () => {
  expect(toSafeFileName(`${'क'.repeat(100)}.pdf`)).toBe(`${'क'.repeat(66)}.pdf`);
});
