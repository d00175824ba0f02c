import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation';
import { JoinByQrRow } from '../invites/JoinByQrRow';
import { useSendSignInCode } from '../invites/useSendSignInCode';
import { ManagerSwitch } from './ManagerSwitch';
import { ResetAccessRow } from './ResetAccessRow';

export function AccessMenu({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useMembership();
  const sendSignInCode = useSendSignInCode();
  const canGrantAccess = role === 'owner' && staff.status === 'active';
  const canShareCode = canGrantAccess && staff.phone !== null;

  return (
    <GroupedList title={t('staff.detail.access')}>
      {staff.status === 'invited' && (
        <Row
          icon="userAdd"
          title={t('staff.invite.title')}
          detail={t('staff.detail.notJoined')}
          onPress={() => navigation.navigate('StaffInvite', { staffId: staff.id })}
        />
      )}
      {canShareCode && (
        <Row
          icon="key"
          title={t('staff.signIn.sendNew')}
          detail={t('staff.signIn.sendNewDetail')}
          onPress={() => sendSignInCode(staff.id)}
        />
      )}
      {canShareCode && <JoinByQrRow staffId={staff.id} />}
      {canGrantAccess && <ResetAccessRow staff={staff} />}
      {canGrantAccess && <ManagerSwitch staff={staff} />}
    </GroupedList>
  );
}
