import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { useSignInRequests } from '../../hooks/useSignInRequests';
import { useAppNavigation } from '../../navigation';

/** What waits for the owner or manager. Renders nothing when nothing waits. */
export function DecisionList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signInRequests = useSignInRequests();

  return (
    <GroupedList title={t('today.decisions')}>
      {signInRequests.length > 0 && (
        <Row
          icon="key"
          title={t('staff.signIn.requestCount', { count: signInRequests.length })}
          detail={signInRequests
            .slice(0, 3)
            .map(({ staffName }) => staffName)
            .join(', ')}
          onPress={() => navigation.navigate('SignInRequests')}
        />
      )}
    </GroupedList>
  );
}
