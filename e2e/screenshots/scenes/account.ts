import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'owner',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.More'));
      await capture('more', { isFullHeight: true });
      await press(t('account.businesses'));
      await capture('businesses');
    },
  },
  {
    name: 'manager',
    loginEmail: DEMO_PEOPLE.kavita.email,
    async run({ capture, press, t }) {
      await press(t('tabs.More'));
      await capture('manager-more', { isFullHeight: true });
      await press(t('account.signOutOthers.title'));
      await capture('sign-out-others');
    },
  },
  {
    name: 'staff',
    loginEmail: DEMO_PEOPLE.ravi.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Me'));
      await capture('me', { isFullHeight: true });
      await press(t('account.profile'));
      await capture('profile');
      await press(t('common.back'));
      await press(t('account.theme'));
      await capture('theme');
    },
  },
];
