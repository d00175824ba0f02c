import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { getQueryData } from '../../components/query';
import { usePendingLeave } from '../../hooks/usePendingLeave';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { useSignInRequests } from '../../hooks/useSignInRequests';
import { useToday } from '../../hooks/useToday';
import { useVisibleQuery } from '../../hooks/useVisibleQuery';
import { useAppNavigation } from '../../navigation';
import { useListReviewsQuery } from '../../services/correctionsApi';
import { summariseReview } from '../reviews/describeReview';

const MAX_NAME_COUNT = 3;

/** What waits for the owner or manager. Renders nothing when nothing waits. */
export function DecisionList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signInRequests = useSignInRequests();
  const outletId = useSelectedOutlet().outlet?.id;
  const pendingLeave = usePendingLeave(outletId);
  const today = useToday();

  const reviewsQuery = useVisibleQuery(useListReviewsQuery, outletId ? { outletId } : skipToken);
  const {
    correctionRequests = [],
    reviews = [],
    reviewCount = 0,
  } = getQueryData(reviewsQuery) ?? {};
  const [latestReview] = reviews;

  return (
    <GroupedList title={t('today.decisions')}>
      {signInRequests.length > 0 && (
        <Row
          icon="key"
          title={t('staff.signIn.requestCount', { count: signInRequests.length })}
          detail={formatStaffNames(signInRequests)}
          onPress={() => navigation.navigate('SignInRequests')}
        />
      )}
      {pendingLeave.totalCount > 0 && (
        <Row
          icon="calendar"
          tone="info"
          title={t('leave.pending.count', { count: pendingLeave.totalCount })}
          detail={formatStaffNames(pendingLeave.requests)}
          onPress={() => navigation.navigate('LeaveRequests', { outletId })}
        />
      )}
      {correctionRequests.length > 0 && (
        <Row
          icon="calendarEdit"
          title={t('reviews.requestCount', { count: correctionRequests.length })}
          detail={formatStaffNames(correctionRequests)}
          onPress={() => navigation.navigate('Reviews', { outletId })}
        />
      )}
      {latestReview && (
        <Row
          icon="warning"
          tone="warning"
          title={t('reviews.dayCount', { count: reviewCount })}
          detail={summariseReview(t, latestReview, today)}
          onPress={() => navigation.navigate('Reviews', { outletId })}
        />
      )}
    </GroupedList>
  );
}

function formatStaffNames(items: readonly { staffName: string }[]): string {
  const names = new Set(items.map(({ staffName }) => staffName));

  return [...names].slice(0, MAX_NAME_COUNT).join(', ');
}
