import { z } from 'zod';

import {
  checkDateRange,
  idSchema,
  localDateSchema,
  monthSchema,
  noteSchema,
  timeOfDaySchema,
} from '../api';
import { CORRECTED_CLASSES, type CorrectedClass } from '../attendance';
import { MINUTES_PER_DAY } from '../time';

const MAX_MARKS_PER_REQUEST = 10_000;

const correctedClassSchema = z.enum(CORRECTED_CLASSES);

const correctionTimesSchema = z.object({
  inTime: timeOfDaySchema,
  outTime: timeOfDaySchema,
  /** The minutes between the two times that were not worked. */
  breakMin: z.int().min(0).max(MINUTES_PER_DAY).default(0),
});

export type CorrectionTimes = z.infer<typeof correctionTimesSchema>;

export type DayChange = { class: CorrectedClass } | CorrectionTimes;

/** Takes either `class`, or both `inTime` and `outTime` with an optional `breakMin`. */
export const correctDaySchema = correctionTimesSchema
  .partial({ inTime: true, outTime: true })
  .extend({ class: correctedClassSchema.optional(), reason: noteSchema.min(1) })
  .transform(({ class: dayClass, inTime, outTime, breakMin, reason }, context): CorrectDayInput => {
    if (dayClass && !inTime && !outTime && breakMin === 0) {
      return { class: dayClass, reason };
    }
    if (!dayClass && inTime && outTime) {
      return { inTime, outTime, breakMin, reason };
    }

    const missingField = inTime ? 'outTime' : 'inTime';
    context.addIssue(
      dayClass
        ? { code: 'custom', path: ['class'], message: 'invalid' }
        : { code: 'custom', path: [missingField], message: 'required' },
    );
    return z.NEVER;
  });

export const dateParameterSchema = z.object({ date: localDateSchema });

export const markDaySchema = z.object({
  date: localDateSchema,
  marks: z
    .array(z.object({ staffId: idSchema, class: correctedClassSchema }))
    .min(1)
    .max(MAX_MARKS_PER_REQUEST)
    .refine((marks) => new Set(marks.map(({ staffId }) => staffId)).size === marks.length),
  reason: noteSchema.default(''),
});

export const markRangeSchema = z
  .object({
    from: localDateSchema,
    to: localDateSchema,
    class: correctedClassSchema,
    reason: noteSchema.default(''),
  })
  .superRefine(checkDateRange);

export const createCorrectionRequestSchema = correctionTimesSchema.extend({
  id: idSchema,
  staffId: idSchema,
  date: localDateSchema,
  reason: noteSchema.default(''),
});

export const correctionDecisionSchema = z.object({ status: z.enum(['approved', 'rejected']) });

/** `month` limits the reviews to that pay period. */
export const reviewFilterSchema = z.object({ month: monthSchema.optional() });

export type ReviewFilterInput = z.infer<typeof reviewFilterSchema>;
export type CorrectDayInput = DayChange & { reason: string };
export type MarkDayInput = z.infer<typeof markDaySchema>;
export type MarkRangeInput = z.infer<typeof markRangeSchema>;
export type CreateCorrectionRequestInput = z.infer<typeof createCorrectionRequestSchema>;
export type CorrectionDecisionInput = z.infer<typeof correctionDecisionSchema>;
