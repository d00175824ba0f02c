import { SIGN_IN_CODE_LIFETIME_MIN } from '@dinbahi/domain/auth';
import { useTranslation } from 'react-i18next';

import { useApiAction } from '../../../hooks/useApiAction';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useShareSignInCodeMutation } from '../../../services/signInCodesApi';

/** Issues a code and opens an SMS to the number on the record, with `extraText` after the code. */
type SendSignInCode = (staffId: string, extraText?: string) => Promise<unknown>;

export function useSendSignInCode(): SendSignInCode {
  const { t } = useTranslation();
  const { openSms } = useContactLinks();
  const runAction = useApiAction();
  const [shareSignInCode] = useShareSignInCodeMutation();

  return (staffId, extraText) =>
    runAction(async () => {
      const { code, phone } = await shareSignInCode(staffId).unwrap();
      const codeText = t('staff.signIn.message', { code, minutes: SIGN_IN_CODE_LIFETIME_MIN });

      await openSms({ phone, body: extraText ? `${codeText}\n\n${extraText}` : codeText });
    });
}
