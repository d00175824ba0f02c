import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MINUTE_MS } from '../time';
import { buildTrail, type Ping } from './trail';

const METRES_PER_DEGREE = 111_195;
const WHOLE_DAY = [{ startMs: 0, endMs: 1440 * MINUTE_MS }];

/** Builds a ping near latitude 0 and longitude 0, where a degree has one length on both axes. */
function buildPing(minute: number, { northM = 0, eastM = 0, accuracyM = 10 } = {}): Ping {
  const position = { lat: northM / METRES_PER_DEGREE, lng: eastM / METRES_PER_DEGREE };

  return { ...position, accuracyM, atMs: minute * MINUTE_MS, source: 'tracker' };
}

it('sums the distances between pings in time order', () => {
  const pings = [
    buildPing(20, { northM: 1000, eastM: 500 }),
    buildPing(0),
    buildPing(10, { northM: 1000 }),
  ];

  expect(buildTrail(pings, WHOLE_DAY).distanceM).toBe(1500);
});

it('adds no distance for pings within twice their accuracy of one spot', () => {
  const measurementError = fc.record({
    accuracyM: fc.integer({ min: 3, max: 2000 }),
    ratio: fc.double({ min: 0, max: 1.99, noNaN: true }),
    angle: fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(measurementError, { minLength: 2, maxLength: 54 }), (errors) => {
      const pings = errors.map(({ accuracyM, ratio, angle }, index) =>
        buildPing(10 * index, {
          northM: accuracyM * ratio * Math.cos(angle),
          eastM: accuracyM * ratio * Math.sin(angle),
          accuracyM,
        }),
      );

      expect(buildTrail(pings, WHOLE_DAY).distanceM).toBe(0);
    }),
    { seed: 1 },
  );
});

it('adds no distance for a 45 m jump on a phone that claims 3 m of accuracy', () => {
  const pings = [buildPing(0, { accuracyM: 3 }), buildPing(10, { northM: 45, accuracyM: 3 })];

  expect(buildTrail(pings, WHOLE_DAY).distanceM).toBe(0);
});

it('counts slow progress whose single steps are as short as jitter', () => {
  const pings = [0, 1, 2, 3, 4].map((index) => buildPing(10 * index, { northM: 40 * index }));

  expect(buildTrail(pings, WHOLE_DAY).distanceM).toBe(160);
});

it('measures from the most accurate ping of a spot', () => {
  const pings = [
    buildPing(0, { northM: 900, accuracyM: 1500 }),
    buildPing(10),
    buildPing(20, { northM: 300 }),
  ];

  expect(buildTrail(pings, WHOLE_DAY).distanceM).toBe(300);
});

it('merges a stay into one point with its first and last time', () => {
  const pings = [buildPing(0), buildPing(10, { northM: 20 }), buildPing(20)];

  expect(buildTrail(pings, WHOLE_DAY).points).toMatchObject([
    { firstAtMs: 0, lastAtMs: 1_200_000 },
  ]);
});

it.each([
  [25, []],
  [26, [{ startMs: 0, endMs: 1_560_000 }]],
])('gives pings %i minutes apart the gaps %j', (minute, expectedGaps) => {
  expect(buildTrail([buildPing(0), buildPing(minute)], WHOLE_DAY).gaps).toEqual(expectedGaps);
});

it('adds neither distance nor a gap between a check-out and the next check-in', () => {
  const spans = [
    { startMs: 0, endMs: MINUTE_MS },
    { startMs: 60 * MINUTE_MS, endMs: 61 * MINUTE_MS },
  ];

  const trail = buildTrail([buildPing(0), buildPing(60, { northM: 5000 })], spans);

  expect(trail).toMatchObject({ distanceM: 0, gaps: [], pingCount: 2 });
});
