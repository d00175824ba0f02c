// Renders every PNG in this directory from mark.svg: `node app/assets/renderIcons.mjs`.
import path from 'node:path';

import sharp from 'sharp';

const BRAND_COLOR = '#B94A00';

/** `markRatio` and `radiusRatio` are fractions of `sizePx`. */
const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, markRatio: 0.64, fill: BRAND_COLOR },
  // Android masks all but the central 61% circle.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markRatio: 0.44, fill: 'none' },
  { fileName: 'notification-icon.png', sizePx: 96, markRatio: 0.92, fill: 'none' },
  { fileName: 'logo.png', sizePx: 512, markRatio: 0.64, fill: BRAND_COLOR, radiusRatio: 0.26 },
  { fileName: 'favicon.png', sizePx: 48, markRatio: 0.75, fill: BRAND_COLOR, radiusRatio: 0.22 },
];

for (const { fileName, sizePx, markRatio, fill, radiusRatio = 0 } of ICONS) {
  const mark = await sharp(path.join(import.meta.dirname, 'mark.svg'))
    .resize(Math.round(sizePx * markRatio))
    .toBuffer();
  const background = `<svg width="${sizePx}" height="${sizePx}">
    <rect width="100%" height="100%" rx="${sizePx * radiusRatio}" fill="${fill}"/>
  </svg>`;

  await sharp(Buffer.from(background))
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(path.join(import.meta.dirname, fileName));
}
