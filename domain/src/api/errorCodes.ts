import type { AdvanceErrorCode } from '../advances/errorCodes';
import type { AttendanceErrorCode } from '../attendance/errorCodes';
import type { AuthErrorCode } from '../auth/errorCodes';
import type { BroadcastErrorCode } from '../broadcasts/errorCodes';
import type { BusinessErrorCode } from '../businesses/errorCodes';
import type { CorrectionErrorCode } from '../corrections/errorCodes';
import type { DocumentErrorCode } from '../documents/errorCodes';
import type { LeaveErrorCode } from '../leave/errorCodes';
import type { OutletErrorCode } from '../outlets/errorCodes';
import type { SelfieErrorCode } from '../selfies/errorCodes';
import type { ReportErrorCode } from '../reports/errorCodes';
import type { StaffErrorCode } from '../staff/errorCodes';
import type { PayrollErrorCode } from '../payroll/errorCodes';
import type { StaffImportErrorCode } from '../staffImport/errorCodes';
import type { FieldErrors } from './fieldErrorCodes';

export type CommonErrorCode =
  | 'invalid_input'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'payload_too_large'
  | 'invalid_image'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';

export type ErrorCode =
  | CommonErrorCode
  | AdvanceErrorCode
  | AttendanceErrorCode
  | AuthErrorCode
  | PayrollErrorCode
  | BroadcastErrorCode
  | BusinessErrorCode
  | CorrectionErrorCode
  | DocumentErrorCode
  | LeaveErrorCode
  | OutletErrorCode
  | ReportErrorCode
  | SelfieErrorCode
  | StaffErrorCode
  | StaffImportErrorCode;

export interface ApiErrorBody {
  error: { code: ErrorCode; message: string; fieldErrors?: FieldErrors };
}
