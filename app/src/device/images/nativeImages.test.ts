import { ImageManipulator } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

import { writeCacheFile } from '../test/builders';
import { nativeImages } from './nativeImages';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

function mockDecodedImage(size) {
  const saveAsync = async () => ({ uri: writeCacheFile('resized.jpg', 'jpeg') });
  const context = {
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  [{ width: 4000, height: 3000 }, { width: 1280 }],
  [{ width: 3000, height: 4000 }, { height: 1280 }],
])('limits the longer side of %j', async (size, expectedResize) => {
  const context = mockDecodedImage(size);

  await nativeImages.resize({ uri: 'file:///photo.jpg' }, 1280);

  expect(context.resize).toHaveBeenCalledWith(expectedResize);
});

it('does not enlarge a small image', async () => {
  const context = mockDecodedImage({ width: 640, height: 480 });

  await nativeImages.resize({ uri: 'file:///photo.jpg' }, 1280);

  expect(context.resize).not.toHaveBeenCalled();
});

it.each(['/mock/cache/view.jpg', 'file:///mock/cache/view.jpg'])(
  'returns a file URI for the capture %s',
  async (result) => {
    writeCacheFile('view.jpg', 'jpeg');
    captureRef.mockResolvedValue(result);

    expect((await nativeImages.captureView({ current: {} })).uri).toBe(
      'file:///mock/cache/view.jpg',
    );
  },
);
