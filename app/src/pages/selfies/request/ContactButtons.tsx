import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Columns } from '../../../components';
import { useContactLinks } from '../../../hooks/useContactLinks';

interface ContactButtonsProps {
  phone: string;
  smsBody: string;
}

export function ContactButtons({ phone, smsBody }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { openDialer, openSms } = useContactLinks();

  return (
    <Card>
      <Columns>
        <Button
          variant="tonal"
          isCompact
          icon="call"
          label={t('selfies.unanswered.call')}
          onPress={() => openDialer(phone)}
        />
        <Button
          variant="tonal"
          isCompact
          icon="sms"
          label={t('selfies.unanswered.sms')}
          onPress={() => openSms({ phone, body: smsBody })}
        />
      </Columns>
    </Card>
  );
}
