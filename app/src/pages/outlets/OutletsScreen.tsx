import type { Outlet } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components';
import { QueryListScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { joinParts } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { formatShift } from './formatShift';
import { NoOutletState } from './NoOutletState';

export function OutletsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { businessName, role } = useMembership();
  const { outlets, query } = useSelectedOutlet();
  const hasAddButton = role === 'owner' && outlets.length > 0;

  return (
    <QueryListScreen
      title={t('outlets.title')}
      subtitle={businessName}
      query={query}
      getItems={(data) => data.outlets}
      getKey={(outlet) => outlet.id}
      renderItem={(outlet) => <OutletRow outlet={outlet} />}
      emptyState={<NoOutletState />}
      footer={
        hasAddButton && (
          <Button
            label={t('outlets.add')}
            icon="add"
            onPress={() => navigation.navigate('OutletForm')}
          />
        )
      }
    />
  );
}

function OutletRow({ outlet }: { outlet: Outlet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCheckpoint = outlet.checkpointCount > 0;

  return (
    <Row
      icon="outlet"
      title={outlet.name}
      detail={joinParts([formatShift(outlet), outlet.address])}
      maxLines={2}
      chip={hasCheckpoint ? undefined : { label: t('outlets.noCheckpoint'), tone: 'warning' }}
      onPress={() => navigation.navigate('Outlet', { outletId: outlet.id })}
    />
  );
}
