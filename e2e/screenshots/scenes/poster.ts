import { readFile } from 'node:fs/promises';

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
      // The preview's printer downloads the document.
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        press(t('checkpoints.print')),
      ]);

      await page.setContent(await readFile(await download.path(), 'utf8'));
      await page.emulateMedia({ media: 'print' });
      await page.setViewportSize(A4_VIEWPORT);
      await capture('poster');
    },
  },
];
