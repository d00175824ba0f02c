import type { Browser } from 'playwright-core';

import type { Screenshot } from './runScene';

const SHEET_WIDTH = 2040;

function renderFigure({ name, variant, png }: Screenshot): string {
  return `<figure style="margin: 0">
    <figcaption>${name} · ${variant.name}</figcaption>
    <img src="data:image/png;base64,${png.toString('base64')}" style="border-radius: 16px">
  </figure>`;
}

export async function writeContactSheet(
  browser: Browser,
  screenshots: Screenshot[],
  filePath: string,
): Promise<void> {
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
  await page.setContent(`<body style="margin: 0">
    <main style="display: inline-flex; flex-wrap: wrap; gap: 12px; padding: 12px;
      background: #d6d3d1; font: 18px/1.6 sans-serif">${screenshots.map(renderFigure).join('')}</main>
  </body>`);

  await page.locator('main').screenshot({ path: filePath });
  await page.close();
}
