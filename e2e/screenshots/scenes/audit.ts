import { DEMO_OWNER } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'log',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.More'));
      await press(t('audit.title'));
      await capture('list');
    },
  },
];
