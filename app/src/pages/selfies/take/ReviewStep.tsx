import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Columns, Screen, showToast, type ScreenProps } from '../../../components';
import { useDevice } from '../../../device/DeviceProvider';
import type { LocalFile } from '../../../device/files/LocalFile';
import { photoFrameStyle } from '../photoFrameStyle';
import type { SelfieDraft } from './SelfieDraft';
import { StampedPhoto } from './StampedPhoto';

interface ReviewStepProps extends ScreenProps {
  draft: SelfieDraft;
  clockOffsetMs: number;
  canRetake: boolean;
  onRetake: () => unknown;
  /** Rejects if the photo could not be saved. */
  onSend: (stampedPhoto: LocalFile) => Promise<void>;
}

export function ReviewStep(props: ReviewStepProps): ReactElement {
  const { draft, clockOffsetMs, canRetake, onRetake, onSend, children, ...screenProps } = props;
  const { t } = useTranslation();
  const { images } = useDevice();
  const stampedViewRef = useRef<View>(null);
  // A capture before the image has loaded would hold only the stamp.
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);

  async function sendPhoto(): Promise<void> {
    try {
      await onSend(await images.captureView(stampedViewRef));
    } catch {
      showToast(t('selfies.take.saveFailed'), 'error');
    }
  }

  const footer = (
    <Columns>
      {canRetake && <Button variant="dark" label={t('selfies.take.retake')} onPress={onRetake} />}
      <Button
        icon="send"
        label={t('common.send')}
        isDisabled={!isPhotoLoaded}
        onPress={sendPhoto}
      />
    </Columns>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      {children}
      {/* The frame is outside the captured view, because a JPEG would fill its corners with black. */}
      <View style={photoFrameStyle}>
        <StampedPhoto
          ref={stampedViewRef}
          photo={draft.photo}
          position={draft.fix}
          takenAtMs={draft.takenAtMs + clockOffsetMs}
          onLoad={() => setIsPhotoLoaded(true)}
        />
      </View>
    </Screen>
  );
}
