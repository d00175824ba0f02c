import type { BroadcastRecipient } from '@dinbahi/domain/broadcasts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '../../components';
import { useContactLinks } from '../../hooks/useContactLinks';
import { useMembership } from '../../hooks/useMembership';
import { formatDateTime } from '../../i18n';

interface RecipientRowProps {
  recipient: BroadcastRecipient;
  /** The broadcast's text, which can be forwarded by SMS to someone who has not read it. */
  body: string;
}

export function RecipientRow({ recipient, body }: RecipientRowProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const { openSms } = useContactLinks();
  const { name, phone, readAt, status } = recipient;

  if (readAt !== null) {
    return <Row avatarName={name} title={name} detail={formatDateTime(t, readAt, timeZone)} />;
  }

  return (
    <Row
      avatarName={name}
      title={name}
      detail={t(`messages.recipients.statuses.${status}`)}
      trailing={
        phone !== null &&
        status !== 'inactive' && (
          <IconButton
            icon="sms"
            variant="plain"
            tone="primary"
            label={t('messages.recipients.sendSms', { name })}
            onPress={() => openSms({ phone, body })}
          />
        )
      }
    />
  );
}
