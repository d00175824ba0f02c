import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueryData, QueryFallbackScreen } from '../../../components/query';
import { useMembership } from '../../../hooks/useMembership';
import type { AppScreenProps } from '../../../navigation';
import { isRefusal } from '../../../services/requestError';
import {
  useGetSelfieRequestQuery,
  useMarkSelfieRequestOpenedMutation,
} from '../../../services/selfiesApi';
import { useSelfieItem } from '../useSelfieItem';
import { SelfieSteps } from './SelfieSteps';
import { SentStep } from './SentStep';

/** With `expiresAt` among its parameters, it works before the request is fetched and offline. */
export function TakeSelfieScreen({ route }: AppScreenProps<'TakeSelfie'>): ReactElement {
  const { selfieRequestId } = route.params;
  const { t } = useTranslation();
  const membership = useMembership();
  const query = useGetSelfieRequestQuery(selfieRequestId);
  const [markOpened] = useMarkSelfieRequestOpenedMutation();
  const queueItem = useSelfieItem(selfieRequestId);

  useEffect(() => {
    void markOpened(selfieRequestId);
  }, [markOpened, selfieRequestId]);

  const request = getQueryData(query);
  const expiresAt = request?.expiresAt ?? route.params.expiresAt;

  if (request?.selfie) {
    return <SentStep delivery={request.status === 'done' ? 'received' : 'late'} />;
  }
  if (queueItem && queueItem.status !== 'rejected') {
    return <SentStep delivery={queueItem.status} />;
  }
  if (!expiresAt || isRefusal(query.error)) {
    return <QueryFallbackScreen title={t('selfies.take.title')} query={query} />;
  }

  return (
    <SelfieSteps
      // A tap on a newer notification changes the parameters of this screen.
      key={selfieRequestId}
      selfieRequestId={selfieRequestId}
      staffId={request?.staffId ?? membership.staffId}
      requestedByName={request?.requestedByName}
      expiresAt={expiresAt}
      clockOffsetMs={request?.clockOffsetMs ?? 0}
      rejectionReason={queueItem?.reason ?? null}
    />
  );
}
