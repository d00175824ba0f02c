import type { Outlet } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, useConfirm } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useAppNavigation } from '../../navigation';
import { useDeleteOutletMutation } from '../../services/outletsApi';

export function DeleteOutletRow({ outlet }: { outlet: Outlet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runAction = useApiAction();
  const [deleteOutlet] = useDeleteOutletMutation();

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'delete',
      title: t('outlets.deletion.title', { name: outlet.name }),
      message: t('outlets.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await runAction(async () => {
        await deleteOutlet(outlet.id).unwrap();
        navigation.goBack();
      }, t('outlets.deletion.done'));
    }
  }

  return (
    <Row
      icon="delete"
      title={t('outlets.deletion.action')}
      isDestructive
      onPress={deleteIfConfirmed}
    />
  );
}
