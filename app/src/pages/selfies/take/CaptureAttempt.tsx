import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, LoadingState, Screen, type ScreenProps } from '../../../components';
import type { SelfieCameraHandle } from '../../../device/camera/Camera';
import { useDevice } from '../../../device/DeviceProvider';
import { createScanLocator } from '../../scan/createScanLocator';
import { photoFrameStyle } from '../photoFrameStyle';
import type { SelfieDraft } from './SelfieDraft';
import { shrinkPhoto } from './shrinkPhoto';

export type CaptureFailure = 'camera_failed' | 'location_unavailable';

interface CaptureAttemptProps extends ScreenProps {
  onCapture: (draft: SelfieDraft) => void;
  onFailure: (failure: CaptureFailure) => void;
}

/** Takes one photo with the front camera, and the position at that moment. */
export function CaptureAttempt(props: CaptureAttemptProps): ReactElement {
  const { onCapture, onFailure, children, ...screenProps } = props;
  const { t } = useTranslation();
  const device = useDevice();
  const cameraRef = useRef<SelfieCameraHandle>(null);
  const [locator] = useState(() => createScanLocator(device));
  const [phase, setPhase] = useState<'starting' | 'ready' | 'locating'>('starting');

  useEffect(() => locator.prefetchFix(), [locator]);

  async function captureDraft(): Promise<void> {
    const takenAtMs = device.clock.now().getTime();
    const pendingFix = locator.getFix(takenAtMs);

    const photo = await cameraRef.current
      ?.takePhoto()
      .then((fullSizePhoto) => shrinkPhoto(device, fullSizePhoto))
      .catch(() => null);
    if (!photo) {
      return onFailure('camera_failed');
    }

    setPhase('locating');
    const fix = await pendingFix;
    if (fix) {
      onCapture({ photo, fix, takenAtMs });
    } else {
      onFailure('location_unavailable');
      await device.files.deleteTemporaryFile(photo);
    }
  }

  const footer = (
    <Button
      icon="camera"
      label={t('selfies.take.takePhoto')}
      isDisabled={phase === 'starting'}
      onPress={captureDraft}
    />
  );

  return (
    <Screen {...screenProps} footer={footer}>
      {children}
      {phase === 'locating' ? (
        <LoadingState message={t('selfies.take.locating')} />
      ) : (
        <View style={[photoFrameStyle, styles.viewfinder]}>
          <device.camera.SelfieCamera
            ref={cameraRef}
            onReady={() => setPhase('ready')}
            onError={() => onFailure('camera_failed')}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: 'black' },
});
