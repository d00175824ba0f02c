export type Role = 'owner' | 'manager' | 'staff';

export type StaffStatus = 'invited' | 'active' | 'inactive';

/** Only the owner changes a manager's record, so two managers cannot raise each other's pay. */
export function canEditStaff(editorRole: Role, subjectRole: Role): boolean {
  return editorRole === 'owner' || (editorRole === 'manager' && subjectRole === 'staff');
}

/**
 * A record's phone, e-mail and invite decide who receives its payslips. A manager, who sees no
 * other person's payslip, controls them only until that person joins or is first paid.
 */
export function canControlAccess(
  editorRole: Role,
  { status, hasPayslips }: { status: StaffStatus; hasPayslips: boolean },
): boolean {
  return (
    editorRole === 'owner' || (editorRole === 'manager' && status === 'invited' && !hasPayslips)
  );
}
