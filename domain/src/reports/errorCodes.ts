export type ReportErrorCode = 'report_email_missing' | 'report_too_long_for_pdf';
