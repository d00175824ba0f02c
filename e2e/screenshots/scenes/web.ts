import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';
import { submitSignIn } from '../submitSignIn';

const DESKTOP_VIEWPORT = { width: 1024, height: 700 };

export const scenes: Scene[] = [
  {
    name: 'owner',
    isWebVersion: true,
    async run(context) {
      const { capture, page, t, waitForText } = context;
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await capture('sign-in-desktop');

      await submitSignIn(context, DEMO_OWNER.email);
      await waitForText(t('web.choose'));
      await capture('posters', { isFullHeight: true });

      await page.setViewportSize(DESKTOP_VIEWPORT);
      await capture('posters-desktop');
    },
  },
  {
    name: 'staff',
    isWebVersion: true,
    async run(context) {
      const { capture, t, waitForText } = context;
      await submitSignIn(context, DEMO_PEOPLE.ravi.email);
      await waitForText(t('web.notOwner.title'));
      await capture('not-owner');
    },
  },
];
