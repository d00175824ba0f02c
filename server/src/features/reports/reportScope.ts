import type { DateRange, Month } from '@dinbahi/domain/time';

import type { NamedOutlet, PayrollBusiness } from '../payroll/payrollScope';

export interface ReportPeriod {
  range: DateRange;
  /** Set when `range` is the pay period of this month. */
  month?: Month;
}

export interface ReportScope extends ReportPeriod {
  business: PayrollBusiness;
  /** Null for all outlets. */
  outlet: NamedOutlet | null;
  nowMs: number;
}
