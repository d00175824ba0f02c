import { z } from 'zod';

import { timeOfDaySchema } from '../api';
import { type EffectiveDated, MINUTES_PER_DAY, type TimeOfDay, toMinuteOfDay } from '../time';

export const DEFAULT_GRACE_MIN = 15;
const MAX_GRACE_MIN = 120;
const MAX_BREAK_MIN = 480;

export interface Schedule {
  shiftStart: TimeOfDay;
  /** A time before `shiftStart` is on the next date. */
  shiftEnd: TimeOfDay;
  graceMin: number;
  breakMin: number;
  /** Weekdays, 0 for Sunday through 6 for Saturday. */
  weeklyOff: number[];
}

export interface DatedSchedule extends EffectiveDated {
  schedule: Schedule;
}

export const scheduleSchema = z
  .object({
    shiftStart: timeOfDaySchema,
    shiftEnd: timeOfDaySchema,
    graceMin: z.int().min(0).max(MAX_GRACE_MIN).default(DEFAULT_GRACE_MIN),
    breakMin: z.int().min(0).max(MAX_BREAK_MIN).default(0),
    weeklyOff: z.array(z.int().min(0).max(6)).max(7).default([]),
  })
  .superRefine(checkShiftLength);

export function getShiftLengthMin(schedule: Pick<Schedule, 'shiftStart' | 'shiftEnd'>): number {
  const differenceMin = toMinuteOfDay(schedule.shiftEnd) - toMinuteOfDay(schedule.shiftStart);

  return differenceMin < 0 ? differenceMin + MINUTES_PER_DAY : differenceMin;
}

export function getHalfShiftMin(shiftMin: number): number {
  return Math.ceil(shiftMin / 2);
}

function checkShiftLength(schedule: Schedule, context: z.RefinementCtx): void {
  const shiftMin = getShiftLengthMin(schedule);

  if (shiftMin === 0) {
    context.addIssue({ code: 'custom', path: ['shiftEnd'], message: 'shift_has_no_length' });
  } else if (schedule.breakMin >= shiftMin) {
    context.addIssue({ code: 'custom', path: ['breakMin'], message: 'break_too_long' });
  }
}
