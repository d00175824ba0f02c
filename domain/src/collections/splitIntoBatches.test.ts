import { expect, it } from 'vitest';

import { splitIntoBatches } from './splitIntoBatches';

it('puts the remainder in a shorter last batch', () => {
  expect(splitIntoBatches([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});

it('adds no empty batch after a full one', () => {
  expect(splitIntoBatches([1, 2], 2)).toEqual([[1, 2]]);
});
