export type Role = 'owner' | 'manager' | 'staff';

export type StaffStatus = 'invited' | 'active' | 'inactive';

/** Only the owner changes a manager's record, so two managers cannot raise each other's pay. */
export function canEditStaff(editorRole: Role, subjectRole: Role): boolean {
  return editorRole === 'owner' || (editorRole === 'manager' && subjectRole === 'staff');
}
