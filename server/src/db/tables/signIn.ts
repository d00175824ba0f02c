import type { Generated } from 'kysely';

export interface SignInTables {
  sessions: {
    id: Generated<string>;
    tokenHash: string;
    userId: string;
    scopeStaffId: string | null;
    createdAt: Date;
  };
  signInCodes: {
    id: Generated<string>;
    authId: string;
    /** Set for a code that an owner shared. */
    staffId: string | null;
    codeHash: string;
    expiresAt: Date;
  };
  signInFailures: { authId: string; failureCount: number; expiresAt: Date };
  signInRequests: { staffId: string; requestedAt: Date };
}
