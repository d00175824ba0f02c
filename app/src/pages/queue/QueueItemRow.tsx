import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatDateTime, translateErrorCode } from '../../i18n';
import type { QueueItem } from '../../redux/queue/queueItem';
import { UnsentPingsRow } from './UnsentPingsRow';
import { useQueueActions } from './useQueueActions';

export const QueueItemRow = memo(function QueueItemRow({
  item,
}: {
  item: QueueItem;
}): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const { dismissItems } = useQueueActions();

  if (item.kind === 'ping') {
    return <UnsentPingsRow firstAtMs={item.atMs} />;
  }

  const kind = t(`queue.kinds.${item.kind}`);
  const dateTime = formatDateTime(t, item.atMs, timeZone);

  if (item.reason === null) {
    return <Row icon="offline" tone="warning" title={kind} detail={dateTime} />;
  }

  const title = `${kind} · ${dateTime}`;

  return (
    <Row
      icon="danger"
      tone="error"
      title={title}
      detail={translateErrorCode(t, item.reason)}
      trailing={
        <IconButton
          icon="close"
          variant="plain"
          tone="neutral"
          label={t('queue.dismiss', { title })}
          onPress={() => dismissItems([item])}
        />
      }
    />
  );
});
