import type { DayReview } from '@dinbahi/domain/corrections';
import { addDays, type LocalDate } from '@dinbahi/domain/time';
import type { TFunction } from 'i18next';

import { formatDate } from '../../i18n';

export function describeCauses(t: TFunction, { flags, rejectionReasons }: DayReview): string {
  return [
    ...flags.map((flag) =>
      flag === 'scanned_after_correction'
        ? t('reviews.scannedAfterCorrection')
        : t(`attendance.flags.${flag}`),
    ),
    ...rejectionReasons.map((reason) => t(`attendance.rejections.${reason}`)),
  ].join(' · ');
}

/** Formats as `Suresh Yadav did not check out yesterday`. */
export function summariseReview(t: TFunction, review: DayReview, today: LocalDate): string {
  const cause = review.flags[0] ?? 'rejected_scan';

  return t(`reviews.summaries.${cause}`, {
    name: review.staffName,
    day: formatDayPhrase(t, review.date, today),
  });
}

function formatDayPhrase(t: TFunction, date: LocalDate, today: LocalDate): string {
  if (date === today) return t('reviews.today');
  if (date === addDays(today, -1)) return t('reviews.yesterday');

  return t('reviews.onDate', { date: formatDate(t, date) });
}
