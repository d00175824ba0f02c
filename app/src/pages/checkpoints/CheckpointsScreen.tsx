import type { Checkpoint, CheckpointList, Outlet } from '@dinbahi/domain/outlets';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Row } from '../../components';
import { QueryListScreen } from '../../components/query';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { useAppNavigation } from '../../navigation';
import { useListCheckpointsQuery } from '../../services/checkpointsApi';
import { NoOutletScreen } from '../outlets/NoOutletScreen';
import { OutletPicker } from '../outlets/OutletPicker';
import { AddCheckpointSheet } from './AddCheckpointSheet';
import { useRelocationStatus } from './useRelocationStatus';

export function CheckpointsScreen(): ReactElement {
  const { t } = useTranslation();
  const { outlet, query } = useSelectedOutlet();

  return outlet ? (
    <OutletCheckpoints outlet={outlet} />
  ) : (
    <NoOutletScreen title={t('checkpoints.title')} query={query} />
  );
}

function OutletCheckpoints({ outlet }: { outlet: Outlet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListCheckpointsQuery(outlet.id);
  const [isAdding, setIsAdding] = useState(false);

  function openCheckpoint({ id }: Checkpoint): void {
    navigation.navigate('Checkpoint', {
      checkpointId: id,
      outletId: outlet.id,
      outletName: outlet.name,
    });
  }

  return (
    <>
      <QueryListScreen
        title={t('checkpoints.title')}
        subtitle={t('checkpoints.subtitle')}
        query={query}
        listHeader={<OutletPicker />}
        getItems={(data: CheckpointList) => data.checkpoints}
        getKey={(checkpoint) => checkpoint.id}
        renderItem={(checkpoint) => (
          <CheckpointRow checkpoint={checkpoint} onPress={() => openCheckpoint(checkpoint)} />
        )}
        emptyState={
          <EmptyState
            icon="qrCode"
            title={t('checkpoints.empty.title')}
            message={t('checkpoints.empty.message')}
          />
        }
        footer={
          <Button label={t('checkpoints.add')} icon="add" onPress={() => setIsAdding(true)} />
        }
      />
      {isAdding && (
        <AddCheckpointSheet
          outletId={outlet.id}
          onAdded={openCheckpoint}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

interface CheckpointRowProps {
  checkpoint: Checkpoint;
  onPress: () => void;
}

function CheckpointRow({ checkpoint, onPress }: CheckpointRowProps): ReactElement {
  const { isUnlocked, description } = useRelocationStatus(checkpoint);

  return (
    <Row
      icon={isUnlocked ? 'unlock' : 'qrCode'}
      tone={isUnlocked ? 'warning' : 'primary'}
      title={checkpoint.name}
      detail={description}
      onPress={onPress}
    />
  );
}
