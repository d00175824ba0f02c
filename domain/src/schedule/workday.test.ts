import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildCalendar, buildSchedule, parseIstMs, TIME_ZONE } from './test/builders';
import { getWorkday, getWorkdayDate } from './workday';

const NIGHT_SHIFT = { shiftStart: '22:00', shiftEnd: '06:00' };

function buildChangingCalendar(shiftUntil10June, shiftFrom11June) {
  return {
    timeZone: TIME_ZONE,
    schedules: [
      { effectiveFrom: '2026-01-01', schedule: buildSchedule(shiftUntil10June) },
      { effectiveFrom: '2026-06-11', schedule: buildSchedule(shiftFrom11June) },
    ],
  };
}

describe('getWorkday', () => {
  it.each([
    ['09:00', '18:00', '2026-06-11 00:00'],
    ['06:00', '14:00', '2026-06-11 00:00'],
    ['04:00', '12:00', '2026-06-11 00:00'],
    ['11:00', '23:00', '2026-06-11 03:00'],
    ['22:00', '06:00', '2026-06-11 10:00'],
    ['06:00', '00:00', '2026-06-11 03:00'],
    ['02:00', '10:00', '2026-06-10 22:00'],
    ['03:00', '23:30', '2026-06-11 01:15'],
  ])('ends the %s–%s workday of 10 June at %s', (shiftStart, shiftEnd, expectedEnd) => {
    const workday = getWorkday(buildCalendar({ shiftStart, shiftEnd }), '2026-06-10');

    expect(workday.endMs).toBe(parseIstMs(expectedEnd));
  });

  it('starts a workday where the previous one ends', () => {
    const workday = getWorkday(buildCalendar(NIGHT_SHIFT), '2026-06-10');

    expect(workday.startMs).toBe(parseIstMs('2026-06-10 10:00'));
  });

  it('ends the last night shift midway to the first day shift', () => {
    const workday = getWorkday(buildChangingCalendar(NIGHT_SHIFT, {}), '2026-06-10');

    expect(workday.endMs).toBe(parseIstMs('2026-06-11 07:30'));
  });

  it('measures a 22:00–06:00 shift as 480 minutes', () => {
    expect(getWorkday(buildCalendar(NIGHT_SHIFT), '2026-06-10').shiftMin).toBe(480);
  });

  it.each([
    ['2026-06-13', false],
    ['2026-06-14', true],
    ['2026-06-15', false],
  ])('with Sunday off, sets isWeeklyOff of %s to %s', (date, expected) => {
    expect(getWorkday(buildCalendar({ weeklyOff: [0] }), date).isWeeklyOff).toBe(expected);
  });
});

describe('getWorkdayDate', () => {
  it('assigns 05:00 IST to its Indian date, although the UTC date is earlier', () => {
    expect(getWorkdayDate(buildCalendar(), parseIstMs('2026-06-10 05:00'))).toBe('2026-06-10');
  });

  it('assigns the end of a night shift to the date on which it started', () => {
    const date = getWorkdayDate(buildCalendar(NIGHT_SHIFT), parseIstMs('2026-07-01 06:00'));

    expect(date).toBe('2026-06-30');
  });

  it('assigns an arrival before a midnight shift to the next date', () => {
    const calendar = buildCalendar({ shiftStart: '00:00', shiftEnd: '08:00' });

    expect(getWorkdayDate(calendar, parseIstMs('2026-06-10 23:50'))).toBe('2026-06-11');
  });

  it('returns a workday that contains the instant, across any change of shift', () => {
    const hour = fc
      .integer({ min: 0, max: 23 })
      .map((value) => `${String(value).padStart(2, '0')}:00`);
    const shift = fc
      .record({ shiftStart: hour, shiftEnd: hour })
      .filter(({ shiftStart, shiftEnd }) => shiftStart !== shiftEnd);
    const instant = fc.integer({
      min: parseIstMs('2026-06-09 00:00'),
      max: parseIstMs('2026-06-13 00:00'),
    });

    fc.assert(
      fc.property(shift, shift, instant, (firstShift, secondShift, instantMs) => {
        const calendar = buildChangingCalendar(firstShift, secondShift);

        const workday = getWorkday(calendar, getWorkdayDate(calendar, instantMs));

        expect(workday.startMs).toBeLessThanOrEqual(instantMs);
        expect(workday.endMs).toBeGreaterThan(instantMs);
      }),
      { seed: 20260610, numRuns: 1000 },
    );
  });
});
