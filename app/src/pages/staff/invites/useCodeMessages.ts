import { SIGN_IN_CODE_LIFETIME_MIN } from '@dinbahi/domain/auth';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useDevice } from '../../../device/DeviceProvider';
import type { EmailDraft, SmsDraft } from '../../../device/linking/Linking';
import { useApiAction } from '../../../hooks/useApiAction';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useShareSignInCodeMutation } from '../../../services/signInCodesApi';

interface CodeMessages {
  openSms: (draft: SmsDraft) => Promise<void>;
  openEmail: (draft: EmailDraft) => Promise<void>;
  /** Issues a code and opens an SMS to the number on the record, with `extraText` after the code. */
  sendSignInCode: (staffId: string, extraText?: string) => Promise<unknown>;
}

/** Returns functions that open a draft in the phone's own apps, and show a toast if that fails. */
export function useCodeMessages(): CodeMessages {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const { openSms } = useContactLinks();
  const runAction = useApiAction();
  const [shareSignInCode] = useShareSignInCodeMutation();

  async function openEmail(draft: EmailDraft): Promise<void> {
    if (!(await linking.openEmail(draft))) {
      showToast(t('staff.invite.noEmailApp'), 'error');
    }
  }

  function sendSignInCode(staffId: string, extraText?: string): Promise<unknown> {
    return runAction(async () => {
      const { code, phone } = await shareSignInCode(staffId).unwrap();
      const codeText = t('staff.signIn.message', { code, minutes: SIGN_IN_CODE_LIFETIME_MIN });

      await openSms({ phone, body: extraText ? `${codeText}\n\n${extraText}` : codeText });
    });
  }

  return { openSms, openEmail, sendSignInCode };
}
