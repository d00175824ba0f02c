import { z } from 'zod';

import { paiseSchema, positivePaiseSchema } from '../money';
import type { EffectiveDated } from '../time';

export const PAY_TYPES = ['monthly', 'daily', 'hourly'] as const;

export const payTermsSchema = z.object({
  payType: z.enum(PAY_TYPES),
  ratePaise: positivePaiseSchema,
  otRatePerHourPaise: paiseSchema.default(0),
});

export type PayType = (typeof PAY_TYPES)[number];
export type PayTerms = z.infer<typeof payTermsSchema>;
export type DatedPayTerms = PayTerms & EffectiveDated;
