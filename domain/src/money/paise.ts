import { z } from 'zod';

export const PAISE_PER_RUPEE = 100;

/** ₹1 crore: the largest rate, advance or adjustment. */
export const MAX_AMOUNT_PAISE = 1_00_00_000 * PAISE_PER_RUPEE;

const amountSchema = z.number().max(MAX_AMOUNT_PAISE, 'amount_too_large').int();

export const paiseSchema = amountSchema.min(0, 'amount_negative');
export const positivePaiseSchema = amountSchema.min(1, 'amount_not_positive');
export const signedPaiseSchema = amountSchema.min(-MAX_AMOUNT_PAISE, 'amount_too_large');
