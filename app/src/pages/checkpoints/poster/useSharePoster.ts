import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useDevice } from '../../../device/DeviceProvider';
import { buildPosterHtml, type Poster } from './buildPosterHtml';

export function useSharePoster(): (poster: Poster) => Promise<void> {
  const { t } = useTranslation();
  const { files, pdf } = useDevice();

  return async (poster) => {
    try {
      const html = await buildPosterHtml([poster]);
      await files.share(await pdf.createFromHtml(html, `QR ${poster.checkpoint.name}.pdf`));
    } catch {
      showToast(t('checkpoints.posterFailed'), 'error');
    }
  };
}
