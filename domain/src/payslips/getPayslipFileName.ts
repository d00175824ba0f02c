import type { Month } from '../time';

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_NAME_CHARACTERS = 50;

/** `name` is the person's, or the outlet's for a whole run. */
export function getPayslipFileName(month: Month, name: string): string {
  return `Payslip ${month} ${[...name].slice(0, MAX_NAME_CHARACTERS).join('')}.pdf`;
}
