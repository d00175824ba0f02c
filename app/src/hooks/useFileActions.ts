import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import { useDevice } from '../device/DeviceProvider';
import type { LocalFile } from '../device/files/LocalFile';
import { useApiAction } from './useApiAction';

interface FileActions {
  shareFile: () => Promise<unknown>;
  saveFile: () => Promise<unknown>;
  /** For a PDF only. */
  printFile: () => Promise<unknown>;
}

/** Returns button handlers for the file that `getFile` provides. A failure is shown in a toast. */
export function useFileActions(getFile: () => Promise<LocalFile>): FileActions {
  const { t } = useTranslation();
  const { files, pdf } = useDevice();
  const runAction = useApiAction();

  async function saveAndConfirm(): Promise<void> {
    if (await files.save(await getFile())) {
      showToast(t('common.saved'));
    }
  }

  return {
    shareFile: () => runAction(async () => files.share(await getFile())),
    saveFile: () => runAction(saveAndConfirm),
    printFile: () => runAction(async () => pdf.printFile(await getFile())),
  };
}
