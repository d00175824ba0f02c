import type { Sheet } from '../defineSheet';
import { ADVANCE_SHEETS } from './advanceSheets';
import { ATTENDANCE_SHEETS } from './attendanceSheets';
import { BUSINESS_SHEETS } from './businessSheets';
import { FIELD_SHEETS } from './fieldSheets';
import { LEAVE_SHEETS } from './leaveSheets';
import { MESSAGE_SHEETS } from './messageSheets';
import { PAYROLL_SHEETS } from './payrollSheets';
import { STAFF_SHEETS } from './staffSheets';

export const SHEETS: Sheet[] = [
  ...BUSINESS_SHEETS,
  ...STAFF_SHEETS,
  ...ATTENDANCE_SHEETS,
  ...LEAVE_SHEETS,
  ...PAYROLL_SHEETS,
  ...ADVANCE_SHEETS,
  ...MESSAGE_SHEETS,
  ...FIELD_SHEETS,
];
