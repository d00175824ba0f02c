import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { writeCacheFile } from '../test/builders';
import { nativeCamera } from './nativeCamera';

const { QrScanner, SelfieCamera } = nativeCamera;

it('reports a permission that cannot be requested again as blocked', async () => {
  jest
    .spyOn(Camera, 'requestCameraPermissionsAsync')
    .mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await nativeCamera.requestPermission()).toBe('blocked');
});

it('passes the text of a decoded QR code to onScan', () => {
  const onScan = jest.fn();
  render(<QrScanner isTorchOn={false} onScan={onScan} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: '{"v":1}' });

  expect(onScan).toHaveBeenCalledWith('{"v":1}');
});

it('takes a selfie with the front camera', () => {
  render(<SelfieCamera ref={null} />);

  expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe('front');
});

it('returns the selfie as a JPEG file', async () => {
  const uri = writeCacheFile('selfie.jpg', 'jpeg');
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri });
  const cameraRef = createRef();
  render(<SelfieCamera ref={cameraRef} />);

  expect(await cameraRef.current.takePhoto()).toMatchObject({ uri, mimeType: 'image/jpeg' });
});
