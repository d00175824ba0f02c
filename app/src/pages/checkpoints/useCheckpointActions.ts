import type { Checkpoint } from '@dinbahi/domain/outlets';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useAppNavigation } from '../../navigation';
import {
  useAllowRelocationMutation,
  useRemoveCheckpointMutation,
  useRevokeCheckpointMutation,
} from '../../services/checkpointsApi';

/** Each handler asks for confirmation before it calls the server. */
interface CheckpointHandlers {
  requestRelocation: () => Promise<void>;
  requestRevocation: () => Promise<void>;
  requestRemoval: () => Promise<void>;
}

export function useCheckpointActions({ id, name }: Checkpoint): CheckpointHandlers {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runAction = useApiAction();
  const [allowRelocation] = useAllowRelocationMutation();
  const [revokeCheckpoint] = useRevokeCheckpointMutation();
  const [removeCheckpoint] = useRemoveCheckpointMutation();

  function confirmAction(action: 'relocation' | 'revocation' | 'removal'): Promise<boolean> {
    return confirm({
      title: t(`checkpoints.${action}.title`, { name }),
      message: t(`checkpoints.${action}.message`),
      confirmLabel: t(`checkpoints.${action}.confirm`),
      isDestructive: action !== 'relocation',
    });
  }

  return {
    async requestRelocation() {
      if (await confirmAction('relocation')) {
        await runAction(() => allowRelocation(id).unwrap());
      }
    },
    async requestRevocation() {
      if (await confirmAction('revocation')) {
        await runAction(() => revokeCheckpoint(id).unwrap(), t('checkpoints.revocation.done'));
      }
    },
    async requestRemoval() {
      if (await confirmAction('removal')) {
        await runAction(async () => {
          await removeCheckpoint(id).unwrap();
          navigation.goBack();
        }, t('checkpoints.removal.done'));
      }
    },
  };
}
