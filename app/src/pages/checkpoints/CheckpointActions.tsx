import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import type { Poster } from './poster/buildPosterHtml';
import { useSharePoster } from './poster/useSharePoster';
import { useCheckpointActions } from './useCheckpointActions';

export function CheckpointActions({ poster }: { poster: Poster }): ReactElement {
  const { t } = useTranslation();
  const sharePoster = useSharePoster();
  const actions = useCheckpointActions(poster.checkpoint);

  return (
    <GroupedList>
      <Row
        icon="share"
        title={t('checkpoints.share')}
        detail={t('checkpoints.shareDetail')}
        onPress={() => sharePoster(poster)}
      />
      <Row
        icon="unlock"
        title={t('checkpoints.relocation.action')}
        detail={t('checkpoints.relocation.detail')}
        onPress={actions.requestRelocation}
      />
      <Row
        icon="refresh"
        title={t('checkpoints.revocation.action')}
        detail={t('checkpoints.revocation.detail')}
        onPress={actions.requestRevocation}
      />
      <Row
        icon="delete"
        title={t('checkpoints.removal.action')}
        isDestructive
        onPress={actions.requestRemoval}
      />
    </GroupedList>
  );
}
