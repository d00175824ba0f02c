import type { CorrectionTimes } from '@dinbahi/domain/corrections';
import { getShiftLengthMin } from '@dinbahi/domain/schedule';
import type { TFunction } from 'i18next';

import { formatDuration } from '../../i18n';

export function formatTimes({ inTime, outTime }: CorrectionTimes): string {
  return `${inTime}–${outTime}`;
}

export function describeWorkedTime(t: TFunction, { inTime, outTime }: CorrectionTimes): string {
  const duration = formatDuration(t, getShiftLengthMin({ shiftStart: inTime, shiftEnd: outTime }));

  return t(outTime < inTime ? 'corrections.workedOvernight' : 'corrections.worked', { duration });
}
