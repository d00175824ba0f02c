import { formatRupees } from '@dinbahi/domain/money';

import { toRupeeCell } from '../../csv';

/** Formats `missing_check_out` or `missingCheckOut` as `Missing check out`. */
export function formatCode(code: string | null): string {
  const words = (code ?? '').replace(/_|(?=[A-Z])/g, ' ').toLowerCase();

  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function formatCodes(codes: readonly string[]): string {
  return codes.map(formatCode).join(', ');
}

export function toOptionalRupeeCell(amountPaise: number | null): number | null {
  return amountPaise === null ? null : toRupeeCell(amountPaise);
}

function formatField([key, value]: [string, unknown]): string {
  const label = formatCode(key.replace(/Paise$/, ''));

  if (key.endsWith('Paise') && typeof value === 'number') {
    return `${label}: ${formatRupees(value)}`;
  }
  if (typeof value === 'object' && value !== null && !Array.isArray(value)) {
    return `${label}: (${formatFields(value)})`;
  }
  return `${label}: ${String(value ?? 'none')}`;
}

/** Formats a JSON object as `Month: 2026-09; Amount: ₹5,000`, without its ids. */
export function formatFields(fields: object): string {
  return Object.entries(fields)
    .filter(([key]) => !key.endsWith('Id'))
    .map(formatField)
    .join('; ');
}
