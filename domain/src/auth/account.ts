import type { Role } from '../staff';

export interface User {
  id: string;
  name: string;
  phone: string | null;
  email: string | null;
}

/** One of the user's active staff records, with its business. */
export interface Membership {
  staffId: string;
  staffName: string;
  role: Role;
  isField: boolean;
  businessId: string;
  businessName: string;
  timeZone: string;
  payCycleDay: number;
  /** Null for an owner, who belongs to no outlet. */
  outletId: string | null;
  outletName: string | null;
}

/** Response of `GET /me`. */
export interface Account {
  user: User;
  /** The only staff record that the session opens, if it came from a shared code. */
  scopeStaffId: string | null;
  memberships: Membership[];
}

/** Response of `POST /auth/verify`. */
export interface SignInResult extends Account {
  token: string;
}

export interface SignInRequest {
  staffId: string;
  staffName: string;
  phone: string;
  requestedAt: string;
}

/** Response of `POST /staff/:staffId/sign-in-code`. */
export interface SharedSignInCode {
  code: string;
  phone: string;
  expiresAt: string;
}
