import type { Schedule } from '@dinbahi/domain/schedule';

export function formatShift({ shiftStart, shiftEnd }: Schedule): string {
  return `${shiftStart}–${shiftEnd}`;
}
