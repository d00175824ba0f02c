import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

const { arif, kavita } = DEMO_PEOPLE;
const BODY = 'We close at 16:00 on Saturday for the puja. Everyone is paid for the full day.';

export const scenes: Scene[] = [
  {
    name: 'owner',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, fillField, press, t, waitForText }) {
      await press(t('tabs.Messages'));
      await capture('tab');

      await press(/^The food safety officer/);
      await press(t('messages.recipients.read', { count: 3 }));
      await capture('read');
      await press(t('common.back'));

      await press(t('messages.write'));
      await fillField(t('messages.form.body'), BODY);
      await capture('form');

      await press(t('common.send'));
      await waitForText(t('messages.form.sent'));
      await press(BODY);
      await capture('unread');
    },
  },
  {
    name: 'inbox',
    loginEmail: arif.email,
    prepare: ({ ownerClient, staff }) =>
      ownerClient.post(`/staff/${staff.arif.staffId}/selfie-requests`),
    async run({ capture, press, t }) {
      await press(t('tabs.Inbox'));
      await capture('inbox');

      await press(/^The food safety officer/);
      await capture('message');
    },
  },
  {
    name: 'manager',
    loginEmail: kavita.email,
    async run({ capture, page, press, t }) {
      await press(t('tabs.More'));
      await capture('menu', { isFullHeight: true });

      await page.evaluate(() => window.previewDevice.notifications.setPermission('blocked'));
      await press(t('tabs.Inbox'));
      await capture('notifications-off');
    },
  },
];
