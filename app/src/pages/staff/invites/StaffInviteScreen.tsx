import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { QueryScreen } from '../../../components/query';
import type { AppScreenProps } from '../../../navigation';
import { useGetStaffQuery } from '../../../services/staffApi';
import { OpenInvite } from './OpenInvite';

export function StaffInviteScreen({
  navigation,
  route,
}: AppScreenProps<'StaffInvite'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetStaffQuery(route.params.staffId);

  return (
    <QueryScreen
      title={t('staff.invite.title')}
      subtitle={query.currentData?.name}
      query={query}
      footer={
        <Button
          label={t('common.done')}
          icon="check"
          variant="dark"
          onPress={() => navigation.goBack()}
        />
      }
    >
      {(staff) =>
        staff.status === 'active' ? (
          <EmptyState
            icon="userCheck"
            tone="success"
            title={t('staff.invite.joinedTitle', { name: staff.name })}
            message={t('staff.invite.joinedMessage', { outlet: staff.outletName })}
          />
        ) : (
          <OpenInvite staff={staff} />
        )
      }
    </QueryScreen>
  );
}
