export type AuthErrorCode =
  | 'invalid_code'
  | 'sign_in_locked'
  | 'staff_deactivated'
  | 'full_session_required'
  | 'staff_has_no_phone'
  | 'mail_unavailable';
