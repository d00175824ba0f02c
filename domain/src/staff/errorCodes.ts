export type StaffErrorCode =
  | 'invalid_invite_code'
  | 'invite_expired'
  | 'already_member'
  | 'invite_already_accepted'
  | 'staff_not_active';
