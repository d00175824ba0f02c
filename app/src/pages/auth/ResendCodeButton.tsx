import type { RequestCodeInput } from '@dinbahi/domain/auth';
import { SECOND_MS } from '@dinbahi/domain/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useNow } from '../../hooks/useNow';
import { useRequestSignInCodeMutation } from '../../services/accountApi';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface ResendCodeButtonProps {
  recipient: RequestCodeInput;
  channel: 'email' | 'sms';
}

export function ResendCodeButton({ recipient, channel }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useApiAction();
  const [requestCode] = useRequestSignInCodeMutation();
  const nowMs = useNow(SECOND_MS);
  const [requestedAtMs, setRequestedAtMs] = useState(nowMs);

  const remainingSeconds = (requestedAtMs + RESEND_DELAY_MS - nowMs) / SECOND_MS;
  const isWaiting = remainingSeconds > 0;
  const label = t(`auth.${channel}.resend`);

  async function resendCode(): Promise<void> {
    if (await runAction(() => requestCode(recipient).unwrap(), t(`auth.${channel}.resent`))) {
      setRequestedAtMs(nowMs);
    }
  }

  return (
    <Button
      label={isWaiting ? t('auth.resendCountdown', { label, seconds: remainingSeconds }) : label}
      variant="text"
      isCompact
      isDisabled={isWaiting}
      onPress={resendCode}
    />
  );
}
