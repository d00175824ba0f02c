import type { DayChange, DayReview } from '@dinbahi/domain/corrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useCorrectDayMutation, useDismissReviewMutation } from '../../services/correctionsApi';
import { formatTimes } from '../corrections/describeTimes';
import { type Decision, DecisionSheet } from './DecisionSheet';
import { describeCauses } from './describeReview';

interface ReviewSheetProps {
  review: DayReview;
  onClose: () => void;
}

export function ReviewSheet({ review, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const [correctDay] = useCorrectDayMutation();
  const [dismissReview] = useDismissReviewMutation();
  const { staffId, date, suggestedFix, sharedDeviceNames } = review;

  function buildFix(change: DayChange): Decision {
    const input = { ...change, reason: describeCauses(t, review) };

    return {
      label:
        'class' in change
          ? t('reviews.setClass', { dayClass: t(`attendance.classes.${change.class}`) })
          : t('reviews.setTimes', { times: formatTimes(t, change) }),
      isCorrection: true,
      isDestructive: 'class' in change,
      sendRequest: () => correctDay({ staffId, date, input }).unwrap(),
      successMessage: t('corrections.saved'),
    };
  }

  const fix = suggestedFix ? buildFix(suggestedFix) : undefined;
  const dismissal: Decision = {
    label: t('reviews.dismiss'),
    sendRequest: () => dismissReview({ staffId, date }).unwrap(),
    successMessage: t('reviews.dismissed'),
  };
  // A fix that removes the day's pay is never the main button.
  const isFixPrimary = fix !== undefined && !fix.isDestructive;

  return (
    <DecisionSheet
      subject={review}
      times={review.suggestedTimes}
      primary={isFixPrimary ? fix : dismissal}
      secondary={isFixPrimary ? dismissal : fix}
      onClose={onClose}
    >
      {review.flags.includes('scanned_after_correction') && (
        <Banner icon="scan" message={t('reviews.scannedAfterCorrection')} />
      )}
      {sharedDeviceNames.length > 0 && (
        <Banner
          icon="phone"
          message={t('reviews.sharedWith', { names: sharedDeviceNames.join(', ') })}
        />
      )}
      {review.clockErrors.map(({ punchId, ...times }) => (
        <Banner key={punchId} icon="clock" message={t('reviews.clockError', times)} />
      ))}
    </DecisionSheet>
  );
}
