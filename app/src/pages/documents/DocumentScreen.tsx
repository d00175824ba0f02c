import { getDocumentExtension } from '@dinbahi/domain/documents';
import { toSafeFileName } from '@dinbahi/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, IconButton, Screen } from '../../components';
import { RemoteImage } from '../../components/display/RemoteImage';
import type { LocalFile } from '../../device/files/LocalFile';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFileActions } from '../../hooks/useFileActions';
import { useMembership } from '../../hooks/useMembership';
import { formatFileSize } from '../../i18n';
import type { AppScreenProps } from '../../navigation';
import { useAppDispatch } from '../../redux/hooks';
import { useDeleteDocumentMutation } from '../../services/documentsApi';
import { downloadFile } from '../../services/downloadFile';
import { SaveAndShareButtons } from './SaveAndShareButtons';

export function DocumentScreen({ navigation, route }: AppScreenProps<'Document'>): ReactElement {
  const { document, staffName } = route.params;
  const { id, staffId, name, mimeType, sizeBytes } = document;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runIfConfirmed = useConfirmedAction();
  const { printFile } = useFileActions(downloadDocument);
  const [deleteDocument] = useDeleteDocumentMutation();
  const canDelete = useMembership().staffId !== staffId;
  const path = `/staff/${staffId}/documents/${id}/file`;

  function downloadDocument(): Promise<LocalFile> {
    const fileName = toSafeFileName(`${staffName} - ${name}.${getDocumentExtension(mimeType)}`);

    return dispatch(downloadFile({ path, fileName, mimeType }));
  }

  async function deleteIfConfirmed(): Promise<void> {
    const isDeleted = await runIfConfirmed({
      icon: 'delete',
      title: t('documents.deleteTitle', { name }),
      message: t('documents.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      action: () => deleteDocument(document).unwrap(),
      successMessage: t('documents.deleted'),
    });

    if (isDeleted) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={name}
      subtitle={staffName}
      trailing={
        canDelete && (
          <IconButton
            icon="delete"
            tone="error"
            label={t('common.delete')}
            onPress={deleteIfConfirmed}
          />
        )
      }
      footer={<SaveAndShareButtons getFile={downloadDocument} />}
    >
      {mimeType === 'image/jpeg' ? (
        <RemoteImage path={path} label={name} style={styles.photo} />
      ) : (
        <EmptyState
          icon="document"
          title={t('documents.pdf')}
          message={formatFileSize(sizeBytes)}
          // The system's print dialog shows the pages, also on a phone that has no PDF viewer.
          action={{
            label: t('documents.viewPdf'),
            icon: 'view',
            variant: 'dark',
            onPress: printFile,
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 240 },
});
