import { DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'shared-code',
    async run({ capture, demo, fillField, press, t, waitForText }) {
      const staffPath = `/staff/${demo.staff.ravi.staffId}`;
      await fillField(t('auth.phoneOrEmail'), DEMO_PEOPLE.ravi.phone);
      await press(t('auth.getCode'));
      await waitForText(t('auth.enterCode'));
      const { code } = await demo.ownerClient.post<{ code: string }>(`${staffPath}/sign-in-code`);
      await fillField(t('auth.code'), code);
      await press(t('auth.signIn'));
      await waitForText(t('home.todaysScans'));

      await demo.ownerClient.post(`${staffPath}/deactivate`, {});
      await waitForText(t('onboarding.accessClosed'));
      await capture('closed');
    },
  },
];
