import { z } from 'zod';

import { idSchema, nameSchema } from '../api';
import { DEFAULT_TIME_ZONE, isTimeZone } from '../time';

const MAX_PAY_CYCLE_DAY = 28;

const payCycleDaySchema = z
  .int('pay_cycle_day_out_of_range')
  .min(1, 'pay_cycle_day_out_of_range')
  .max(MAX_PAY_CYCLE_DAY, 'pay_cycle_day_out_of_range');

export const createBusinessSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  ownerName: nameSchema,
  payCycleDay: payCycleDaySchema.default(1),
  timeZone: z.string().refine(isTimeZone).default(DEFAULT_TIME_ZONE),
});

/** `timeZone` is immutable, because every stored workday date depends on it. */
export const updateBusinessSchema = z.object({
  name: nameSchema.optional(),
  payCycleDay: payCycleDaySchema.optional(),
});

export const deleteBusinessSchema = z.object({ confirmationName: nameSchema });

export type CreateBusinessInput = z.infer<typeof createBusinessSchema>;
export type UpdateBusinessInput = z.infer<typeof updateBusinessSchema>;
export type DeleteBusinessInput = z.infer<typeof deleteBusinessSchema>;

export interface Business {
  id: string;
  ownerId: string;
  name: string;
  currency: 'INR';
  payCycleDay: number;
  timeZone: string;
  createdAt: string;
}

/** Response of `GET` and `PATCH /businesses/:businessId`. */
export interface BusinessSettings extends Business {
  /** True once any payroll run of the business is final. */
  isPayCycleDayLocked: boolean;
}

/** Ignores letter case, spacing and Unicode composition, which differ between keyboards. */
export function matchesBusinessName(confirmationName: string, businessName: string): boolean {
  return normaliseName(confirmationName) === normaliseName(businessName);
}

/** `confirmationNames` holds the typed names, keyed by business id. */
export function listUnconfirmedBusinessIds(
  businesses: readonly { businessId: string; businessName: string }[],
  confirmationNames: Record<string, string>,
): string[] {
  return businesses
    .filter(
      ({ businessId, businessName }) =>
        !matchesBusinessName(confirmationNames[businessId] ?? '', businessName),
    )
    .map(({ businessId }) => businessId);
}

function normaliseName(name: string): string {
  return name.normalize().toLowerCase().replace(/\s/g, '');
}
