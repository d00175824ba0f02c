import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';
import { submitSignIn } from '../submitSignIn';

export const scenes: Scene[] = [
  {
    name: 'export',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t, waitForText }) {
      await press(t('tabs.More'));
      await press(t('business.title'));
      await press(t('business.deletion.action'));
      await capture('offer', { isFullHeight: true });
      await press(t('recordsExport.title'));
      await waitForText(t('recordsExport.ready'));
      await capture('ready');
    },
  },
  {
    name: 'owner',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.More'));
      await press(t('accountDeletion.title'));
      await press(t('accountDeletion.submit'));
      await capture('unconfirmed', { isFullHeight: true });
    },
  },
  {
    name: 'staff',
    loginEmail: DEMO_PEOPLE.ravi.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Me'));
      await press(t('accountDeletion.title'));
      await press(t('accountDeletion.submit'));
      await capture('question');
    },
  },
  {
    name: 'deactivated',
    prepare: ({ ownerClient, staff }) =>
      ownerClient.post(`/staff/${staff.ravi.staffId}/deactivate`, {}),
    async run(context) {
      const { capture, press, t } = context;
      await submitSignIn(context, DEMO_PEOPLE.ravi.email);
      await capture('refused', { isFullHeight: true });
      await press(t('accountDeletion.title'));
      await capture('delete');
    },
  },
];
