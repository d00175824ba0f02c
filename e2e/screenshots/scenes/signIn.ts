import { DEMO_OWNER, INVITED_PERSON } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'code',
    async run({ capture, fillField, press, t }) {
      await capture('sign-in');
      await press(t('auth.joinByQr'));
      await capture('join-scanner');
      await press(t('common.back'));
      await fillField(t('auth.phoneOrEmail'), '98765 43210');
      await press(t('auth.getCode'));
      await fillField(t('auth.code'), '123456');
      await press(t('auth.signIn'));
      await capture('wrong-code');
    },
  },
  {
    name: 'onboarding',
    loginEmail: 'new-owner@example.com',
    async run({ capture, press, t }) {
      await capture('welcome');
      await press(t('onboarding.ownBusiness'));
      await capture('create-business');
      await press(t('common.back'));
      await press(t('onboarding.invited'));
      await capture('accept-invite');
    },
  },
  {
    name: 'join',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Staff'));
      await press(INVITED_PERSON.name);
      await press(t('staff.detail.notJoined'));
      await press(t('staff.invite.joinByQr'));
      await capture('qr-code');
    },
  },
];
