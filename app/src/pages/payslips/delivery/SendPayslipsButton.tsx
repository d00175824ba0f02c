import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useApiAction } from '../../../hooks/useApiAction';
import { useSendPayslipsMutation } from '../../../services/payslipsApi';
import type { RunProps } from '../RunProps';

/** After the first send, it offers the e-mails that failed or had no address. */
export function SendPayslipsButton({ runKey, progress }: RunProps): ReactElement | null {
  const { t } = useTranslation();
  const runAction = useApiAction();
  const [sendPayslips] = useSendPayslipsMutation();

  if (progress.unsentCount > 0) {
    return (
      <Button
        label={t('payslips.send.action')}
        icon="send"
        onPress={() => runAction(() => sendPayslips(runKey).unwrap(), t('payslips.send.done'))}
      />
    );
  }

  return progress.sendableEmailCount > 0 ? (
    <Button
      label={t('payslips.send.remainingEmails', { count: progress.sendableEmailCount })}
      icon="refresh"
      onPress={() => runAction(() => sendPayslips(runKey).unwrap())}
    />
  ) : null;
}
