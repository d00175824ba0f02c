import { toLatinDigits } from '../text';
import { PAISE_PER_RUPEE } from './paise';

const CURRENCY_PREFIX = /^([-−+]?)\s*(?:₹|rs\.?|inr|रु\.?|रू\.?)\s*/i;
const CURRENCY_SUFFIX = /\s*(?:\/-|₹|rs\.?|inr|रुपये|रुपए)$/i;

// Commas or spaces must be in Indian or international positions, so that `12,50` is not read as 1250.
const AMOUNT =
  /^([-−+]?)(\d+|\d{1,3}(?:,\d{2,3})*,\d{3}|\d{1,3}(?:\s\d{2,3})*\s\d{3})(?:\.(\d{0,2}))?$/;

/** Returns typed text such as `12,500`, `₹12500.50` or `१२५००` in paise, or null if it is no amount. */
export function parseRupees(text: string): number | null {
  const amountText = toLatinDigits(text)
    .trim()
    .replace(CURRENCY_PREFIX, '$1')
    .replace(CURRENCY_SUFFIX, '');

  const match = AMOUNT.exec(amountText);
  if (!match) {
    return null;
  }

  const [, sign, rupees = '', decimals = ''] = match;
  const amountPaise =
    Number(rupees.replace(/\D/g, '')) * PAISE_PER_RUPEE + Number(decimals.padEnd(2, '0'));

  return sign === '-' || sign === '−' ? -amountPaise : amountPaise;
}
