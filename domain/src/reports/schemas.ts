import { z } from 'zod';

import { dateRangeSchema, idSchema, localDateSchema } from '../api';
import { type Language, LANGUAGES } from '../text';
import { countDays } from '../time';

/** The longest pay period, and as many date columns as fit across an A4 page. */
export const MAX_REPORT_DAYS = 31;

/** About 75 pages. A longer PDF would delay the payslips that wait for the same worker. */
export const MAX_PDF_ROW_COUNT = 2000;

/** On Monday, in the business's time zone. Sunday's night shift has checked out by then. */
export const WEEKLY_REPORT_HOUR = 8;

export const reportOptionsSchema = z.object({
  outletId: idSchema.optional(),
  format: z.enum(['json', 'csv', 'pdf']).default('json'),
  language: z.enum(LANGUAGES).default('en'),
});

export const reportDateSchema = z.object({ date: localDateSchema });

// An invalid date gives a count of NaN, which the negation keeps from adding a second error.
export const reportRangeSchema = dateRangeSchema.refine(
  (range) => !(countDays(range) > MAX_REPORT_DAYS),
  { path: ['to'], error: 'date_range_too_long' },
);

export const weeklyReportSchema = z.object({
  isEnabled: z.boolean(),
  language: z.enum(LANGUAGES).default('en'),
});

export type WeeklyReportInput = z.infer<typeof weeklyReportSchema>;

/** Response of `GET` and `PUT /businesses/:businessId/weekly-report`: the caller's own setting. */
export interface WeeklyReportSetting {
  isEnabled: boolean;
  /** Null while the report is off. */
  language: Language | null;
  /** Null for someone who has no address to send it to. */
  email: string | null;
}
