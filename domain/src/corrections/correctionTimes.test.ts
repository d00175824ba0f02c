import { describe, expect, it } from 'vitest';

import { buildPunches, DATE, parseTimeMs } from '../attendance/test/builders';
import { getWorkday } from '../schedule';
import { buildCalendar, TIME_ZONE } from '../schedule/test/builders';
import { resolveCorrectionTimes, suggestCorrectionTimes } from './correctionTimes';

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

describe('suggestCorrectionTimes', () => {
  it.each([
    [['09:05'], '09:05', '18:00'],
    [['09:05:00', '09:05:30'], '09:05', '18:00'],
    [['18:10'], '09:00', '18:10'],
    [['09:05', '17:30'], '09:05', '17:30'],
    [['09:05', '13:00', '14:00'], '09:05', '18:00'],
    [['09:05', '13:00', '18:20'], '09:05', '18:20'],
  ])('for punches at %j proposes %s–%s', (times, inTime, outTime) => {
    expect(suggestCorrectionTimes(buildPunches(times), DAY_SHIFT, TIME_ZONE)).toEqual({
      inTime,
      outTime,
    });
  });
});
