import type { CorrectionRequest, DayReview } from '@dinbahi/domain/corrections';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, Row } from '../../components';
import { getQueryData, QuerySectionListScreen } from '../../components/query';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { useToday } from '../../hooks/useToday';
import { formatMonth, formatRelativeDate, joinParts } from '../../i18n';
import type { AppScreenProps } from '../../navigation';
import { useListReviewsQuery } from '../../services/correctionsApi';
import { formatTimes } from '../corrections/describeTimes';
import { NoOutletScreen } from '../outlets/NoOutletScreen';
import { describeCauses } from './describeReview';
import { RequestDecisionSheet } from './RequestDecisionSheet';
import { ReviewSheet } from './ReviewSheet';

type ReviewItem = CorrectionRequest | DayReview;

export function ReviewsScreen({ route }: AppScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const selection = useSelectedOutlet();
  const [openKey, setOpenKey] = useState<string | null>(null);

  const { outletId = selection.outlet?.id, month } = route.params ?? {};
  const query = useListReviewsQuery(outletId ? { outletId, month } : skipToken);
  if (!outletId) {
    return <NoOutletScreen title={t('reviews.title')} query={selection.query} />;
  }

  const outletName = selection.outlets.find(({ id }) => id === outletId)?.name;
  const { correctionRequests = [], reviews = [], reviewCount = 0 } = getQueryData(query) ?? {};
  const unlistedCount = reviewCount - reviews.length;
  // The sheets read from the list, so they close when the item is decided on another phone.
  const openRequest = correctionRequests.find((request) => getItemKey(request) === openKey);
  const openReview = reviews.find((review) => getItemKey(review) === openKey);

  function renderItem(item: ReviewItem): ReactElement {
    const summary = 'id' in item ? formatTimes(t, item) : describeCauses(t, item);

    return (
      <Row
        avatarName={item.staffName}
        title={item.staffName}
        detail={`${formatRelativeDate(t, item.date, today)} · ${summary}`}
        onPress={() => setOpenKey(getItemKey(item))}
      />
    );
  }

  return (
    <>
      <QuerySectionListScreen<unknown, ReviewItem>
        title={t('reviews.title')}
        subtitle={joinParts([outletName, month && formatMonth(t, month)])}
        query={query}
        getSections={() => [
          {
            key: 'requests',
            title: t('reviews.requestCount', { count: correctionRequests.length }),
            data: correctionRequests,
          },
          { key: 'days', title: t('reviews.dayCount', { count: reviewCount }), data: reviews },
        ]}
        getKey={getItemKey}
        renderItem={renderItem}
        listFooter={
          unlistedCount > 0 && <Banner message={t('reviews.moreDays', { count: unlistedCount })} />
        }
        emptyState={
          <EmptyState
            icon="check"
            tone="success"
            title={t('reviews.empty')}
            message={t('reviews.emptyHint')}
          />
        }
      />
      {openRequest && (
        <RequestDecisionSheet request={openRequest} onClose={() => setOpenKey(null)} />
      )}
      {openReview && <ReviewSheet review={openReview} onClose={() => setOpenKey(null)} />}
    </>
  );
}

function getItemKey(item: ReviewItem): string {
  return 'id' in item ? item.id : `${item.staffId}/${item.date}`;
}
