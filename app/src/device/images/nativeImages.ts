import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

import { describePhoto } from '../files/describeFile';
import type { LocalFile } from '../files/LocalFile';
import type { Images } from './Images';

const JPEG_QUALITY = 0.8;

async function resizeImage(image: LocalFile, maxSidePx: number): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(image.uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSidePx) {
    context.resize(width > height ? { width: maxSidePx } : { height: maxSidePx });
  }

  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A decoded camera photo holds tens of megabytes of native memory until it is released.
  [original, resized, context].forEach((sharedObject) => sharedObject.release());
  return describePhoto(uri);
}

export const nativeImages: Images = {
  resize: resizeImage,
  async captureView(viewRef) {
    const pathOrUri = await captureRef(viewRef, { format: 'jpg', quality: JPEG_QUALITY });
    // Android returns a URI and iOS a path.
    return describePhoto(pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri);
  },
};
