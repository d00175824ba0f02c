import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'owner',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.More'));
      await capture('more', { isFullHeight: true });
    },
  },
  {
    name: 'staff',
    loginEmail: DEMO_PEOPLE.ravi.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Me'));
      await capture('me', { isFullHeight: true });
    },
  },
];
