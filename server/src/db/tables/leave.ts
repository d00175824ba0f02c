import type { LeaveName, LeaveStatus } from '@dinbahi/domain/leave';
import type { LocalDate } from '@dinbahi/domain/time';
import type { Generated } from 'kysely';

export interface LeaveTables {
  leaveTypes: {
    id: Generated<string>;
    businessId: string;
    name: LeaveName;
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
    status: LeaveStatus;
    decidedBy: string | null;
    note: string | null;
    createdAt: Date;
  };
}
