import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useAppNavigation } from '../../navigation';

export function NoOutletState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="outlet"
      title={t('outlets.empty.title')}
      message={t('outlets.empty.message')}
      action={{
        label: t('outlets.add'),
        icon: 'add',
        onPress: () => navigation.navigate('OutletForm'),
      }}
    />
  );
}
