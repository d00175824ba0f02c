import { Camera as ExpoCamera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import { describePhoto } from '../files/describeFile';
import { toPermissionStatus } from '../toPermissionStatus';
import type { Camera, QrScannerProps, SelfieCameraProps } from './Camera';

const QR_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const SELFIE_JPEG_QUALITY = 0.8;

function QrScanner({ isTorchOn, onScan, onError, style }: QrScannerProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_SETTINGS}
      onBarcodeScanned={(result) => onScan(result.data)}
      onMountError={onError}
      style={style}
    />
  );
}

function SelfieCamera({ ref, onReady, onError, style }: SelfieCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: SELFIE_JPEG_QUALITY });
      if (!picture) {
        throw new Error('takePhoto requires a mounted SelfieCamera');
      }
      return describePhoto(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="front"
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const nativeCamera: Camera = {
  getPermission: async () => toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
  QrScanner,
  SelfieCamera,
};
