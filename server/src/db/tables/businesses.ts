import type { Schedule } from '@dinbahi/domain/schedule';
import type { PayType, Role, StaffStatus } from '@dinbahi/domain/staff';
import type { LocalDate } from '@dinbahi/domain/time';
import type { Generated } from 'kysely';

export interface BusinessTables {
  users: {
    id: Generated<string>;
    /** The e-mail address that signs in, or `staff:<staffId>` for a user made by a shared code. */
    authId: string;
    name: Generated<string>;
    phone: string | null;
    email: string | null;
    createdAt: Date;
  };
  businesses: {
    id: Generated<string>;
    ownerId: string;
    name: string;
    currency: Generated<'INR'>;
    payCycleDay: number;
    timeZone: string;
    createdAt: Date;
  };
  outlets: {
    id: Generated<string>;
    businessId: string;
    name: string;
    address: string;
    lat: number;
    lng: number;
    radiusM: number;
    createdAt: Date;
    /** The row outlives deletion, because transferred staff's earlier days use its schedules. */
    deletedAt: Date | null;
  };
  outletSchedules: { outletId: string; effectiveFrom: LocalDate; schedule: Schedule };
  staff: {
    id: Generated<string>;
    businessId: string;
    userId: string | null;
    name: string;
    phone: string | null;
    email: string | null;
    role: Role;
    isField: Generated<boolean>;
    joinDate: LocalDate;
    endDate: LocalDate | null;
    status: StaffStatus;
    inviteCode: string | null;
    inviteExpiresAt: Date | null;
    /** Rises with each lock, so that a sync can tell whether what it read is still current. */
    lockVersion: Generated<number>;
    createdAt: Date;
  };
  /** Every staff record except an owner's has at least one row. */
  outletAssignments: { staffId: string; effectiveFrom: LocalDate; outletId: string };
  /** A null `schedule` returns the person to the outlet's schedule. */
  staffSchedules: { staffId: string; effectiveFrom: LocalDate; schedule: Schedule | null };
  /** Every staff record except an owner's has at least one row. */
  payTerms: {
    staffId: string;
    effectiveFrom: LocalDate;
    payType: PayType;
    ratePaise: number;
    otRatePerHourPaise: number;
  };
  employmentGaps: { staffId: string; fromDate: LocalDate; toDate: LocalDate };
}
