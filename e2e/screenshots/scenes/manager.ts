import { DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

const { kavita, meena } = DEMO_PEOPLE;

export const scenes: Scene[] = [
  {
    name: 'records',
    loginEmail: kavita.email,
    async run({ capture, openTab, press, t }) {
      await capture('today');

      await press(t('tabs.More'));
      await press(t('leave.myTitle'));
      await capture('my-leave');

      await press(t('common.back'));
      await press(t('selfies.myTitle'));
      await capture('my-selfies');

      await press(t('common.back'));
      await press(t('tabs.Staff'));
      await press(meena.name);
      await openTab(t('leave.title'));
      await press(t('leave.record'));
      await capture('record-leave', { isFullHeight: true });
    },
  },
];
