export type PayrollErrorCode =
  | 'payroll_period_closed'
  | 'payroll_run_final'
  | 'payroll_run_not_final'
  | 'payroll_total_changed'
  | 'payroll_month_out_of_order'
  | 'payroll_period_not_started';
