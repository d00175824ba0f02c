import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

export type PayslipQuery = SelectQueryBuilder<Tables, 'payslips' | 'payrollRuns' | 'staff', object>;

/** Joins the tables that the expressions in this file read. */
export function selectPayslips(db: Database): PayslipQuery {
  return db
    .selectFrom('payslips')
    .innerJoin('payrollRuns', 'payrollRuns.id', 'payslips.runId')
    .innerJoin('staff', 'staff.id', 'payslips.staffId');
}

const IS_MANAGER_EMAIL = sql<boolean>`exists (
  select from users
  join staff as manager on manager.user_id = users.id and manager.role = 'manager'
  where users.auth_id = staff.email and manager.business_id = staff.business_id
)`;

/**
 * The sign-in address comes first because it is verified; the staff record's may be mistyped.
 * A manager's own address on another person's record receives nothing.
 */
export const RECIPIENT_EMAIL = sql<string | null>`
  coalesce(
    (select email from users where users.id = staff.user_id),
    case when not ${IS_MANAGER_EMAIL} then staff.email end
  )
`;

/**
 * The owner and a shared-code session may read the record's address but not the account's, so any
 * other address than the record's is masked, as in `r•••@example.com`.
 */
export const DISPLAYED_EMAIL = sql<string | null>`
  case when ${RECIPIENT_EMAIL} = staff.email then staff.email
  else regexp_replace(${RECIPIENT_EMAIL}, '(?<=.).*@', '•••@') end
`;

export const IS_SENT = sql<boolean>`(payslips.sent_at is not null)`;

export const IS_READ = sql<boolean>`(payslips.read_at is not null)`;

export const HAS_APP = sql<boolean>`(staff.status = 'active')`;

export const HAS_FAILED_EMAIL = sql<boolean>`(payslips.email_status is not distinct from 'failed')`;

const IS_NOT_EMAILED = sql<boolean>`(payslips.email_status is null or ${HAS_FAILED_EMAIL})`;

export const IS_EMAIL_SENDABLE = sql<boolean>`(${IS_NOT_EMAILED} and ${RECIPIENT_EMAIL} is not null)`;

export const IS_UNREACHABLE = sql<boolean>`
  (${IS_SENT} and not ${IS_READ} and not ${HAS_APP} and ${IS_NOT_EMAILED})
`;

export const IS_UNPAID = sql<boolean>`(payslips.paid_at is null and payslips.net_paise > 0)`;
