import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useCoreDevice } from '../../../device/CoreDeviceProvider';
import { buildPosterHtml, type Poster } from './buildPosterHtml';

export function usePrintPosters(): (posters: readonly Poster[]) => Promise<void> {
  const { t } = useTranslation();
  const { printer } = useCoreDevice();

  return async (posters) => {
    try {
      await printer.printHtml(await buildPosterHtml(posters));
    } catch {
      showToast(t('checkpoints.posterFailed'), 'error');
    }
  };
}
