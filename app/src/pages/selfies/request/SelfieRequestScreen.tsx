import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueryData, QueryScreen } from '../../../components/query';
import { useMembership } from '../../../hooks/useMembership';
import { formatDateTime } from '../../../i18n';
import type { AppScreenProps } from '../../../navigation';
import { useGetSelfieRequestQuery } from '../../../services/selfiesApi';
import { ReceivedSelfie } from './ReceivedSelfie';
import { UnansweredRequest } from './UnansweredRequest';

export function SelfieRequestScreen({ route }: AppScreenProps<'SelfieRequest'>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const query = useGetSelfieRequestQuery(route.params.selfieRequestId);
  const loadedRequest = getQueryData(query);

  const subtitle =
    loadedRequest &&
    t('selfies.askedByAt', {
      name: loadedRequest.requestedByName,
      dateTime: formatDateTime(t, loadedRequest.requestedAt, timeZone),
    });

  return (
    <QueryScreen
      title={loadedRequest?.staffName ?? t('selfies.requestTitle')}
      subtitle={subtitle}
      query={query}
    >
      {(request) =>
        request.selfie ? (
          <ReceivedSelfie request={request} selfie={request.selfie} />
        ) : (
          <UnansweredRequest request={request} />
        )
      }
    </QueryScreen>
  );
}
