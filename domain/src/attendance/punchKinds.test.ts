import { describe, expect, it } from 'vitest';

import { assignPunchKinds } from './punchKinds';
import { buildPunches } from './test/builders';

function listKinds(times) {
  return assignPunchKinds(buildPunches(times)).map(({ kind }) => kind);
}

describe('assignPunchKinds', () => {
  it('alternates in and out', () => {
    expect(listKinds(['09:00', '13:00', '14:00'])).toEqual(['in', 'out', 'in']);
  });

  it('orders punches by time, not by arrival', () => {
    expect(assignPunchKinds(buildPunches(['18:00', '09:00']))).toMatchObject([
      { id: 'punch-1', kind: 'in' },
      { id: 'punch-0', kind: 'out' },
    ]);
  });

  it.each([
    ['09:00:40', 'ignored'],
    ['09:02:00', 'ignored'],
    ['09:02:01', 'out'],
  ])('after an in at 09:00:00, gives a punch at %s the kind %s', (time, expectedKind) => {
    expect(listKinds(['09:00:00', time])).toEqual(['in', expectedKind]);
  });

  it('measures the 120 seconds from the last counted punch', () => {
    expect(listKinds(['09:00:00', '09:01:30', '09:03:00'])).toEqual(['in', 'ignored', 'out']);
  });

  it('counts the same one of two simultaneous punches in either order', () => {
    const punches = buildPunches(['09:00', '09:00']);

    expect(assignPunchKinds(punches.toReversed())).toEqual(assignPunchKinds(punches));
  });
});
