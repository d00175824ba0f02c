import { describe, expect, it } from 'vitest';

import { buildPunches, DATE } from '../attendance/test/builders';
import { TIME_ZONE } from '../schedule/test/builders';
import { suggestCorrectionTimes, suggestReviewFix } from './suggestions';

const SHIFT = { date: DATE, shiftStart: '09:00', shiftEnd: '18:00' };
const TIMES = { inTime: '09:00', outTime: '18:00', breakMin: 0 };

function buildAttempts(validTimes, rejectedTimes = []) {
  return [
    ...buildPunches(validTimes).map((punch) => ({ ...punch, status: 'valid' })),
    ...buildPunches(rejectedTimes).map((punch) => ({ ...punch, status: 'rejected' })),
  ];
}

function suggestFix(day, punches = buildAttempts(['09:00'])) {
  return suggestReviewFix(
    { class: 'half', flags: [], unworkedClass: 'absent', ...day },
    punches,
    TIMES,
  );
}

describe('suggestCorrectionTimes', () => {
  it.each([
    [[], [], '09:00', '18:00'],
    [['09:05'], [], '09:05', '18:00'],
    [['09:05:00', '09:05:30'], [], '09:05', '18:00'],
    [['18:10'], [], '09:00', '18:10'],
    [['09:05', '17:30'], [], '09:05', '17:30'],
    [['09:05', '13:00', '17:55'], [], '09:05', '17:55'],
    [['09:05', '13:00', '18:20'], [], '09:05', '18:20'],
    [['09:05', '17:55', '21:00'], [], '09:05', '17:55'],
    [['09:05'], ['18:30'], '09:05', '18:30'],
    [['09:05'], ['08:59'], '09:05', '18:00'],
    [['09:40'], ['08:55'], '09:40', '18:00'],
    [['18:10'], ['08:55'], '08:55', '18:10'],
    [[], ['09:01', '09:06'], '09:01', '18:00'],
  ])('for valid %j and rejected %j proposes %s–%s', (valid, rejected, inTime, outTime) => {
    const times = suggestCorrectionTimes(buildAttempts(valid, rejected), SHIFT, TIME_ZONE);

    expect(times).toEqual({ inTime, outTime, breakMin: 0 });
  });

  it.each([
    [['09:05', '13:00', '14:00'], [], '09:05', '18:00', 60],
    [['13:00', '14:00', '18:10'], [], '09:00', '18:10', 60],
    [['09:05', '13:00', '14:00'], ['19:00'], '09:05', '19:00', 60],
    [['09:05', '11:00', '11:20', '13:00', '14:00'], [], '09:05', '18:00', 80],
    [['09:05', '13:00', '14:00', '18:00', '21:00'], [], '09:05', '18:00', 60],
  ])(
    'for valid %j and rejected %j proposes %s–%s with a break of %i minutes',
    (valid, rejected, inTime, outTime, breakMin) => {
      const times = suggestCorrectionTimes(buildAttempts(valid, rejected), SHIFT, TIME_ZONE);

      expect(times).toEqual({ inTime, outTime, breakMin });
    },
  );

  it("takes a lone morning punch as a night shift's departure", () => {
    const shift = { date: DATE, shiftStart: '22:00', shiftEnd: '06:00' };

    const times = suggestCorrectionTimes(buildAttempts(['2026-07-01 06:10']), shift, TIME_ZONE);

    expect(times).toEqual({ inTime: '22:00', outTime: '06:10', breakMin: 0 });
  });
});

describe('suggestReviewFix', () => {
  it.each([
    [{ flags: ['missing_check_out'] }, TIMES],
    [{ flags: ['missing_check_out'], class: 'full' }, null],
    [{ flags: ['clock_skew'], class: 'full' }, TIMES],
    [{ flags: ['shared_device'] }, { class: 'absent' }],
    [{ flags: ['revoked_checkpoint_secret'], unworkedClass: 'off' }, { class: 'off' }],
    [{ flags: ['shared_device', 'worked_on_leave'], unworkedClass: null }, null],
  ])('for %j offers %j', (day, expectedFix) => {
    expect(suggestFix(day)).toEqual(expectedFix);
  });

  it('offers times for a rejected scan', () => {
    expect(suggestFix({ class: 'absent' }, buildAttempts([], ['09:00']))).toEqual(TIMES);
  });

  it('offers nothing for a rejected scan whose retry was valid', () => {
    expect(suggestFix({ class: null }, buildAttempts(['09:04'], ['09:00']))).toBeNull();
  });
});
