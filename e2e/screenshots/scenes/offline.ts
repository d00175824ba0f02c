import { DEMO_OWNER } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'owner',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, fillField, page, press, t, waitForText }) {
      await waitForText(t('today.decisions'));
      await page.evaluate(() => window.previewDevice.connectivity.setOnline(false));
      await waitForText(new RegExp(t('common.notUpdatedSince', { time: '.*' })));
      await capture('cached');

      await press(t('tabs.Payroll'));
      await waitForText(t('common.loadFailed'));
      await capture('uncached');

      await press(t('tabs.Messages'));
      await waitForText(t('common.loadFailed'));
      await capture('uncached-list');

      await press(t('messages.write'));
      await fillField(t('messages.form.body'), 'We open at 8 tomorrow.');
      await press(t('common.send'));
      await capture('failed-write');
    },
  },
];
