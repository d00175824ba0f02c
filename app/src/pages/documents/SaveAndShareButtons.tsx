import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../components';
import type { LocalFile } from '../../device/files/LocalFile';
import { useFileActions } from '../../hooks/useFileActions';

interface SaveAndShareButtonsProps {
  getFile: () => Promise<LocalFile>;
}

export function SaveAndShareButtons({ getFile }: SaveAndShareButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { saveFile, shareFile } = useFileActions(getFile);

  return (
    <Columns>
      <Button
        isCompact
        variant="dark"
        icon="download"
        label={t('common.save')}
        onPress={saveFile}
      />
      <Button isCompact icon="share" label={t('common.share')} onPress={shareFile} />
    </Columns>
  );
}
