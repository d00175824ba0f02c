import { describe, expect, it } from 'vitest';

import { DATE, parseTimeMs } from '../attendance/test/builders';
import { getWorkday } from '../schedule';
import { buildCalendar, TIME_ZONE } from '../schedule/test/builders';
import { resolveCorrectionTimes } from './correctionTimes';

const DAY_SHIFT = getWorkday(buildCalendar(), DATE);
const NIGHT_SHIFT = getWorkday(buildCalendar({ shiftStart: '22:00', shiftEnd: '06:00' }), DATE);

function resolveTimes(workday, inTime, outTime) {
  return resolveCorrectionTimes({ inTime, outTime }, workday, TIME_ZONE);
}

function buildInstants(inTime, outTime) {
  return { inMs: parseTimeMs(inTime), outMs: parseTimeMs(outTime) };
}

describe('resolveCorrectionTimes', () => {
  it("puts a day shift's times on its date", () => {
    expect(resolveTimes(DAY_SHIFT, '09:00', '18:00')).toEqual(buildInstants('09:00', '18:00'));
  });

  it("puts a night shift's out time on the next date", () => {
    expect(resolveTimes(NIGHT_SHIFT, '22:00', '06:00')).toEqual(
      buildInstants('22:00', '2026-07-01 06:00'),
    );
  });

  it("puts a night shift's in time after midnight on the next date", () => {
    expect(resolveTimes(NIGHT_SHIFT, '00:30', '06:00')).toEqual(
      buildInstants('2026-07-01 00:30', '2026-07-01 06:00'),
    );
  });

  it("lets a day shift's overtime pass midnight", () => {
    expect(resolveTimes(DAY_SHIFT, '09:00', '01:00')).toEqual(
      buildInstants('09:00', '2026-07-01 01:00'),
    );
  });

  it.each([
    ['18:00', '09:00'],
    ['02:00', '02:00'],
  ])('returns null for in at %s and out at %s', (inTime, outTime) => {
    expect(resolveTimes(DAY_SHIFT, inTime, outTime)).toBeNull();
  });
});
