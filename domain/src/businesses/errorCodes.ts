export type BusinessErrorCode =
  'business_name_mismatch' | 'pay_cycle_day_locked' | 'export_in_progress';
