import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import { useAppDispatch } from '../redux/hooks';
import type { CoreThunk } from '../redux/store';

function openPrivacyPage(): CoreThunk<Promise<boolean>> {
  return (_dispatch, _getState, { apiUrl, device, i18n }) =>
    device.linking.openWebPage(`${apiUrl}/privacy?lang=${i18n.language}`);
}

/** Returns a function that opens the privacy policy in the browser. A failure shows a toast. */
export function useOpenPrivacyPolicy(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return async () => {
    if (!(await dispatch(openPrivacyPage()))) {
      showToast(t('account.noBrowser'), 'error');
    }
  };
}
