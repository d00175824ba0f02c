import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import { describeReadError } from '../../services/describeError';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';

interface RemoteImageProps {
  /** The API path of a JPEG. */
  path: string;
  /** Describes the image to a screen reader. */
  label: string;
  /** Must give the frame a size, such as an `aspectRatio`. */
  style: StyleProp<ViewStyle>;
}

/**
 * Shows an image that needs the session token. It is downloaded as a file, which sign-out
 * deletes; the image loader's own disk cache would keep it for the phone's next user.
 */
export function RemoteImage({
  path,
  label,

  style,
}: RemoteImageProps): ReactElement {
  const { t } = useTranslation();
  const { file, error, retry } = useDownloadedFile({
    path,
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
  });

  if (error) {
    return <ErrorState message={describeReadError(t, error)} onRetry={retry} />;
  }

  return (
    <View style={[styles.frame, style]}>
      {file ? (
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri: file.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LoadingState />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
