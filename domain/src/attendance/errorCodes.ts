export type PunchRejectionReason =
  | 'invalid_punch'
  | 'timestamp_expired'
  | 'timestamp_in_future'
  | 'unknown_checkpoint'
  | 'inactive_checkpoint'
  | 'invalid_checkpoint_secret'
  | 'mock_location'
  | 'moved';

export type AttendanceErrorCode = PunchRejectionReason;
