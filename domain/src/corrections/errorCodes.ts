export type CorrectionErrorCode =
  'day_not_correctable' | 'correction_request_pending' | 'correction_request_decided';
