export type ReportErrorCode = 'report_email_missing';
