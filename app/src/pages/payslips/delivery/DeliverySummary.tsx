import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, ProgressLine } from '../../../components';
import type { RunProps } from '../RunProps';
import { SendPayslipsButton } from './SendPayslipsButton';

export function DeliverySummary({ runKey, progress }: RunProps): ReactElement {
  const { t } = useTranslation();
  const { sentEmailCount, queuedEmailCount, failedEmailCount, unreachableCount } = progress;

  const channels = [
    {
      label: t('payslips.delivery.readProgress'),
      completed: progress.readCount,
      total: progress.inboxCount,
    },
    {
      label: t('payslips.delivery.emailProgress'),
      completed: sentEmailCount,
      total: sentEmailCount + queuedEmailCount + failedEmailCount,
    },
  ].filter(({ total }) => total > 0);

  return (
    <>
      {channels.length > 0 && (
        <Card variant="status">
          {channels.map((channel) => (
            <ProgressLine
              key={channel.label}
              {...channel}
              value={t('payslips.fraction', channel)}
            />
          ))}
        </Card>
      )}
      <SendPayslipsButton runKey={runKey} progress={progress} />
      {unreachableCount > 0 && (
        <Banner
          tone="warning"
          message={t('payslips.delivery.unreachable', { count: unreachableCount })}
          detail={t('payslips.delivery.unreachableHint')}
        />
      )}
    </>
  );
}
