import { formatRupees } from '@dinbahi/domain/money';
import type { PayTerms } from '@dinbahi/domain/staff';
import type { TFunction } from 'i18next';

/** Formats pay terms as `₹18,000 a month`. */
export function formatPayRate(
  t: TFunction,
  { payType, ratePaise }: Pick<PayTerms, 'payType' | 'ratePaise'>,
): string {
  return t(`staff.payRates.${payType}`, { amount: formatRupees(ratePaise) });
}
