export type LeaveRefusalCode =
  'leave_has_no_working_day' | 'leave_overlaps' | 'leave_quota_exceeded' | 'paid_leave_not_offered';

export type LeaveErrorCode = LeaveRefusalCode | 'leave_already_decided' | 'leave_already_started';
