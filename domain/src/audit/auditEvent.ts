import type { PayTerms, Role } from '../staff';
import type { LocalDate } from '../time';

/** What an audit entry records, beside who did it, to whom and when. */
export type AuditEvent =
  | { action: 'sign_in_code_shared' }
  | { action: 'pay_changed'; effectiveFrom: LocalDate; previous: PayTerms; next: PayTerms }
  | { action: 'role_changed'; role: Role }
  | { action: 'checkpoint_moved'; checkpointName: string; distanceM: number };
