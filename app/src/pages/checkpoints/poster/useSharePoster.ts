import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useDevice } from '../../../device/DeviceProvider';
import { buildPosterHtml, type Poster } from './buildPosterHtml';

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_CHARACTERS = 60;

export function useSharePoster(): (poster: Poster) => Promise<void> {
  const { t } = useTranslation();
  const { files, pdf } = useDevice();

  return async (poster) => {
    try {
      const html = await buildPosterHtml([poster]);
      const name = [...poster.checkpoint.name].slice(0, MAX_FILE_NAME_CHARACTERS).join('');
      await files.share(await pdf.createFromHtml(html, `QR ${name}.pdf`));
    } catch {
      showToast(t('checkpoints.posterFailed'), 'error');
    }
  };
}
