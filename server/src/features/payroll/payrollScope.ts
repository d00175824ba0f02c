import { getPayMonth, getPayPeriod, type PayrollRunHeader } from '@dinbahi/domain/payroll';
import { type Month, toLocalDate } from '@dinbahi/domain/time';

import type { ActorMembership } from '../access';

export type PayrollBusiness = Pick<
  ActorMembership,
  'businessId' | 'businessName' | 'timeZone' | 'payCycleDay'
>;

/** The month to read, and how to compute it if it is a draft. */
export interface PayrollScope {
  business: PayrollBusiness;
  month: Month;
  nowMs: number;
  includeRemainingDays: boolean;
}

export interface NamedOutlet {
  id: string;
  name: string;
}

export function buildDraftHeader(scope: PayrollScope, outlet: NamedOutlet): PayrollRunHeader {
  return {
    outletId: outlet.id,
    outletName: outlet.name,
    businessName: scope.business.businessName,
    month: scope.month,
    period: getPayPeriod(scope.month, scope.business.payCycleDay),
    status: 'draft',
    includeRemainingDays: scope.includeRemainingDays,
  };
}

/** Returns the month whose pay period contains `instantMs`. */
export function getMonthAtInstant(business: PayrollBusiness, instantMs: number): Month {
  return getPayMonth(toLocalDate(instantMs, business.timeZone), business.payCycleDay);
}
