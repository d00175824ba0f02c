import type { Paged } from '../api';
import type { OwnSchedule } from '../schedule';
import type { LocalDate } from '../time';
import type { OutletAssignment } from './employment';
import type { DatedPayTerms, PayTerms } from './payTerms';
import type { Role, StaffStatus } from './roles';

/** A staff record with the outlet and the pay terms that are in force today. */
export interface Staff extends PayTerms {
  id: string;
  businessId: string;
  outletId: string;
  outletName: string;
  userId: string | null;
  name: string;
  phone: string | null;
  email: string | null;
  role: Role;
  isField: boolean;
  joinDate: LocalDate;
  endDate: LocalDate | null;
  status: StaffStatus;
  hasPayslips: boolean;
  /** Set only while `status` is `invited`, and for a reader whom `canControlAccess` allows. */
  inviteCode: string | null;
  inviteExpiresAt: string | null;
}

/** Response of `GET /staff/:staffId` and of each change. Lists are sorted by `effectiveFrom`. */
export interface StaffDetail extends Staff {
  payHistory: DatedPayTerms[];
  ownSchedules: OwnSchedule[];
  assignments: (OutletAssignment & { outletName: string })[];
}

/** Response of `GET /businesses/:businessId/staff`, sorted by name. */
export interface StaffPage extends Paged {
  staff: Staff[];
}
