import type { LocalFile } from '@dinbahi/app/src/device/files/LocalFile';
import jsQR from 'jsqr';

import { readFileBytes } from '../fakes/memoryFile';

export async function decodeQrImage(file: LocalFile): Promise<string | undefined> {
  const bitmap = await createImageBitmap(new Blob([readFileBytes(file)]));
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error('The browser has no 2D canvas context');
  }

  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}
