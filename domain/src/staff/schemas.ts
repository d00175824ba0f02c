import { z } from 'zod';

import {
  createTextSchema,
  emailSchema,
  idSchema,
  localDateSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  pageQuerySchema,
  phoneSchema,
} from '../api';
import { scheduleSchema } from '../schedule';
import { payTermsSchema } from './payTerms';

function convertBlankToNull(value: unknown): unknown {
  return typeof value === 'string' && value.trim() === '' ? null : value;
}

const profileSchema = z.object({
  name: nameSchema,
  phone: z.preprocess(convertBlankToNull, phoneSchema.nullable()).optional(),
  email: z.preprocess(convertBlankToNull, emailSchema.nullable()).optional(),
  isField: z.boolean().optional(),
  joinDate: localDateSchema.optional(),
});

/** An omitted date is today in the business's time zone. */
const changeDateSchema = localDateSchema.optional();

export const createStaffSchema = z.object({
  id: idSchema.optional(),
  ...profileSchema.shape,
  ...payTermsSchema.shape,
});

export const updateStaffSchema = profileSchema.partial();

export const setPayTermsSchema = payTermsSchema.extend({ effectiveFrom: changeDateSchema });

export const setRoleSchema = z.object({ role: z.enum(['manager', 'staff']) });

/** A null `schedule` returns the person to the outlet's schedule. */
export const setOwnScheduleSchema = z.object({
  schedule: scheduleSchema.nullable(),
  effectiveFrom: changeDateSchema,
});

export const transferStaffSchema = z.object({
  outletId: idSchema,
  effectiveFrom: changeDateSchema,
});

/** `endDate` is the last employed day. */
export const deactivateStaffSchema = z.object({ endDate: changeDateSchema });

/** `rejoinDate` is the first day that is employed again. */
export const reactivateStaffSchema = z.object({ rejoinDate: changeDateSchema });

export const staffQuerySchema = pageQuerySchema.extend({
  outletId: idSchema.optional(),
  /** Part of a name or of a phone number. */
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
  /** `current` is invited or active, and `former` is deactivated. */
  employment: z.enum(['current', 'former']).optional(),
});

export type CreateStaffInput = z.infer<typeof createStaffSchema>;
export type UpdateStaffInput = z.infer<typeof updateStaffSchema>;
export type SetPayTermsInput = z.infer<typeof setPayTermsSchema>;
export type SetRoleInput = z.infer<typeof setRoleSchema>;
export type SetOwnScheduleInput = z.infer<typeof setOwnScheduleSchema>;
export type TransferStaffInput = z.infer<typeof transferStaffSchema>;
export type DeactivateStaffInput = z.infer<typeof deactivateStaffSchema>;
export type ReactivateStaffInput = z.infer<typeof reactivateStaffSchema>;
export type StaffQuery = z.infer<typeof staffQuerySchema>;
export type StaffFilter = Omit<StaffQuery, 'cursor' | 'limit'>;
