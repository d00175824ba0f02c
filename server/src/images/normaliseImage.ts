import sharp from 'sharp';

import { ApiError } from '../http/ApiError';

/** Bounds the memory of one decode. The app resizes photos to far less before it uploads them. */
const MAX_INPUT_PIXELS = 25_000_000;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 82;

// Each image is processed once, so the operation cache would only hold memory.
sharp.cache(false);

async function encodeJpeg(content: Buffer, maxSidePx: number): Promise<Buffer> {
  const image = sharp(content, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' });
  const { format } = await image.metadata();
  if (!PHOTO_FORMATS.includes(format)) {
    throw new Error(`Unsupported format=${format}`);
  }

  return image
    .autoOrient()
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/**
 * Re-encodes an uploaded JPEG, PNG or WebP as an upright JPEG with no metadata, whose longer side
 * is at most `maxSidePx`. Throws a 400 for any other content.
 */
export async function normaliseImage(content: Buffer, maxSidePx: number): Promise<Buffer> {
  try {
    return await encodeJpeg(content, maxSidePx);
  } catch (error) {
    const message = `File is not a JPEG, PNG or WebP of at most ${MAX_INPUT_PIXELS} pixels`;
    throw new ApiError(400, 'invalid_image', `${message}: ${String(error)}`);
  }
}
