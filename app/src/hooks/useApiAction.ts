import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import { describeActionError } from '../services/describeError';

/** Resolves to whether `action` succeeded. `action` must reject on failure. */
type RunAction = (action: () => Promise<unknown>, successMessage?: string) => Promise<boolean>;

/** Returns a function that runs a one-tap action and shows its outcome in a toast. */
export function useApiAction(): RunAction {
  const { t } = useTranslation();

  return useCallback(
    async (action, successMessage) => {
      try {
        await action();
      } catch (error) {
        showToast(describeActionError(t, error), 'error');
        return false;
      }

      if (successMessage) {
        showToast(successMessage);
      }
      return true;
    },
    [t],
  );
}
