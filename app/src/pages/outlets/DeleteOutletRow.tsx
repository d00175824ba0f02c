import type { Outlet } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppNavigation } from '../../navigation';
import { useDeleteOutletMutation } from '../../services/outletsApi';

export function DeleteOutletRow({ outlet }: { outlet: Outlet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runIfConfirmed = useConfirmedAction();
  const [deleteOutlet] = useDeleteOutletMutation();

  async function deleteIfConfirmed(): Promise<void> {
    await runIfConfirmed({
      icon: 'delete',
      title: t('outlets.deletion.title', { name: outlet.name }),
      message: t('outlets.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      action: async () => {
        await deleteOutlet(outlet.id).unwrap();
        navigation.goBack();
      },
      successMessage: t('outlets.deletion.done'),
    });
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
