import { DEMO_OWNER } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

const A4_VIEWPORT = { width: 794, height: 1123 };

export const scenes: Scene[] = [
  {
    name: 'print',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, page, press, t }) {
      await press(t('tabs.More'));
      await press(t('checkpoints.title'));
      await press(/^Front door,/);
      await press(t('checkpoints.print'));
      const html = await page.waitForFunction(() => window.previewDevice.printer.printedHtml[0]);

      await page.setContent(String(await html.jsonValue()));
      await page.emulateMedia({ media: 'print' });
      await page.setViewportSize(A4_VIEWPORT);
      await capture('poster');
    },
  },
];
