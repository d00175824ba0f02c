import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, useConfirm } from '../../../components';
import { useApiAction } from '../../../hooks/useApiAction';
import { useAppNavigation } from '../../../navigation';
import { useResetAccessMutation } from '../../../services/staffApi';

export function ResetAccessRow({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runAction = useApiAction();
  const [resetAccess] = useResetAccessMutation();

  async function confirmAndResetAccess(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'lock',
      title: t('staff.reset.confirmTitle', { name: staff.name }),
      message: t('staff.reset.confirmMessage'),
      confirmLabel: t('staff.reset.confirm'),
      isDestructive: true,
    });

    if (isConfirmed && (await runAction(() => resetAccess(staff.id).unwrap()))) {
      navigation.navigate('StaffInvite', { staffId: staff.id });
    }
  }

  return (
    <Row
      icon="lock"
      title={t('staff.reset.title')}
      detail={t('staff.reset.detail')}
      onPress={confirmAndResetAccess}
    />
  );
}
