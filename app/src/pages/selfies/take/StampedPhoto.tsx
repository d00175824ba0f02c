import type { MeasuredPosition } from '@dinbahi/domain/geo';
import { toLocalDate } from '@dinbahi/domain/time';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import type { LocalFile } from '../../../device/files/LocalFile';
import { useMembership } from '../../../hooks/useMembership';
import { formatDateWithYear, formatTime } from '../../../i18n';
import { spacing } from '../../../theme';
import { formatPosition } from '../formatPosition';

interface StampedPhotoProps {
  ref: Ref<View>;
  photo: LocalFile;
  position: MeasuredPosition;
  takenAtMs: number;
  onLoad: () => void;
}

/** This view becomes the uploaded image, so it follows neither the theme nor the text size. */
export function StampedPhoto({
  ref,
  photo,
  position,
  takenAtMs,
  onLoad,
}: StampedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const date = formatDateWithYear(t, toLocalDate(takenAtMs, timeZone));

  return (
    <View ref={ref} collapsable={false} style={styles.photo}>
      <Image
        accessible
        role="img"
        aria-label={t('selfies.take.preview')}
        source={{ uri: photo.uri }}
        // Android would fade the image in after `onLoad`.
        fadeDuration={0}
        onLoad={onLoad}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.stamp}>
        <AppText variant="value" color="white" allowFontScaling={false}>
          {`${date}, ${formatTime(takenAtMs, timeZone)}`}
        </AppText>
        <AppText variant="detail" color="white" allowFontScaling={false}>
          {formatPosition(t, position)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'black' },
  stamp: {
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.gap,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
});
