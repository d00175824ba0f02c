import type { CorrectionTimes } from '@dinbahi/domain/corrections';
import { getShiftLengthMin } from '@dinbahi/domain/schedule';
import type { TFunction } from 'i18next';

import { formatDuration } from '../../i18n';

export function formatTimes(t: TFunction, { inTime, outTime, breakMin }: CorrectionTimes): string {
  const times = `${inTime}–${outTime}`;

  return breakMin > 0
    ? t('corrections.timesWithBreak', { times, duration: formatDuration(t, breakMin) })
    : times;
}

export function describeWorkedTime(
  t: TFunction,
  { inTime, outTime, breakMin }: CorrectionTimes,
): string {
  const spanMin = getShiftLengthMin({ shiftStart: inTime, shiftEnd: outTime });
  const duration = formatDuration(t, Math.max(0, spanMin - breakMin));

  return t(outTime < inTime ? 'corrections.workedOvernight' : 'corrections.worked', { duration });
}
