import { formatRupees } from '@dinbahi/domain/money';
import type { PayTerms } from '@dinbahi/domain/staff';
import type { TFunction } from 'i18next';

import { formatPayRate } from '../formatPayRate';

/** Returns the rate and, on a second line, any overtime rate. */
export function describePayTerms(t: TFunction, terms: PayTerms): string {
  const rate = formatPayRate(t, terms);
  if (terms.otRatePerHourPaise === 0) {
    return rate;
  }

  const key = terms.payType === 'hourly' ? 'staff.pay.overtimeExtraRate' : 'staff.pay.overtimeRate';
  return `${rate}\n${t(key, { amount: formatRupees(terms.otRatePerHourPaise) })}`;
}
