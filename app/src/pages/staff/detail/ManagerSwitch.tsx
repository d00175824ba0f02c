import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow, useConfirm } from '../../../components';
import { useApiAction } from '../../../hooks/useApiAction';
import { useSetRoleMutation } from '../../../services/staffApi';

export function ManagerSwitch({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useApiAction();
  const [setRole, { isLoading }] = useSetRoleMutation();

  async function changeRole(isManager: boolean): Promise<void> {
    const role = isManager ? 'manager' : 'staff';
    const action = isManager ? 'grant' : 'revoke';
    const isConfirmed = await confirm({
      icon: 'shield',
      title: t(`staff.role.${action}Title`, { name: staff.name }),
      message: t(`staff.role.${action}Message`, { outlet: staff.outletName }),
      confirmLabel: t(`staff.role.${action}`),
    });

    if (isConfirmed) {
      await runAction(() => setRole({ staffId: staff.id, role }).unwrap(), t('common.saved'));
    }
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
