import { PAISE_PER_RUPEE } from './paise';

/** Formats an amount as `₹1,23,456`, with paise only where they are not zero: `−₹99.50`. */
export function formatRupees(amountPaise: number): string {
  const sign = amountPaise < 0 ? '−' : '';
  const rupees = Math.floor(Math.abs(amountPaise) / PAISE_PER_RUPEE);
  const paise = Math.abs(amountPaise) % PAISE_PER_RUPEE;
  const decimals = paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`;

  return `${sign}₹${groupDigits(String(rupees))}${decimals}`;
}

/** Puts a comma before the last three digits, and then before every two. */
function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}
