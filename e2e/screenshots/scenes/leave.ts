import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';
import { addDays } from '@dinbahi/domain/time';

import type { Scene } from '../Scene';

const { meena, ravi } = DEMO_PEOPLE;

export const scenes: Scene[] = [
  {
    name: 'monthly',
    loginEmail: meena.email,
    async run({ capture, demo, page, pickDateTime, press, t }) {
      await press(t('tabs.Leave'));
      await capture('tab');

      await press(t('leave.statuses.pending'));
      await capture('request');
      await press(t('common.close'));

      await press(t('leave.apply'));
      await capture('form', { isFullHeight: true });

      await press(t('leave.form.from'));
      await pickDateTime(addDays(demo.today, 30));
      await press(t('leave.form.to'));
      await pickDateTime(addDays(demo.today, 38));
      await capture('over-quota');

      await page.evaluate(() => window.previewDevice.connectivity.setOnline(false));
      await press(t('leave.form.sendAsUnpaid'));
      await capture('unsent');

      await press(t('leave.queued.statuses.pending'));
      await capture('unsent-request');
    },
  },
  {
    name: 'daily',
    loginEmail: ravi.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Leave'));
      await capture('tab');

      await press(t('leave.apply'));
      await capture('form');
    },
  },
  {
    name: 'decide',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('leave.pending.count', { count: 2 }));
      await capture('list');

      await press(meena.name);
      await capture('request');
    },
  },
  {
    name: 'staff-detail',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, openTab, press, t }) {
      await press(t('tabs.Staff'));
      await press(meena.name);
      await openTab(t('leave.title'));
      await capture('tab');
    },
  },
  {
    name: 'types',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.More'));
      await press(t('leave.types.title'));
      await capture('list');

      await press(t('leave.names.casual'));
      await capture('quota');
    },
  },
];
