/** `queued` includes the automatic retries. `failed` waits for the owner to send again. */
export type EmailStatus = 'queued' | 'sent' | 'failed';

export interface PayslipDelivery {
  sentAt: string | null;
  isRead: boolean;
  /** False for a person who has not joined or is deactivated, and so has no Inbox. */
  hasApp: boolean;
  /** Masked unless it is the address on the staff record. */
  email: string | null;
  /** Null until an e-mail is enqueued. */
  emailStatus: EmailStatus | null;
  /** True for a sent payslip that neither the app nor an e-mail brings to the person. */
  isUnreachable: boolean;
}

export function hasDeliveryProblem({ isUnreachable, emailStatus }: PayslipDelivery): boolean {
  return isUnreachable || emailStatus === 'failed';
}
