import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';
import { findSignInCode } from '@dinbahi/dev-server/findSignInCode';

import type { Scene } from '../Scene';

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
    async run({ capture, demo, fillField, press, t, waitForText }) {
      const { email } = DEMO_PEOPLE.ravi;
      await fillField(t('auth.phoneOrEmail'), email);
      await press(t('auth.getCode'));
      await waitForText(t('auth.enterCode'));
      await fillField(t('auth.code'), findSignInCode(demo.server.emails, email));
      await press(t('auth.signIn'));
      await capture('refused', { isFullHeight: true });
      await press(t('accountDeletion.title'));
      await capture('delete');
    },
  },
];
