import { describe, expect, it } from 'vitest';

import { classifyDay, parseTimeMs } from './test/builders';
import { getTodayStatus } from './todayStatus';

const TUESDAY_OFF = { weeklyOff: [2] };
const FULL_DAY_LEAVE = { paid: true, halfDay: false };
const SCANS_WITH_LUNCH = ['18:00', '09:00', '14:00', '13:00'];

describe('worked time', () => {
  it.each([
    ['17:45', 525, 'full'],
    ['17:44', 524, 'half'],
    ['13:45', 285, 'half'],
    ['13:30', 270, 'half'],
    ['13:29', 269, 'part'],
    ['09:03', 3, 'part'],
  ])('classifies 09:00–%s as %i minutes and %s', (outTime, workedMin, expectedClass) => {
    expect(classifyDay({ scans: ['09:00', outTime] })).toMatchObject({
      workedMin,
      class: expectedClass,
    });
  });

  it('truncates both punches to the minute', () => {
    expect(classifyDay({ scans: ['09:00:59', '17:45:01'] }).workedMin).toBe(525);
  });

  it('sums the in–out pairs', () => {
    expect(classifyDay({ scans: SCANS_WITH_LUNCH }).workedMin).toBe(480);
  });

  it('counts a night shift on the date that it started', () => {
    const day = classifyDay({
      schedule: { shiftStart: '22:00', shiftEnd: '06:00' },
      scans: ['2026-06-30 22:00', '2026-07-01 06:00'],
    });

    expect(day).toMatchObject({ date: '2026-06-30', workedMin: 480, class: 'full' });
  });
});

describe('breaks', () => {
  it.each([
    [0, 'half'],
    [60, 'full'],
  ])('with breakMin %i, classifies a day with an hour out as %s', (breakMin, expectedClass) => {
    expect(classifyDay({ scans: SCANS_WITH_LUNCH, schedule: { breakMin } }).class).toBe(
      expectedClass,
    );
  });

  it.each([
    ['13:20', 520],
    ['15:00', 480],
  ])('with breakMin 60 and a break of 13:00–%s, sets shiftMin to %i', (returnTime, shiftMin) => {
    const day = classifyDay({
      scans: ['09:00', '13:00', returnTime, '18:00'],
      schedule: { breakMin: 60 },
    });

    expect(day.shiftMin).toBe(shiftMin);
  });

  it('gives no overtime for the time before a stray scan', () => {
    const day = classifyDay({ scans: ['09:00', '18:00', '19:00'], schedule: { breakMin: 60 } });

    expect(day.overtimeMin).toBe(0);
  });
});

describe('overtime', () => {
  it.each([
    ['18:14', 0],
    ['18:15', 15],
    ['18:40', 40],
  ])('counts 09:00–%s as %i minutes', (outTime, overtimeMin) => {
    expect(classifyDay({ scans: ['09:00', outTime] }).overtimeMin).toBe(overtimeMin);
  });
});

describe('lateness', () => {
  it.each([
    ['09:05:00', 0],
    ['09:15:59', 0],
    ['09:16:00', 16],
  ])('counts an in at %s as %i minutes late', (inTime, lateMin) => {
    expect(classifyDay({ scans: [inTime, '18:00'] }).lateMin).toBe(lateMin);
  });
});

describe('an open in', () => {
  it('is a flagged half day once the workday has ended', () => {
    const day = classifyDay({ scans: ['09:00'], now: '2026-07-01 00:00' });

    expect(day).toMatchObject({ class: 'half', workedMin: 270, flags: ['missing_check_out'] });
  });

  it('leaves a full day full', () => {
    const day = classifyDay({ scans: ['09:00', '18:00', '18:10'] });

    expect(day).toMatchObject({ class: 'full', workedMin: 540, flags: ['missing_check_out'] });
  });

  it('is a half day of a shift with an odd number of minutes', () => {
    expect(classifyDay({ scans: ['09:00'], schedule: { shiftEnd: '17:45' } }).class).toBe('half');
  });

  it('shows the person as checked in while the workday runs', () => {
    expect(getTodayStatus(classifyDay({ scans: ['09:00'], now: '23:59' }))).toBe('checked_in');
  });

  it('is not flagged while the workday runs', () => {
    expect(classifyDay({ scans: ['09:00'], now: '23:59' }).flags).toEqual([]);
  });
});

describe('a day with no work', () => {
  it('is absent', () => {
    expect(classifyDay({}).class).toBe('absent');
  });

  it('is off on a weekly off', () => {
    expect(classifyDay({ schedule: TUESDAY_OFF }).class).toBe('off');
  });

  it('is off on a holiday', () => {
    expect(classifyDay({ isHoliday: true }).class).toBe('off');
  });

  it('is leave during approved leave', () => {
    expect(classifyDay({ leave: FULL_DAY_LEAVE }).class).toBe('leave');
  });

  it('is off on a weekly off inside approved leave', () => {
    const day = classifyDay({ schedule: TUESDAY_OFF, leave: FULL_DAY_LEAVE });

    expect(day).toMatchObject({ class: 'off', leave: null });
  });

  it('has no class in the future', () => {
    expect(classifyDay({ now: '2026-06-29 23:59' }).class).toBeNull();
  });

  it.each([
    ['09:15:59', 'not_in_yet'],
    ['09:16:00', 'absent'],
  ])('at %s has the status %s', (now, expectedStatus) => {
    expect(getTodayStatus(classifyDay({ now }))).toBe(expectedStatus);
  });
});

describe('work during leave', () => {
  it("is flagged during a full day's leave", () => {
    const day = classifyDay({ scans: ['09:00', '13:30'], leave: FULL_DAY_LEAVE });

    expect(day.flags).toEqual(['worked_on_leave']);
  });

  it("is not flagged during a half day's leave", () => {
    const day = classifyDay({ scans: ['09:00', '13:30'], leave: { paid: true, halfDay: true } });

    expect(day.flags).toEqual([]);
  });
});

describe('a correction', () => {
  it.each([
    ['full', 540],
    ['half', 270],
    ['absent', 0],
    ['off', 0],
  ])('to %s replaces the scans with %i worked minutes', (correctedClass, workedMin) => {
    const day = classifyDay({ scans: ['09:00', '20:00'], correction: { class: correctedClass } });

    expect(day).toMatchObject({ class: correctedClass, workedMin, overtimeMin: 0 });
  });

  it('with times is classified like two scans', () => {
    const day = classifyDay({
      correction: { inMs: parseTimeMs('09:30'), outMs: parseTimeMs('19:00'), breakMin: 0 },
    });

    expect(day).toMatchObject({ class: 'full', workedMin: 570, overtimeMin: 30, lateMin: 30 });
  });

  it.each([
    [0, 'half'],
    [60, 'full'],
  ])('with an hour out and a scheduled breakMin of %i is %s', (breakMin, expectedClass) => {
    const day = classifyDay({
      schedule: { breakMin },
      correction: { inMs: parseTimeMs('09:00'), outMs: parseTimeMs('18:00'), breakMin: 60 },
    });

    expect(day).toMatchObject({ class: expectedClass, workedMin: 480, overtimeMin: 0 });
  });

  it("clears the day's flags", () => {
    const day = classifyDay({
      scans: ['09:00'],
      punchFlags: ['clock_skew'],
      correction: { class: 'full' },
    });

    expect(day.flags).toEqual([]);
  });

  it('to full keeps a weekly off a day off, so that both are paid', () => {
    expect(classifyDay({ schedule: TUESDAY_OFF, correction: { class: 'full' } }).isDayOff).toBe(
      true,
    );
  });
});
