import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocalFile } from '../files/LocalFile';
import type { PermissionStatus } from '../PermissionStatus';

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called for every frame that decodes, so many times for one code. */
  onScan(payload: string): void;
  /** Called when the camera cannot start, for example because another app holds it. */
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface SelfieCameraHandle {
  /** Resolves to a JPEG in the cache directory. Call it only after `onReady`. */
  takePhoto(): Promise<LocalFile>;
}

export interface SelfieCameraProps {
  ref: Ref<SelfieCameraHandle>;
  onReady(): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

/** Mount one camera view at a time, and only with the permission granted. Views take no children. */
export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  QrScanner: ComponentType<QrScannerProps>;
  SelfieCamera: ComponentType<SelfieCameraProps>;
}
