import type { PayslipCalculation } from '@dinbahi/domain/payroll';
import type { DateRange, LocalDate, Month } from '@dinbahi/domain/time';

export interface PrintablePayslip extends PayslipCalculation {
  id: string;
  businessName: string;
  outletName: string;
  address: string;
  staffName: string;
  phone: string | null;
  joinDate: LocalDate;
  month: Month;
  period: DateRange;
  /** The date on which the run became final. */
  issueDate: LocalDate;
  includeRemainingDays: boolean;
}
