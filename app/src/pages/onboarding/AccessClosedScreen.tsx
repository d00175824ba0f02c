import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import { SignOutMenu } from '../account/SignOutMenu';

/** For a shared-code session whose staff record is deactivated. It can open no other business. */
export function AccessClosedScreen({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen isCentered footer={<SignOutMenu />}>
      <EmptyState
        icon="lock"
        title={t('onboarding.accessClosed')}
        message={t('auth.errors.staff_deactivated')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
