import { z } from 'zod';

import { checkDateRange, idSchema, localDateSchema, noteSchema, pageQuerySchema } from '../api';
import type { LeaveSpan } from './leaveRequest';
import { LEAVE_NAMES } from './leaveType';

const MAX_YEARLY_QUOTA = 365;

const leaveDetailsSchema = z.object({
  from: localDateSchema,
  to: localDateSchema,
  halfDay: z.boolean().default(false),
  reason: noteSchema.default(''),
});

export const createLeaveRequestSchema = leaveDetailsSchema
  .extend({ id: idSchema, staffId: idSchema, leaveTypeId: idSchema })
  .superRefine(checkLeaveSpan);

/** The form selects a leave type by its name and whether it is paid. */
export const leaveFormSchema = leaveDetailsSchema
  .extend({ name: z.enum(LEAVE_NAMES), paid: z.boolean() })
  .superRefine(checkLeaveSpan);

export const leaveNoteSchema = z.object({ note: noteSchema.nullish() });

export const leaveDecisionSchema = leaveNoteSchema.extend({
  status: z.enum(['approved', 'rejected']),
});

export const updateLeaveTypeSchema = z.object({
  yearlyQuota: z.int().min(0).max(MAX_YEARLY_QUOTA),
});

export const leaveQuotaFormSchema = z
  .discriminatedUnion('isOffered', [
    updateLeaveTypeSchema.extend({ isOffered: z.literal(true) }),
    z.object({ isOffered: z.literal(false) }),
  ])
  .transform((values) => ({ yearlyQuota: values.isOffered ? values.yearlyQuota : 0 }));

export const pendingLeaveQuerySchema = pageQuerySchema.extend({ outletId: idSchema.optional() });

export type CreateLeaveRequestInput = z.infer<typeof createLeaveRequestSchema>;
export type LeaveFormValues = z.infer<typeof leaveFormSchema>;
export type LeaveDecisionInput = z.infer<typeof leaveDecisionSchema>;
export type UpdateLeaveTypeInput = z.infer<typeof updateLeaveTypeSchema>;
export type PendingLeaveQuery = z.infer<typeof pendingLeaveQuerySchema>;

function checkLeaveSpan(span: LeaveSpan, context: z.RefinementCtx): void {
  checkDateRange(span, context);

  if (span.halfDay && span.from !== span.to) {
    context.addIssue({ code: 'custom', path: ['halfDay'], message: 'half_day_needs_one_date' });
  }
}
