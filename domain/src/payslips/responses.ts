import type { Paged } from '../api';
import type { PayslipDetail } from '../payroll';
import type { DateRange, Month } from '../time';
import type { PayslipDelivery } from './delivery';
import type { Payment } from './payment';

/** What has happened to a payslip since it became final. */
export interface PayslipState extends PayslipDelivery {
  id: string;
  staffId: string;
  staffName: string;
  month: Month;
  period: DateRange;
  netPaise: number;
  pdfUrl: string;
  payment: Payment | null;
}

/** Response of `GET /payslips/:payslipId`. */
export type FinalPayslip = PayslipDetail & PayslipState;

/** Response of `GET /staff/:staffId/payslips`, and of a run's `/payslips`. */
export interface PayslipPage extends Paged {
  payslips: PayslipState[];
}

/** Response of a final run's `/progress`, `/send` and `/payment-batches`. */
export interface RunProgress {
  payslipCount: number;
  unsentCount: number;
  /** Sent payslips of people who have the app. */
  inboxCount: number;
  readCount: number;
  unreachableCount: number;
  queuedEmailCount: number;
  sentEmailCount: number;
  failedEmailCount: number;
  /** What sending again would enqueue: failed e-mails, and those to addresses added since. */
  sendableEmailCount: number;
  unpaidCount: number;
  unpaidPaise: number;
  paidPaise: number;
  /** The latest "Mark all paid" that can be undone. */
  latestPaymentBatchId: string | null;
}
