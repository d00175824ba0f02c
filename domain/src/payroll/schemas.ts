import { z } from 'zod';

import { idSchema, monthSchema, nameSchema } from '../api';
import { paiseSchema, signedPaiseSchema } from '../money';

export const payrollMonthSchema = z.object({ month: monthSchema });

export const payrollDraftQuerySchema = z.object({
  includeRemainingDays: z.stringbool().default(false),
});

export const finalisePayrollSchema = z.object({
  expectedTotalNetPaise: z.int().min(0, 'amount_negative'),
  includeRemainingDays: z.boolean().default(false),
});

export const createAdjustmentSchema = z.object({
  id: idSchema,
  label: nameSchema,
  amountPaise: signedPaiseSchema.refine((amountPaise) => amountPaise !== 0, 'amount_not_positive'),
  isRecurring: z.boolean().default(false),
});

/** Null returns to the advances' own instalments. */
export const advanceRecoverySchema = z.object({ amountPaise: paiseSchema.nullable() });

/** The proposed amount that the owner saw and leaves out, or null to include it again. */
export const dismissedDifferenceSchema = z.object({ amountPaise: z.int().nullable() });

export type FinalisePayrollInput = z.infer<typeof finalisePayrollSchema>;
export type CreateAdjustmentInput = z.infer<typeof createAdjustmentSchema>;
