import { createRequire } from 'node:module';

const JSQR_PATH = createRequire(import.meta.url).resolve('jsqr');
const A4_VIEWPORT = { width: 794, height: 1123 };

/** Runs in the page, where the jsqr script defines `jsQR`. */
async function decodeQrCode(pngBase64) {
  const response = await fetch(`data:image/png;base64,${pngBase64}`);
  const image = await createImageBitmap(await response.blob());
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data, width, height } = context.getImageData(0, 0, image.width, image.height);

  return window.jsQR(data, width, height)?.data;
}

/** Renders `html` for print. Returns its text, its page count and each poster's decoded QR code. */
export async function inspectPrintout(browser, html) {
  const page = await browser.newPage({ viewport: A4_VIEWPORT });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  await page.addScriptTag({ path: JSQR_PATH });

  const payloads = [];
  for (const poster of await page.locator('section').all()) {
    const screenshot = await poster.screenshot();
    payloads.push(await page.evaluate(decodeQrCode, screenshot.toString('base64')));
  }

  const pdf = await page.pdf({ preferCSSPageSize: true });
  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  const text = await page.innerText('body');
  await page.close();

  return { payloads, pageCount, text };
}
