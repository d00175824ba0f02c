import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useSetRoleMutation } from '../../../services/staffApi';

export function ManagerSwitch({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const runIfConfirmed = useConfirmedAction();
  const [setRole, { isLoading }] = useSetRoleMutation();

  async function changeRole(isManager: boolean): Promise<void> {
    const role = isManager ? 'manager' : 'staff';
    const action = isManager ? 'grant' : 'revoke';
    await runIfConfirmed({
      icon: 'shield',
      title: t(`staff.role.${action}Title`, { name: staff.name }),
      message: t(`staff.role.${action}Message`, { outlet: staff.outletName }),
      confirmLabel: t(`staff.role.${action}`),
      action: () => setRole({ staffId: staff.id, role }).unwrap(),
      successMessage: t('common.saved'),
    });
  }

  return (
    <SwitchRow
      icon="shield"
      label={t('staff.roles.manager')}
      hint={t('staff.role.hint', { outlet: staff.outletName })}
      value={staff.role === 'manager'}
      onChange={changeRole}
      isDisabled={isLoading}
    />
  );
}
