import sharp from 'sharp';
import { expect, it } from 'vitest';

import { normaliseImage } from './normaliseImage';

function createImage(width, height, background = 'orange') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function readNormalisedMetadata(image) {
  return sharp(await normaliseImage(await image.toBuffer(), 100)).metadata();
}

it.each(['jpeg', 'png', 'webp'])('converts %s to a JPEG within maxSidePx', async (format) => {
  const metadata = await readNormalisedMetadata(createImage(400, 200).toFormat(format));

  expect(metadata).toMatchObject({ format: 'jpeg', width: 100, height: 50 });
});

it('rotates the pixels by the EXIF orientation', async () => {
  const metadata = await readNormalisedMetadata(
    createImage(40, 20).jpeg().withMetadata({ orientation: 6 }),
  );

  expect(metadata).toMatchObject({ width: 20, height: 40 });
});

it('drops EXIF metadata', async () => {
  const image = createImage(40, 20)
    .jpeg()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } });

  expect((await readNormalisedMetadata(image)).exif).toBeUndefined();
});

it('makes a transparent background white', async () => {
  const jpeg = await normaliseImage(await createImage(1, 1, 'transparent').png().toBuffer(), 100);

  expect([...(await sharp(jpeg).raw().toBuffer())]).toEqual([255, 255, 255]);
});

it.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not an image')],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a truncated JPEG',
    async () => (await createImage(400, 400).jpeg().toBuffer()).subarray(0, 600),
  ],
  ['more than 25 megapixels', () => createImage(5001, 5000).jpeg().toBuffer()],
])('rejects %s', async (_description, createContent) => {
  await expect(normaliseImage(await createContent(), 100)).rejects.toMatchObject({
    status: 400,
    code: 'invalid_image',
  });
});
