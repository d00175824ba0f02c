import { describe, expect, it } from 'vitest';

import { resolveScheduleHistory } from './resolveScheduleHistory';
import { buildSchedule } from './test/builders';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };

function buildDatedSchedule(effectiveFrom, shiftStart) {
  return { effectiveFrom, schedule: buildSchedule({ shiftStart }) };
}

function buildAssignment(effectiveFrom, outletSchedules) {
  return { effectiveFrom, outletId: 'outlet', outletSchedules };
}

function listShiftStarts(assignments, ownSchedules = []) {
  return resolveScheduleHistory({ assignments, ownSchedules }, JUNE).map(
    ({ effectiveFrom, schedule }) => `${effectiveFrom} ${schedule.shiftStart}`,
  );
}

const SHOP = buildAssignment('2026-01-01', [buildDatedSchedule('2026-01-01', '09:00')]);

describe('resolveScheduleHistory', () => {
  it("leaves the days before an outlet's edit as they were", () => {
    const editedShop = buildAssignment('2026-01-01', [
      buildDatedSchedule('2026-01-01', '09:00'),
      buildDatedSchedule('2026-06-16', '10:00'),
    ]);

    expect(listShiftStarts([editedShop])).toEqual(['2026-06-01 09:00', '2026-06-16 10:00']);
  });

  it("replaces the outlet's schedule with the person's own from its date", () => {
    const ownSchedules = [buildDatedSchedule('2026-06-10', '07:00')];

    expect(listShiftStarts([SHOP], ownSchedules)).toEqual(['2026-06-01 09:00', '2026-06-10 07:00']);
  });

  it("returns to the outlet's schedule when the person's own is cleared", () => {
    const ownSchedules = [
      buildDatedSchedule('2026-05-01', '07:00'),
      { effectiveFrom: '2026-06-10', schedule: null },
    ];

    expect(listShiftStarts([SHOP], ownSchedules)).toEqual(['2026-06-01 07:00', '2026-06-10 09:00']);
  });

  it("follows the new outlet's schedule after a transfer", () => {
    const restaurant = buildAssignment('2026-06-20', [buildDatedSchedule('2026-01-01', '11:00')]);

    expect(listShiftStarts([SHOP, restaurant])).toEqual(['2026-06-01 09:00', '2026-06-20 11:00']);
  });

  it("applies an outlet's first schedule to the dates before it", () => {
    const newShop = buildAssignment('2026-07-05', [buildDatedSchedule('2026-07-05', '08:00')]);

    expect(listShiftStarts([newShop])).toEqual(['2026-06-01 08:00']);
  });
});
