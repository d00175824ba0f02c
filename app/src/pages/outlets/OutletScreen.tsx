import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, GroupedList, Row } from '../../components';
import { QueryScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { formatDistance } from '../../i18n';
import type { AppScreenProps } from '../../navigation';
import { DeleteOutletRow } from './DeleteOutletRow';
import { MissingRecordScreen } from './MissingRecordScreen';
import { NextScheduleList } from './NextScheduleList';
import { ScheduleList } from './ScheduleList';

export function OutletScreen({ navigation, route }: AppScreenProps<'Outlet'>): ReactElement {
  const { outletId } = route.params;
  const { t } = useTranslation();
  const { role } = useMembership();
  const { outlets, selectOutlet, query } = useSelectedOutlet();
  const outlet = outlets.find(({ id }) => id === outletId);

  function openCheckpoints(): void {
    selectOutlet(outletId);
    navigation.navigate('Checkpoints');
  }

  if (!outlet) {
    return <MissingRecordScreen title={t('outlets.outlet')} query={query} />;
  }

  return (
    <QueryScreen
      title={outlet.name}
      subtitle={outlet.address}
      query={query}
      footer={
        <Button
          label={t('outlets.edit')}
          icon="edit"
          onPress={() => navigation.navigate('OutletForm', { outlet })}
        />
      }
    >
      {() => (
        <>
          <GroupedList>
            <Row
              icon="qrCode"
              title={t('checkpoints.title')}
              detail={t('outlets.checkpointCount', { count: outlet.checkpointCount })}
              onPress={openCheckpoints}
            />
            <Row
              icon="location"
              title={t('outlets.radius')}
              value={formatDistance(t, outlet.radiusM)}
            />
          </GroupedList>
          <ScheduleList schedule={outlet} />
          {outlet.nextSchedule && <NextScheduleList outletId={outletId} {...outlet.nextSchedule} />}
          <GroupedList>{role === 'owner' && <DeleteOutletRow outlet={outlet} />}</GroupedList>
        </>
      )}
    </QueryScreen>
  );
}
