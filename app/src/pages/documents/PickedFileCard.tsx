import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { GroupedList, IconButton, Row } from '../../components';
import type { LocalFile } from '../../device/files/LocalFile';
import { formatFileSize } from '../../i18n';
import { spacing } from '../../theme';
import { describeFileType } from './describeFileType';

interface PickedFileCardProps {
  file: LocalFile;
  onRemove: () => void;
}

export function PickedFileCard({ file, onRemove }: PickedFileCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, label } = describeFileType(t, file.mimeType);
  const isPhoto = file.mimeType === 'image/jpeg';

  return (
    <GroupedList>
      <Row
        icon={icon}
        title={isPhoto ? label : file.name}
        detail={formatFileSize(file.sizeBytes)}
        trailing={
          <IconButton
            variant="plain"
            icon="close"
            label={t('documents.removeFile')}
            onPress={onRemove}
          />
        }
      />
      {isPhoto && (
        <Image aria-hidden source={{ uri: file.uri }} resizeMode="contain" style={styles.preview} />
      )}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  preview: { height: 220, margin: spacing.cardPadding },
});
