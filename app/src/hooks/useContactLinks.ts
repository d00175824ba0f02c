import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import { useDevice } from '../device/DeviceProvider';
import type { EmailDraft, SmsDraft } from '../device/linking/Linking';

interface ContactLinks {
  openDialer: (phone: string) => Promise<void>;
  openSms: (draft: SmsDraft) => Promise<void>;
  openEmail: (draft: EmailDraft) => Promise<void>;
}

/** Returns functions that open the phone's dialer, SMS or e-mail app. A failure shows a toast. */
export function useContactLinks(): ContactLinks {
  const { t } = useTranslation();
  const { linking } = useDevice();

  return {
    async openDialer(phone) {
      if (!(await linking.openDialer(phone))) {
        showToast(t('staff.detail.noDialer'), 'error');
      }
    },
    async openSms(draft) {
      if (!(await linking.openSms(draft))) {
        showToast(t('staff.invite.noSmsApp'), 'error');
      }
    },
    async openEmail(draft) {
      if (!(await linking.openEmail(draft))) {
        showToast(t('staff.invite.noEmailApp'), 'error');
      }
    },
  };
}
