import type { LocalDate } from '@dinbahi/domain/time';
import type { Generated } from 'kysely';

export interface LeaveTables {
  leaveTypes: {
    id: Generated<string>;
    businessId: string;
    name: 'privilege' | 'sick' | 'casual';
    paid: boolean;
    /** Null for unpaid leave, which has no quota. */
    yearlyQuota: number | null;
  };
  leaveRequests: {
    id: string;
    staffId: string;
    leaveTypeId: string;
    fromDate: LocalDate;
    toDate: LocalDate;
    halfDay: boolean;
    reason: string;
    status: 'pending' | 'approved' | 'rejected' | 'cancelled';
    decidedBy: string | null;
    note: string | null;
    createdAt: Date;
  };
}
