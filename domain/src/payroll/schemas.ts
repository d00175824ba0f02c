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

/** A field that is left out keeps its value, and null clears it. */
export const payslipOverridesSchema = z.object({
  recoveryOverridePaise: paiseSchema.nullable().optional(),
  dismissedDifferencePaise: z.int().nullable().optional(),
});

export type FinalisePayrollInput = z.infer<typeof finalisePayrollSchema>;
export type CreateAdjustmentInput = z.infer<typeof createAdjustmentSchema>;
export type PayslipOverridesInput = z.infer<typeof payslipOverridesSchema>;
