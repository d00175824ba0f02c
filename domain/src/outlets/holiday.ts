import { z } from 'zod';

import { idSchema, localDateSchema, nameSchema } from '../api';
import type { LocalDate } from '../time';

export const createHolidaySchema = z.object({
  name: nameSchema,
  date: localDateSchema,
  outletId: idSchema.nullable().default(null),
});

export const holidayQuerySchema = z.object({ year: z.coerce.number().int().min(1950).max(2099) });

export type CreateHolidayInput = z.infer<typeof createHolidaySchema>;

export interface Holiday {
  id: string;
  businessId: string;
  /** Null for a holiday of the whole business. */
  outletId: string | null;
  date: LocalDate;
  name: string;
}

/** Response of `GET /businesses/:businessId/holidays`, in date order. */
export interface HolidayList {
  holidays: Holiday[];
}
