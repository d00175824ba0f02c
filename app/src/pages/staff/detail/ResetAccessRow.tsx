import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useAppNavigation } from '../../../navigation';
import { useResetAccessMutation } from '../../../services/staffApi';

export function ResetAccessRow({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runIfConfirmed = useConfirmedAction();
  const [resetAccess] = useResetAccessMutation();

  async function resetIfConfirmed(): Promise<void> {
    const isReset = await runIfConfirmed({
      icon: 'lock',
      title: t('staff.reset.confirmTitle', { name: staff.name }),
      message: t('staff.reset.confirmMessage'),
      confirmLabel: t('staff.reset.confirm'),
      isDestructive: true,
      action: () => resetAccess(staff.id).unwrap(),
    });

    if (isReset) {
      navigation.navigate('StaffInvite', { staffId: staff.id });
    }
  }

  return (
    <Row
      icon="lock"
      title={t('staff.reset.title')}
      detail={t('staff.reset.detail')}
      onPress={resetIfConfirmed}
    />
  );
}
