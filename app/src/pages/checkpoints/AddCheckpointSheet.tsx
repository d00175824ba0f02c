import type { Checkpoint } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewId } from '../../hooks/useNewId';
import { useCreateCheckpointMutation } from '../../services/checkpointsApi';
import { CheckpointNameSheet } from './CheckpointNameSheet';

interface AddCheckpointSheetProps {
  outletId: string;
  onAdded: (checkpoint: Checkpoint) => void;
  onClose: () => void;
}

export function AddCheckpointSheet({
  outletId,
  onAdded,
  onClose,
}: AddCheckpointSheetProps): ReactElement {
  const { t } = useTranslation();
  const id = useNewId();
  const [createCheckpoint] = useCreateCheckpointMutation();

  return (
    <CheckpointNameSheet
      title={t('checkpoints.add')}
      submitLabel={t('checkpoints.create')}
      initialName=""
      onSubmit={async (name) => onAdded(await createCheckpoint({ id, outletId, name }).unwrap())}
      onClose={onClose}
    />
  );
}
