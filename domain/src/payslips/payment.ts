export const PAYMENT_METHODS = ['cash', 'upi', 'bank'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface Payment {
  method: PaymentMethod;
  /** When the owner marked the payslip paid. */
  paidAt: string;
}

/** A payslip with a net of zero needs no payment. */
export function isUnpaid(payslip: { netPaise: number; payment: Payment | null }): boolean {
  return payslip.payment === null && payslip.netPaise > 0;
}
