export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_long',
  'too_small',
  'too_large',
  'already_used',
  'invalid_phone',
  'invalid_email',
  'invalid_phone_or_email',
  'invalid_sign_in_code',
  'invalid_invite_code',
  'invalid_date',
  'invalid_time',
  'invalid_amount',
  'amount_negative',
  'amount_not_positive',
  'amount_too_large',
  'amount_over_balance',
  'date_before_start',
  'date_before_joining',
  'date_in_future',
  'date_range_too_long',
  'radius_out_of_range',
  'pay_cycle_day_out_of_range',
  'shift_has_no_length',
  'break_too_long',
  'out_before_in',
  'half_day_needs_one_date',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Maps a field's path, joined with dots, to its first error. */
export type FieldErrors = Record<string, FieldErrorCode>;

export function isFieldErrorCode(value: unknown): value is FieldErrorCode {
  return FIELD_ERROR_CODES.some((code) => code === value);
}
