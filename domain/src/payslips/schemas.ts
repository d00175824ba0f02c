import { z } from 'zod';

import { pageQuerySchema } from '../api';
import { PAYMENT_METHODS } from './payment';

/** A larger run is printed in parts, which bounds the memory of the server and of the phone. */
export const PAYSLIPS_PER_PDF = 200;

export const paymentSchema = z.object({ method: z.enum(PAYMENT_METHODS) });

/** `delivery` lists delivery problems first, and `payments` lists unpaid payslips first. */
export const runPayslipsQuerySchema = pageQuerySchema.extend({
  view: z.enum(['delivery', 'payments']).default('delivery'),
});

export const runPdfQuerySchema = z.object({ part: z.coerce.number().int().min(1).default(1) });

export type RunPayslipsQuery = z.infer<typeof runPayslipsQuerySchema>;
export type RunPayslipsView = RunPayslipsQuery['view'];
