import type { CheckpointList } from '@dinbahi/domain/outlets';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components';
import { getQueryData, QueryScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import type { AppScreenProps } from '../../navigation';
import {
  useListCheckpointsQuery,
  useRenameCheckpointMutation,
} from '../../services/checkpointsApi';
import { MissingRecordScreen } from '../outlets/MissingRecordScreen';
import { CheckpointActions } from './CheckpointActions';
import { CheckpointCodeCard } from './CheckpointCodeCard';
import { CheckpointNameSheet } from './CheckpointNameSheet';
import { usePrintPosters } from './poster/usePrintPosters';

export function CheckpointScreen({ route }: AppScreenProps<'Checkpoint'>): ReactElement {
  const { checkpointId, outletId, outletName } = route.params;
  const { t } = useTranslation();
  const { businessName } = useMembership();
  const query = useListCheckpointsQuery(outletId);
  const printPosters = usePrintPosters();
  const [renameCheckpoint] = useRenameCheckpointMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  const checkpoint = getQueryData<CheckpointList>(query)?.checkpoints.find(
    ({ id }) => id === checkpointId,
  );
  if (!checkpoint) {
    return <MissingRecordScreen title={t('checkpoints.title')} query={query} />;
  }

  const poster = { businessName, outletName, checkpoint };

  return (
    <>
      <QueryScreen
        title={checkpoint.name}
        subtitle={outletName}
        query={query}
        trailing={
          <IconButton
            icon="edit"
            label={t('checkpoints.rename')}
            onPress={() => setIsRenaming(true)}
          />
        }
        footer={
          <Button
            label={t('checkpoints.print')}
            icon="print"
            onPress={() => printPosters([poster])}
          />
        }
      >
        {() => (
          <>
            <CheckpointCodeCard checkpoint={checkpoint} />
            <CheckpointActions poster={poster} />
          </>
        )}
      </QueryScreen>
      {isRenaming && (
        <CheckpointNameSheet
          title={t('checkpoints.rename')}
          submitLabel={t('common.save')}
          initialName={checkpoint.name}
          onSubmit={(name) => renameCheckpoint({ checkpointId, name }).unwrap()}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
