import { formatPhone } from '@dinbahi/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Row } from '../../../components';
import { QueryListScreen } from '../../../components/query';
import { useMembership } from '../../../hooks/useMembership';
import { useNow } from '../../../hooks/useNow';
import { formatAge } from '../../../i18n';
import { useListSignInRequestsQuery } from '../../../services/signInCodesApi';
import { useSendSignInCode } from './useSendSignInCode';

export function SignInRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const query = useListSignInRequestsQuery(useMembership().businessId);
  const sendSignInCode = useSendSignInCode();

  return (
    <QueryListScreen
      title={t('staff.signIn.title')}
      subtitle={t('staff.signIn.subtitle')}
      query={query}
      getItems={({ signInRequests }) => signInRequests}
      getKey={({ staffId }) => staffId}
      renderItem={({ staffId, staffName, phone, requestedAt }) => (
        <Row
          title={staffName}
          detail={`${formatPhone(phone)}\n${formatAge(t, requestedAt, nowMs)}`}
          trailing={
            <Button
              label={t('staff.signIn.send')}
              accessibilityLabel={t('staff.signIn.sendTo', { name: staffName })}
              variant="tonal"
              isCompact
              onPress={() => sendSignInCode(staffId)}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="key"
          title={t('staff.signIn.emptyTitle')}
          message={t('staff.signIn.emptyMessage')}
        />
      }
    />
  );
}
