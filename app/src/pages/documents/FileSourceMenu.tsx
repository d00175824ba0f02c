import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_SIDE_PX } from '@dinbahi/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row, showToast, useConfirm } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import type { LocalFile } from '../../device/files/LocalFile';
import { useApiAction } from '../../hooks/useApiAction';
import { formatFileSize } from '../../i18n';

export function FileSourceMenu({ onPick }: { onPick: (file: LocalFile) => void }): ReactElement {
  const { t } = useTranslation();
  const { camera, filePicker, images, linking } = useDevice();
  const confirm = useConfirm();
  const runAction = useApiAction();
  const maxSize = formatFileSize(MAX_DOCUMENT_BYTES);

  async function acceptPhoto(photo: LocalFile | null): Promise<void> {
    if (photo) {
      onPick(await images.resize(photo, MAX_DOCUMENT_SIDE_PX));
    }
  }

  async function takePhoto(): Promise<void> {
    if ((await camera.requestPermission()) === 'granted') {
      await acceptPhoto(await filePicker.takePhoto());
      return;
    }

    const shouldOpenSettings = await confirm({
      icon: 'camera',
      title: t('scan.problems.camera_denied.title'),
      message: t('documents.cameraDenied'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) {
      await linking.openSettings();
    }
  }

  async function pickPhoto(): Promise<void> {
    await acceptPhoto(await filePicker.pickPhoto());
  }

  async function pickPdf(): Promise<void> {
    const file = await filePicker.pickDocument(['application/pdf']);

    if (file && file.sizeBytes > MAX_DOCUMENT_BYTES) {
      showToast(t('documents.fileTooLarge', { maxSize }), 'error');
    } else if (file) {
      onPick(file);
    }
  }

  return (
    <GroupedList title={t('documents.file', { maxSize })}>
      <Row icon="camera" title={t('documents.takePhoto')} onPress={() => runAction(takePhoto)} />
      <Row icon="gallery" title={t('documents.pickPhoto')} onPress={() => runAction(pickPhoto)} />
      <Row icon="document" title={t('documents.pickPdf')} onPress={() => runAction(pickPdf)} />
    </GroupedList>
  );
}
