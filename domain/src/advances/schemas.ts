import { z } from 'zod';

import { idSchema, localDateSchema, noteSchema } from '../api';
import { positivePaiseSchema } from '../money';

export const createAdvanceSchema = z.object({
  id: idSchema,
  amountPaise: positivePaiseSchema,
  date: localDateSchema,
  recoverPerMonthPaise: positivePaiseSchema,
  note: noteSchema.default(''),
});

export const createRepaymentSchema = z.object({
  id: idSchema,
  amountPaise: positivePaiseSchema,
  date: localDateSchema,
});

export type CreateAdvanceInput = z.infer<typeof createAdvanceSchema>;
export type CreateRepaymentInput = z.infer<typeof createRepaymentSchema>;
