import type {
  Camera,
  QrScannerProps,
  SelfieCameraProps,
} from '@dinbahi/app/src/device/camera/Camera';
import type { PermissionStatus } from '@dinbahi/app/src/device/PermissionStatus';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  type ReactElement,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { createFakePermission, type FakePermission } from './createFakePermission';
import { samplePhoto } from './samplePhoto';

export interface FakeCamera extends Camera {
  setPermission: FakePermission<PermissionStatus>['set'];
  isScannerMounted(): boolean;
  isTorchOn(): boolean;
  emitQrFrame(payload: string): void;
  emitScannerError(): void;
}

function SelfieCamera({ ref, onReady, style }: SelfieCameraProps): ReactElement {
  const reportReady = useEffectEvent(onReady);

  useImperativeHandle(ref, () => ({ takePhoto: async () => samplePhoto }), []);
  useEffect(() => {
    reportReady();
  }, []);

  return (
    <View style={style} testID="selfie-camera">
      <Image source={{ uri: samplePhoto.uri }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function createFakeCamera(): FakeCamera {
  const permission = createFakePermission<PermissionStatus>();
  let mountedScanner: QrScannerProps | null = null;

  function QrScanner(props: QrScannerProps): ReactElement {
    useLayoutEffect(() => {
      mountedScanner = props;
      return () => {
        mountedScanner = null;
      };
    }, [props]);

    return <View style={props.style} testID="qr-scanner" />;
  }

  function getMountedScanner(): QrScannerProps {
    if (!mountedScanner) {
      throw new Error('QrScanner is not mounted');
    }
    return mountedScanner;
  }

  return {
    getPermission: permission.get,
    requestPermission: permission.request,
    QrScanner,
    SelfieCamera,
    setPermission: permission.set,
    isScannerMounted: () => mountedScanner !== null,
    isTorchOn: () => getMountedScanner().isTorchOn,
    emitQrFrame: (payload) => getMountedScanner().onScan(payload),
    emitScannerError: () => getMountedScanner().onError(),
  };
}
